import {
  advanceChallenge,
  createChallenge,
  NOSE_OFFSET_MARGIN,
  pickRandomDirections,
} from '../../../src/services/tracking/headTurnChallenge';
import { thresholds } from './streamFrames';

const LEFT = 0.3;
const RIGHT = -0.3;
const CENTER_HOLD = [0, 0, 0];

/** Expects left, right, left; after a restart, right, right, left. Frames are 100 ms apart. */
function runChallenge(noseOffsets: number[]) {
  return noseOffsets.reduce(
    (challenge, noseOffset, index) => {
      const sample = { uri: `frame-${index}`, capturedAt: index * 100, noseOffset };
      return advanceChallenge(challenge, sample, thresholds);
    },
    createChallenge(['left', 'right', 'left'], ['right', 'right', 'left']),
  );
}

test('three correct turns complete with turn, centre, turn, centre and turn frames', () => {
  const challenge = runChallenge([0, LEFT, ...CENTER_HOLD, RIGHT, ...CENTER_HOLD, LEFT]);

  expect(challenge).toMatchObject({
    status: 'completed',
    frameUris: ['frame-1', 'frame-4', 'frame-5', 'frame-8', 'frame-9'],
  });
});

test('a turn must go beyond the server’s minimum', () => {
  expect(runChallenge([thresholds.minTurnNoseOffset]).frameUris).toEqual([]);
});

test('a return must come inside the server’s maximum', () => {
  const challenge = runChallenge([LEFT, ...Array(5).fill(thresholds.maxCenterNoseOffset)]);

  expect(challenge.expectedPose).toBe('center');
});

test('a partial turn reports its fraction', () => {
  const fullTurn = thresholds.minTurnNoseOffset + NOSE_OFFSET_MARGIN;

  expect(runChallenge([fullTurn / 2]).turnFraction).toBeCloseTo(0.5);
});

test('a turn that stays short for 1 s is incomplete', () => {
  expect(runChallenge(Array(10).fill(0.12)).isTurnIncomplete).toBe(false);
  expect(runChallenge(Array(11).fill(0.12)).isTurnIncomplete).toBe(true);
});

test('a head that has not moved is not an incomplete turn', () => {
  expect(runChallenge(Array(30).fill(0.02)).isTurnIncomplete).toBe(false);
});

test('a head that swings through the centre has not returned to it', () => {
  const challenge = runChallenge([LEFT, 0, RIGHT]);

  expect(challenge).toMatchObject({ expectedPose: 'center', frameUris: ['frame-0'] });
});

test('a slight movement the other way is not a wrong turn', () => {
  expect(runChallenge([-0.12]).expectedPose).toBe('left');
});

test('the first wrong turn discards the frames and changes the sequence', () => {
  expect(runChallenge([LEFT, ...CENTER_HOLD, LEFT])).toMatchObject({
    status: 'running',
    directions: ['right', 'right', 'left'],
    frameUris: [],
  });
});

test('a wrong turn that is held does not count for the new sequence', () => {
  const challenge = runChallenge([RIGHT, RIGHT, RIGHT]);

  expect(challenge).toMatchObject({ status: 'running', expectedPose: 'center', frameUris: [] });
});

test('the new sequence can be completed', () => {
  const newSequence = [RIGHT, ...CENTER_HOLD, RIGHT, ...CENTER_HOLD, LEFT];

  expect(runChallenge([RIGHT, ...CENTER_HOLD, ...newSequence]).status).toBe('completed');
});

test('the second wrong turn fails the challenge', () => {
  expect(runChallenge([RIGHT, ...CENTER_HOLD, LEFT]).status).toBe('failed');
});

test('the directions are drawn from the six sequences that include both sides', () => {
  const sequences = Array.from({ length: 1000 }, () => pickRandomDirections().join(' '));

  expect([...new Set(sequences)].sort()).toEqual([
    'left left right',
    'left right left',
    'left right right',
    'right left left',
    'right left right',
    'right right left',
  ]);
});
