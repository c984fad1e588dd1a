import type { Side, Thresholds } from '../../types/api';

export const TURN_COUNT = 3;
/** Turn, centre, turn, centre, turn. */
const CHALLENGE_FRAME_COUNT = 2 * TURN_COUNT - 1;
/**
 * The server measures offsets from the frontal photo, and the app from the frames before it. The
 * head may drift this far between them, so the app's limits are stricter by the same amount.
 */
export const NOSE_OFFSET_MARGIN = 0.03;
/** A head that only passes through the centre would continue into a turn before its prompt. */
const CENTER_HOLD_MS = 200;
const MIN_STARTED_TURN_FRACTION = 0.35;
const INCOMPLETE_TURN_DELAY_MS = 1000;

export type TurnThresholds = Pick<Thresholds, 'minTurnNoseOffset' | 'maxCenterNoseOffset'>;
export type HeadPose = Side | 'center';

interface PoseSample {
  uri: string;
  capturedAt: number;
  /** `noseOffsetRatio` minus the frontal frame's; positive towards the subject's own left. */
  noseOffset: number;
}

export interface Challenge {
  status: 'running' | 'completed' | 'failed';
  directions: Side[];
  /** Replaces `directions` after the first wrong turn, and is null from then on. */
  restartDirections: Side[] | null;
  expectedPose: HeadPose;
  frameUris: string[];
  /** When the head reached the centre, or began the expected turn. */
  poseStartedAt: number | null;
  /** How much of the expected turn has been made, from 0 to 1. */
  turnFraction: number;
  /** Whether the subject began the expected turn and stopped short. */
  isTurnIncomplete: boolean;
}

const INITIAL_STEP = { poseStartedAt: null, turnFraction: 0, isTurnIncomplete: false };

/** Includes both sides, as the server requires: a tilted photo can imitate turns to one side. */
export function pickRandomDirections(): Side[] {
  const pickSide = (): Side => (Math.random() < 0.5 ? 'left' : 'right');
  const directions = Array.from({ length: TURN_COUNT }, pickSide);
  return new Set(directions).size > 1 ? directions : pickRandomDirections();
}

export function createChallenge(directions: Side[], restartDirections: Side[] | null): Challenge {
  return expectNextTurn({ status: 'running', directions, restartDirections, frameUris: [] });
}

export function countCompletedTurns({ frameUris }: Pick<Challenge, 'frameUris'>): number {
  return Math.ceil(frameUris.length / 2);
}

export function advanceChallenge(
  challenge: Challenge,
  sample: PoseSample,
  { minTurnNoseOffset, maxCenterNoseOffset }: TurnThresholds,
): Challenge {
  return challenge.expectedPose === 'center'
    ? advanceCenterStep(challenge, sample, maxCenterNoseOffset - NOSE_OFFSET_MARGIN)
    : advanceTurnStep(challenge, sample, minTurnNoseOffset + NOSE_OFFSET_MARGIN);
}

function expectNextTurn(
  challenge: Pick<Challenge, 'status' | 'directions' | 'restartDirections' | 'frameUris'>,
): Challenge {
  const expectedPose = challenge.directions[countCompletedTurns(challenge)] ?? 'center';
  return { ...challenge, ...INITIAL_STEP, expectedPose };
}

function advanceTurnStep(challenge: Challenge, sample: PoseSample, minOffset: number): Challenge {
  const offset = challenge.expectedPose === 'left' ? sample.noseOffset : -sample.noseOffset;
  if (offset <= -minOffset) {
    return challenge.restartDirections
      ? { ...createChallenge(challenge.restartDirections, null), expectedPose: 'center' }
      : { ...challenge, status: 'failed' };
  }
  if (offset < minOffset) {
    return recordPartialTurn(challenge, Math.max(0, offset / minOffset), sample.capturedAt);
  }
  const frameUris = [...challenge.frameUris, sample.uri];
  const status = frameUris.length === CHALLENGE_FRAME_COUNT ? 'completed' : 'running';
  return { ...challenge, ...INITIAL_STEP, status, frameUris, expectedPose: 'center' };
}

function recordPartialTurn(challenge: Challenge, turnFraction: number, time: number): Challenge {
  if (turnFraction < MIN_STARTED_TURN_FRACTION) {
    return { ...challenge, ...INITIAL_STEP, turnFraction };
  }
  const poseStartedAt = challenge.poseStartedAt ?? time;
  const isTurnIncomplete = time - poseStartedAt >= INCOMPLETE_TURN_DELAY_MS;
  return { ...challenge, turnFraction, poseStartedAt, isTurnIncomplete };
}

function advanceCenterStep(challenge: Challenge, sample: PoseSample, maxOffset: number): Challenge {
  if (Math.abs(sample.noseOffset) > maxOffset) {
    return { ...challenge, poseStartedAt: null };
  }
  const poseStartedAt = challenge.poseStartedAt ?? sample.capturedAt;
  if (sample.capturedAt - poseStartedAt < CENTER_HOLD_MS) {
    return { ...challenge, poseStartedAt };
  }
  const frameUris = isRestarting(challenge) ? [] : [...challenge.frameUris, sample.uri];
  return expectNextTurn({ ...challenge, frameUris });
}

/** Whether the subject turned the wrong way and has yet to return to the centre. */
export function isRestarting({ expectedPose, frameUris }: Challenge): boolean {
  return expectedPose === 'center' && frameUris.length === 0;
}
