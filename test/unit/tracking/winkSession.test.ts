import {
  applyWinkFrame,
  INITIAL_WINK_SESSION,
  restartWinkSession,
} from '../../../src/services/tracking/winkSession';
import { buildTrackedFrame } from '../../factories';
import {
  DISTANT,
  DISTANT_BOX,
  FrameFeeder,
  FRONTAL,
  NO_FACE,
  repeatTracking,
  REQUEST_FAILED,
  thresholds,
} from './streamFrames';

const WINK = buildTrackedFrame({ earLeft: 0.1 });

function createFeeder() {
  return new FrameFeeder(INITIAL_WINK_SESSION, (session, frame) =>
    applyWinkFrame(session, frame, thresholds),
  );
}

test('the frame that triggered the rule stays captured', () => {
  const session = createFeeder().feedFrames([FRONTAL, WINK, WINK, FRONTAL]);

  expect(session.capturedUri).toBe('frame-300');
});

test.each([
  ['a failed request', REQUEST_FAILED],
  ['a frame with no face', NO_FACE],
])('%s between two wink frames prevents a capture', (_description, tracking) => {
  expect(createFeeder().feedFrames([WINK, tracking, WINK]).capturedUri).toBeNull();
});

test('a wink on a face that the server would refuse as too small is not captured', () => {
  const distantWink = buildTrackedFrame({ earLeft: 0.1, box: DISTANT_BOX });

  expect(createFeeder().feedFrames([distantWink, distantWink]).capturedUri).toBeNull();
});

test('one failed request keeps the displayed ratios', () => {
  const session = createFeeder().feedFrames([FRONTAL, REQUEST_FAILED]);

  expect(session.ratios).toMatchObject({ earLeft: 0.3, earRight: 0.3 });
});

test.each([
  ['noFace', NO_FACE],
  ['tooFar', DISTANT],
  ['slowConnection', REQUEST_FAILED],
])('the session gives the %s hint', (hint, tracking) => {
  expect(createFeeder().feedFrames(repeatTracking(tracking, 30)).hint).toBe(hint);
});

test('the noWink hint comes 10 s after the first face', () => {
  const feeder = createFeeder();
  feeder.feedFrames(repeatTracking(NO_FACE, 50));

  expect(feeder.feedFrames(repeatTracking(FRONTAL, 100)).hint).toBeNull();
  expect(feeder.feedFrames([FRONTAL]).hint).toBe('noWink');
});

test('the cooldown outlasts a restart', () => {
  const feeder = createFeeder();
  feeder.state = restartWinkSession(feeder.feedFrames([WINK, WINK]));

  expect(feeder.feedFrames(repeatTracking(WINK, 30)).capturedUri).toBe('frame-2300');
});
