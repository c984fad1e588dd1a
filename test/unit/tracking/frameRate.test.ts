import { INITIAL_FRAME_RATE, updateFrameRate } from '../../../src/services/tracking/frameRate';
import { FrameFeeder, FRONTAL, NO_FACE, repeatTracking, REQUEST_FAILED } from './streamFrames';

function createFeeder() {
  return new FrameFeeder(INITIAL_FRAME_RATE, updateFrameRate);
}

test.each([
  { intervalMs: 250, isSlow: false },
  { intervalMs: 300, isSlow: true },
])('a frame every $intervalMs ms gives isSlow = $isSlow', ({ intervalMs, isSlow }) => {
  const frameRate = createFeeder().feedFrames(repeatTracking(FRONTAL, 20), { intervalMs });

  expect(frameRate.isSlow).toBe(isSlow);
});

test('the first frames of a stream are not slow', () => {
  expect(createFeeder().feedFrames([FRONTAL, FRONTAL]).isSlow).toBe(false);
});

test('a failed request does not count as a tracked frame', () => {
  expect(createFeeder().feedFrames(repeatTracking(REQUEST_FAILED, 30)).isSlow).toBe(true);
});

test('a frame with no face counts as a tracked frame', () => {
  expect(createFeeder().feedFrames(repeatTracking(NO_FACE, 30)).isSlow).toBe(false);
});

test('the rate recovers when replies resume', () => {
  const trackings = [...repeatTracking(REQUEST_FAILED, 30), ...repeatTracking(FRONTAL, 8)];

  expect(createFeeder().feedFrames(trackings).isSlow).toBe(false);
});
