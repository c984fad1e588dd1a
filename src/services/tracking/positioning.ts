import { INITIAL_FRAME_RATE, updateFrameRate, type FrameRate } from './frameRate';
import { findFramingProblem, type FramingLimits, type FramingProblem } from './framing';
import { NOSE_OFFSET_MARGIN } from './headTurnChallenge';
import type { StreamFrame, TrackedFrame } from './types';

/** Smaller live faces are rejected more often. A higher `minLuminance` would refuse dark skin. */
const FRONTAL_FRAMING_LIMITS: FramingLimits = { minFaceSize: 0.25, minLuminance: 40 };
const MAX_FRONTAL_NOSE_OFFSET = 0.12;
const MIN_STEADY_DURATION_MS = 700;

export type PositioningHint = FramingProblem | 'notFrontal' | 'slowConnection';

/** Follows the subject until they are well lit, at a usable distance, frontal and still. */
export interface Positioning {
  frameRate: FrameRate;
  hint: PositioningHint | null;
  /** The latest run of frames with no hint and nearly the same `noseOffsetRatio`. */
  steadyRun: { startedAt: number; frameCount: number; meanNoseOffset: number } | null;
  isReady: boolean;
}

export const INITIAL_POSITIONING: Positioning = {
  frameRate: INITIAL_FRAME_RATE,
  hint: null,
  steadyRun: null,
  isReady: false,
};

function findFaceHint(tracking: TrackedFrame): PositioningHint | null {
  const isTurned = Math.abs(tracking.face?.noseOffsetRatio ?? 0) > MAX_FRONTAL_NOSE_OFFSET;
  return findFramingProblem(tracking, FRONTAL_FRAMING_LIMITS) ?? (isTurned ? 'notFrontal' : null);
}

export function updatePositioning(positioning: Positioning, frame: StreamFrame): Positioning {
  const { tracking, capturedAt } = frame;
  // The photo is taken while `isReady`, and the camera can pause its frames for it.
  const frameRate = positioning.isReady
    ? INITIAL_FRAME_RATE
    : updateFrameRate(positioning.frameRate, frame);
  const hint = frameRate.isSlow ? 'slowConnection' : tracking && findFaceHint(tracking);
  if (hint) {
    return { frameRate, hint, steadyRun: null, isReady: false };
  }
  if (!tracking?.face) {
    return { ...positioning, frameRate };
  }

  const { noseOffsetRatio } = tracking.face;
  const run = positioning.steadyRun;
  if (!run || Math.abs(noseOffsetRatio - run.meanNoseOffset) > NOSE_OFFSET_MARGIN) {
    const steadyRun = { startedAt: capturedAt, frameCount: 1, meanNoseOffset: noseOffsetRatio };
    return { frameRate, hint, steadyRun, isReady: false };
  }
  const frameCount = run.frameCount + 1;
  const meanNoseOffset = (run.meanNoseOffset * run.frameCount + noseOffsetRatio) / frameCount;
  const isReady = capturedAt - run.startedAt >= MIN_STEADY_DURATION_MS;
  return { frameRate, hint, steadyRun: { ...run, frameCount, meanNoseOffset }, isReady };
}
