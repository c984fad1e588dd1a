import { INITIAL_POSITIONING, updatePositioning } from '../../../src/services/tracking/positioning';
import { buildTrackedFrame } from '../../factories';
import {
  DARK,
  DISTANT,
  FrameFeeder,
  FRONTAL,
  NO_FACE,
  repeatTracking,
  REQUEST_FAILED,
} from './streamFrames';

function createFeeder() {
  return new FrameFeeder(INITIAL_POSITIONING, updatePositioning);
}

test('a still, frontal, well-lit face is ready after 700 ms', () => {
  const feeder = createFeeder();

  expect(feeder.feedFrames(repeatTracking(FRONTAL, 7)).isReady).toBe(false);
  expect(feeder.feedFrames([FRONTAL]).isReady).toBe(true);
});

test.each([
  ['noFace', NO_FACE],
  ['tooFar', DISTANT],
  ['tooDark', DARK],
  ['notFrontal', buildTrackedFrame({ noseOffsetRatio: -0.3 })],
  ['slowConnection', REQUEST_FAILED],
])('the %s hint withholds the photo', (hint, tracking) => {
  const positioning = createFeeder().feedFrames(repeatTracking(tracking, 300));

  expect(positioning).toMatchObject({ hint, isReady: false });
});

test('a head that moves while the photo is taken is no longer ready', () => {
  const trackings = [...repeatTracking(FRONTAL, 8), buildTrackedFrame({ noseOffsetRatio: 0.07 })];

  expect(createFeeder().feedFrames(trackings).isReady).toBe(false);
});

test('one failed request does not restart the wait', () => {
  const trackings = [...repeatTracking(FRONTAL, 6), REQUEST_FAILED, FRONTAL];

  expect(createFeeder().feedFrames(trackings).isReady).toBe(true);
});

test('a pause in the frames while the photo is taken is not a slow connection', () => {
  const feeder = createFeeder();
  feeder.feedFrames(repeatTracking(FRONTAL, 8));

  const positioning = feeder.feedFrames([FRONTAL], { intervalMs: 3000 });

  expect(positioning).toMatchObject({ hint: null, isReady: true });
});
