import { INITIAL_FRAME_RATE, updateFrameRate, type FrameRate } from './frameRate';
import { findFramingProblem, type FramingLimits, type FramingProblem } from './framing';
import { advanceChallenge, type Challenge, type TurnThresholds } from './headTurnChallenge';
import { INITIAL_POSITIONING, updatePositioning, type Positioning } from './positioning';
import type { StreamFrame } from './types';

/** Wider than the limits for the frontal photo, because a turn changes a face's size and light. */
const CHALLENGE_FRAMING_LIMITS: FramingLimits = { minFaceSize: 0.15, minLuminance: 30 };
/** The time allowed for one sequence of turns. Time with a framing problem is not counted. */
const CHALLENGE_TIMEOUT_MS = 15_000;
/** More time than this with a framing problem interrupts the challenge. */
const MAX_UNUSABLE_DURATION_MS = 6000;

export type InterruptionReason =
  FramingProblem | 'slowConnection' | 'offline' | 'focusLost' | 'cameraSwitched';

interface ChallengePhase {
  phase: 'challenge';
  photoUri: string;
  challenge: Challenge;
  frontalNoseOffset: number;
  frameRate: FrameRate;
  hint: FramingProblem | null;
  expiresAt: number;
  lastFrameAt: number;
  unusableDurationMs: number;
}

export type LivenessSession =
  | ({ phase: 'positioning' } & Positioning)
  | ChallengePhase
  | { phase: 'finished'; photoUri: string; challenge: Challenge }
  | { phase: 'interrupted'; reason: InterruptionReason };

export const INITIAL_LIVENESS_SESSION: LivenessSession = {
  phase: 'positioning',
  ...INITIAL_POSITIONING,
};

/** The frame rate is measured anew from here, so the pause for the photo does not count as slow. */
export function startChallenge(
  session: LivenessSession,
  { startedAt, ...inputs }: { photoUri: string; challenge: Challenge; startedAt: number },
): LivenessSession {
  if (session.phase !== 'positioning' || !session.isReady || !session.steadyRun) {
    return session;
  }
  return {
    phase: 'challenge',
    ...inputs,
    frontalNoseOffset: session.steadyRun.meanNoseOffset,
    frameRate: { ...INITIAL_FRAME_RATE, startedAt },
    hint: null,
    expiresAt: startedAt + CHALLENGE_TIMEOUT_MS,
    lastFrameAt: startedAt,
    unusableDurationMs: 0,
  };
}

export function applyLivenessFrame(
  session: LivenessSession,
  frame: StreamFrame,
  thresholds: TurnThresholds,
): LivenessSession {
  switch (session.phase) {
    case 'positioning':
      return { phase: 'positioning', ...updatePositioning(session, frame) };
    case 'challenge':
      return resolvePhase(applyPose(measureConditions(session, frame), frame, thresholds));
    default:
      return session;
  }
}

/** Discards a running challenge. Positioning has nothing to discard, so it starts again. */
export function interruptSession(
  session: LivenessSession,
  reason: InterruptionReason,
): LivenessSession {
  if (session.phase === 'positioning') {
    return INITIAL_LIVENESS_SESSION;
  }
  return session.phase === 'challenge' ? { phase: 'interrupted', reason } : session;
}

export function listLivenessFiles(session: LivenessSession): string[] {
  return 'challenge' in session ? [session.photoUri, ...session.challenge.frameUris] : [];
}

function measureConditions(session: ChallengePhase, frame: StreamFrame): ChallengePhase {
  const { tracking, deliveredAt } = frame;
  const hint = tracking ? findFramingProblem(tracking, CHALLENGE_FRAMING_LIMITS) : session.hint;
  const unusableMs = hint ? deliveredAt - session.lastFrameAt : 0;
  return {
    ...session,
    hint,
    frameRate: updateFrameRate(session.frameRate, frame),
    lastFrameAt: deliveredAt,
    expiresAt: session.expiresAt + unusableMs,
    unusableDurationMs: session.unusableDurationMs + unusableMs,
  };
}

function applyPose(
  session: ChallengePhase,
  { uri, capturedAt, deliveredAt, tracking }: StreamFrame,
  thresholds: TurnThresholds,
): ChallengePhase {
  if (!tracking?.face || session.hint) {
    return session;
  }
  const noseOffset = tracking.face.noseOffsetRatio - session.frontalNoseOffset;
  const challenge = advanceChallenge(
    session.challenge,
    { uri, capturedAt, noseOffset },
    thresholds,
  );
  const hasRestarted = challenge.restartDirections !== session.challenge.restartDirections;
  const expiresAt = hasRestarted ? deliveredAt + CHALLENGE_TIMEOUT_MS : session.expiresAt;
  return { ...session, challenge, expiresAt };
}

function resolvePhase(session: ChallengePhase): LivenessSession {
  const { photoUri, challenge, hint } = session;
  if (session.frameRate.isSlow) {
    return { phase: 'interrupted', reason: 'slowConnection' };
  }
  if (hint && session.unusableDurationMs > MAX_UNUSABLE_DURATION_MS) {
    return { phase: 'interrupted', reason: hint };
  }
  if (session.lastFrameAt >= session.expiresAt || challenge.status !== 'running') {
    return { phase: 'finished', photoUri, challenge };
  }
  return session;
}
