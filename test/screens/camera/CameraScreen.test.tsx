import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../renderApp';
import { findButton, openScreen, pressButtons } from '../../screenActions';
import { findPrompt } from './support';

const CAMERA_PATH = ['Analyze', 'Add photo', 'Camera'];

test('the shutter returns the photo to the screen that asked for it', async () => {
  const { api } = await openScreen(CAMERA_PATH);

  await pressButtons('Take photo');
  await findButton('Replace photo');
  await pressButtons('Analyze');

  expect(api.getRequests('analyzeFaces')[0]?.body.image).toMatch(/\/photo\.jpg$/);
});

test('the gallery shortcut returns the chosen photo', async () => {
  const { api, device } = await openScreen(CAMERA_PATH);
  device.gallery.selection = 'portrait.jpg';

  await pressButtons('Choose from gallery');
  await findButton('Replace photo');
  await pressButtons('Analyze');

  expect(api.getRequests('analyzeFaces')[0]?.body.image).toMatch(/\/portrait\.jpg$/);
});

test('cancelling the gallery leaves the camera ready', async () => {
  const { device } = await openScreen(CAMERA_PATH);
  device.gallery.selection = null;

  await pressButtons('Choose from gallery');

  expect(await findButton('Take photo')).toBeEnabled();
});

test('with camera access denied, the gallery still gives a photo', async () => {
  await openScreen(CAMERA_PATH, ({ device }) => {
    device.camera.permission = 'denied';
  });

  await pressButtons('Choose from gallery');

  expect(await findButton('Replace photo')).toBeOnTheScreen();
});

test('a failed photo is reported and can be taken again', async () => {
  const { device } = await openScreen(CAMERA_PATH);
  device.camera.captureError = new Error('The capture failed.');

  await pressButtons('Take photo');

  expect(await findPrompt('Couldn’t take the photo')).toBeOnTheScreen();
  expect(await findButton('Take photo')).toBeEnabled();
});

test('a photo that arrives after Close is deleted', async () => {
  const { device } = await openScreen(CAMERA_PATH);
  const uri = await device.platform.gallery.pickImage();
  jest
    .spyOn(device.platform.gallery, 'pickImage')
    .mockReturnValue(new Promise(resolve => setTimeout(resolve, 3000, uri)));

  await pressButtons('Choose from gallery');
  await pressButtons('Close');
  await advanceTime(3000);

  expect(await findButton('Add photo')).toBeOnTheScreen();
  expect(device.temporaryFiles.size).toBe(0);
});

test('a photo can be taken offline', async () => {
  const { device } = await openScreen(CAMERA_PATH);

  device.setOnline(false);

  expect(await findButton('Take photo')).toBeEnabled();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
