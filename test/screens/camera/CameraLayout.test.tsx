import { screen } from '@testing-library/react-native';
import { openScreen, pressButtons } from '../../screenActions';
import { findPrompt, setAppState, streamFrames } from './support';

function openScreenWithDeniedCamera(screenName = 'Wink') {
  return openScreen([screenName], ({ device }) => {
    device.camera.permission = 'denied';
  });
}

test('the camera starts once the first permission request is granted', async () => {
  const { device } = await openScreen(['Wink'], fakes => {
    fakes.device.camera.permission = 'prompt';
  });

  await findPrompt('Wink with one eye');

  expect(device.camera.activeFacing).toBe('front');
});

test.each(['Wink', 'Liveness'])('%s offers Settings and no gallery when denied', async name => {
  const { device } = await openScreenWithDeniedCamera(name);

  await pressButtons('Open Settings');

  expect(device.camera.settingsOpenCount).toBe(1);
  expect(screen.queryByText(/gallery/i)).toBeNull();
});

test('access granted in Settings starts the camera on return', async () => {
  const { device } = await openScreenWithDeniedCamera();
  await findPrompt('Camera access is off');

  await setAppState('background');
  device.camera.permission = 'granted';
  await setAppState('active');

  expect(await findPrompt('Wink with one eye')).toBeOnTheScreen();
});

test('returning to the app does not prompt for a denied permission again', async () => {
  const { device } = await openScreenWithDeniedCamera();
  await findPrompt('Camera access is off');
  const requestSpy = jest.spyOn(device.platform.camera, 'requestPermission');

  await setAppState('background');
  await setAppState('active');

  expect(requestSpy).not.toHaveBeenCalled();
});

test('a camera that failed to start can be tried again', async () => {
  const { device } = await openScreen(['Wink'], fakes => {
    fakes.device.camera.startError = new Error('The camera is in use.');
  });
  await findPrompt('Camera unavailable');

  device.camera.startError = null;
  await pressButtons('Try again');

  expect(await findPrompt('Wink with one eye')).toBeOnTheScreen();
});

test('a camera that stops giving frames is shown as unavailable', async () => {
  const { device } = await openScreen(['Wink']);

  device.camera.captureError = new Error('The capture failed.');

  expect(await findPrompt('Camera unavailable')).toBeOnTheScreen();
});

test('the switch button changes the camera', async () => {
  const { device } = await openScreen(['Wink']);

  await pressButtons('Switch to back camera');

  expect(device.camera.activeFacing).toBe('back');
});

test('the next visit starts with the camera that was last chosen', async () => {
  const { device } = await openScreen(['Wink', 'Switch to back camera', 'Close', 'Wink']);

  expect(device.camera.activeFacing).toBe('back');
});

test('the camera and the tracking stop in the background', async () => {
  const { api, device } = await openScreen(['Wink']);
  await streamFrames(500);

  await setAppState('background');
  const requestCount = api.getRequests('trackFace').length;
  await streamFrames(1000);

  expect(device.camera.activeFacing).toBeNull();
  expect(api.getRequests('trackFace')).toHaveLength(requestCount);
});

test('tracking waits while offline and resumes on reconnection', async () => {
  const { device } = await openScreen(['Wink']);

  device.setOnline(false);
  await findPrompt('Waiting for a connection');
  device.setOnline(true);

  expect(await screen.findAllByText('0.30')).toHaveLength(2);
});

test('closing the screen leaves no frame on the phone', async () => {
  const { device } = await openScreen(['Wink'], ({ api }) => {
    api.setDelay('trackFace', 300);
  });
  await streamFrames(1000);

  await pressButtons('Close');
  await streamFrames(500);

  expect(device.camera.frameCount).toBeGreaterThan(3);
  expect(device.temporaryFiles.size).toBe(0);
});

test('tracked frames do not re-render the preview', async () => {
  await openScreen(['Wink']);
  await findPrompt('Wink with one eye');
  const { props } = screen.getByTestId('camera-preview');

  await streamFrames(1000);

  expect(screen.getByTestId('camera-preview').props).toBe(props);
});
