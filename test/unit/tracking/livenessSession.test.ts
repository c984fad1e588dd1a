import { createChallenge } from '../../../src/services/tracking/headTurnChallenge';
import {
  applyLivenessFrame,
  INITIAL_LIVENESS_SESSION,
  interruptSession,
  listLivenessFiles,
  startChallenge,
} from '../../../src/services/tracking/livenessSession';
import { buildTrackedFrame } from '../../factories';
import {
  DARK,
  DISTANT,
  FrameFeeder,
  FRONTAL,
  NO_FACE,
  repeatTracking,
  thresholds,
} from './streamFrames';

const LEFT = buildTrackedFrame({ noseOffsetRatio: 0.3 });
const RIGHT = buildTrackedFrame({ noseOffsetRatio: -0.3 });
const CENTER_HOLD = repeatTracking(FRONTAL, 3);

/** Returns a feeder whose session has just started. Both of its sequences are left, right, left. */
function startSession({ frontalNoseOffset = 0, photoDurationMs = 0 } = {}) {
  const feeder = new FrameFeeder(INITIAL_LIVENESS_SESSION, (session, frame) =>
    applyLivenessFrame(session, frame, thresholds),
  );
  feeder.feedFrames(repeatTracking(buildTrackedFrame({ noseOffsetRatio: frontalNoseOffset }), 10));
  feeder.time += photoDurationMs;
  feeder.state = startChallenge(feeder.state, {
    photoUri: 'photo',
    challenge: createChallenge(['left', 'right', 'left'], ['left', 'right', 'left']),
    startedAt: feeder.time,
  });
  return feeder;
}

test('three turns finish the session with the photo and five frames', () => {
  const session = startSession().feedFrames([LEFT, ...CENTER_HOLD, RIGHT, ...CENTER_HOLD, LEFT]);

  expect(session.phase).toBe('finished');
  expect(listLivenessFiles(session)).toHaveLength(6);
});

test('a turn is measured from the frontal frame', () => {
  const feeder = startSession({ frontalNoseOffset: -0.1 });

  const session = feeder.feedFrames([buildTrackedFrame({ noseOffsetRatio: 0.15 })]);

  expect(listLivenessFiles(session)).toEqual(['photo', 'frame-1100']);
});

test('a face that never turns finishes after 15 s', () => {
  const feeder = startSession();

  expect(feeder.feedFrames(repeatTracking(FRONTAL, 149)).phase).toBe('challenge');
  expect(feeder.feedFrames([FRONTAL]).phase).toBe('finished');
});

test('the sequence after a wrong turn has its own 15 s', () => {
  const feeder = startSession();
  feeder.feedFrames([...repeatTracking(FRONTAL, 140), RIGHT]);

  expect(feeder.feedFrames(repeatTracking(FRONTAL, 149)).phase).toBe('challenge');
  expect(feeder.feedFrames([FRONTAL]).phase).toBe('finished');
});

test('the second wrong turn finishes the session at once', () => {
  expect(startSession().feedFrames([RIGHT, ...CENTER_HOLD, RIGHT]).phase).toBe('finished');
});

test('tracking under 4 frames a second interrupts the session', () => {
  const session = startSession().feedFrames(repeatTracking(FRONTAL, 60), { intervalMs: 300 });

  expect(session).toEqual({ phase: 'interrupted', reason: 'slowConnection' });
});

test('a stall that outlasts the 15 s interrupts the session', () => {
  const session = startSession().feedFrames([FRONTAL], { intervalMs: 16_000 });

  expect(session).toEqual({ phase: 'interrupted', reason: 'slowConnection' });
});

test('the pause for the photo does not count as slow tracking', () => {
  const feeder = startSession({ photoDurationMs: 5000 });

  expect(feeder.feedFrames(repeatTracking(FRONTAL, 30)).phase).toBe('challenge');
});

test.each([
  ['tooDark', DARK],
  ['tooFar', DISTANT],
  ['noFace', NO_FACE],
])('a lasting %s problem interrupts the session', (reason, tracking) => {
  const session = startSession().feedFrames(repeatTracking(tracking, 200));

  expect(session).toEqual({ phase: 'interrupted', reason });
});

test('a face that is lost briefly gets a hint and the challenge continues', () => {
  const session = startSession().feedFrames(repeatTracking(NO_FACE, 10));

  expect(session).toMatchObject({ phase: 'challenge', hint: 'noFace' });
});

test('time in the dark is not taken from the 15 s', () => {
  const feeder = startSession();
  feeder.feedFrames(repeatTracking(DARK, 50));

  expect(feeder.feedFrames(repeatTracking(FRONTAL, 149)).phase).toBe('challenge');
});

test('a turn in a dark frame is not collected', () => {
  const darkTurn = buildTrackedFrame({ noseOffsetRatio: 0.3, meanLuminance: 15 });

  expect(listLivenessFiles(startSession().feedFrames([darkTurn]))).toEqual(['photo']);
});

test('an interruption leaves a finished session unchanged', () => {
  const session = startSession().feedFrames(repeatTracking(FRONTAL, 150));

  expect(interruptSession(session, 'focusLost')).toBe(session);
});
