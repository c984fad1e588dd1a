import { screen } from '@testing-library/react-native';
import { buildTrackedFrame } from '../../factories';
import type { FakeApi } from '../../fakeApi';
import { findButton, openScreen, pressButtons } from '../../screenActions';
import { findPrompt, findResultScreen, streamFrames } from './support';

const OPEN = buildTrackedFrame();
const WINK = buildTrackedFrame({ earLeft: 0.1 });
const UNCONFIRMED_RESULT = { confirmed: false, earRight: 0.23, confidence: 64 };

/** The subject winks in the second and third frames. */
function simulateWink(arrangeApi?: (api: FakeApi) => void) {
  return openScreen(['Wink'], ({ api }) => {
    api.setResults('trackFace', OPEN, WINK, WINK, OPEN);
    arrangeApi?.(api);
  });
}

test('both eye aspect ratios update on screen', async () => {
  const { api } = await openScreen(['Wink']);

  api.setResults('trackFace', buildTrackedFrame({ earLeft: 0.22, earRight: 0.34 }));

  expect(await findPrompt('0.22')).toBeOnTheScreen();
  expect(screen.getByText('0.34')).toBeOnTheScreen();
});

test('an empty frame shows the no-face hint', async () => {
  await openScreen(['Wink'], ({ api }) => api.setResults('trackFace', buildTrackedFrame(null)));

  expect(await findPrompt('No face in view')).toBeOnTheScreen();
});

test('replies that take over 2 s are dropped, with the slow-connection hint', async () => {
  const { api } = await simulateWink(fakeApi => fakeApi.setDelay('trackFace', 2100));

  await streamFrames(3000);

  expect(screen.getByText('Slow connection')).toBeOnTheScreen();
  expect(api.getRequests('confirmWink')).toEqual([]);
});

test('the frame that triggered the rule is sent for confirmation', async () => {
  const { api } = await simulateWink();

  await findPrompt('Confirmed');

  expect(api.getRequests('confirmWink').map(request => request.body.image)).toEqual([
    expect.stringMatching(/\/frame-3\.jpg$/),
  ]);
});

test('a confirmed wink opens the Result', async () => {
  await simulateWink();

  expect(await findResultScreen()).toBeOnTheScreen();
});

test('no frame is left on the phone after a confirmed wink', async () => {
  const { device } = await simulateWink();

  await findResultScreen();

  expect(device.temporaryFiles.size).toBe(0);
});

test('a wink that the server rejects shows Not confirmed with its confidence', async () => {
  await simulateWink(api => api.setResults('confirmWink', UNCONFIRMED_RESULT));

  await streamFrames(3000);

  expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
  expect(screen.getByText(/64%/)).toBeOnTheScreen();
});

test('Try again after Not confirmed captures a new wink', async () => {
  const { api } = await simulateWink(fakeApi =>
    fakeApi.setResults('confirmWink', UNCONFIRMED_RESULT, { confirmed: true }),
  );

  await pressButtons('Try again');
  api.setResults('trackFace', WINK);

  expect(await findPrompt('Confirmed')).toBeOnTheScreen();
});

test('Retry after a timeout sends the same frame with the same idempotency key', async () => {
  const { api } = await simulateWink(fakeApi => fakeApi.timeOutNext('confirmWink'));
  await findPrompt('Server slow, retry');

  await pressButtons('Retry');
  await findPrompt('Confirmed');

  const [first, second] = api.getRequests('confirmWink');
  expect(second).toMatchObject({ body: first!.body, idempotencyKey: first!.idempotencyKey });
});

test('Try again after a refused frame returns to the camera', async () => {
  await simulateWink(api => api.refuseNext('confirmWink', 'NO_FACE'));
  await findPrompt('No face found');

  await pressButtons('Try again');

  expect(await findPrompt('Wink with one eye')).toBeOnTheScreen();
});

test('a confirmation that arrives after Close opens no Result', async () => {
  await simulateWink(api => api.setDelay('confirmWink', 1000));
  await findPrompt('Checking the wink');

  await pressButtons('Close');
  await streamFrames(3000);

  expect(await findButton('Wink')).toBeOnTheScreen();
});
