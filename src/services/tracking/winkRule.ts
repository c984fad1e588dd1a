import type { Side, Thresholds } from '../../types/api';
import type { TrackedFace } from './types';

const MAX_FRAME_GAP_MS = 500;
const COOLDOWN_MS = 2000;

export type EyeThresholds = Pick<Thresholds, 'maxClosedEar' | 'minOpenEar'>;
export type EyeRatios = Pick<TrackedFace, 'earLeft' | 'earRight'>;
export type EyeState = 'closed' | 'narrow' | 'open';

interface EyeSample {
  capturedAt: number;
  /** Null when the frame has no usable face or its request failed. */
  ratios: EyeRatios | null;
}

export interface WinkRuleState {
  /** The previous frame, when it showed exactly one closed eye. */
  candidate: { eye: Side; capturedAt: number } | null;
  cooldownEndsAt: number;
  /** Whether the latest frame completed a wink. */
  isTriggered: boolean;
}

export const INITIAL_WINK_RULE_STATE: WinkRuleState = {
  candidate: null,
  cooldownEndsAt: 0,
  isTriggered: false,
};

export function classifyEye(ear: number, { maxClosedEar, minOpenEar }: EyeThresholds): EyeState {
  if (ear < maxClosedEar) return 'closed';
  return ear > minOpenEar ? 'open' : 'narrow';
}

function findWinkingEye({ earLeft, earRight }: EyeRatios, thresholds: EyeThresholds): Side | null {
  const leftState = classifyEye(earLeft, thresholds);
  const rightState = classifyEye(earRight, thresholds);
  if (leftState === 'closed' && rightState === 'open') return 'left';
  if (rightState === 'closed' && leftState === 'open') return 'right';
  return null;
}

/** Triggers when the same eye is closed, and the other open, in two consecutive frames. */
export function applyWinkRule(
  { candidate, cooldownEndsAt }: WinkRuleState,
  { capturedAt, ratios }: EyeSample,
  thresholds: EyeThresholds,
): WinkRuleState {
  const eye = ratios && findWinkingEye(ratios, thresholds);
  if (!eye || capturedAt < cooldownEndsAt) {
    return { candidate: null, cooldownEndsAt, isTriggered: false };
  }
  if (candidate?.eye === eye && capturedAt - candidate.capturedAt <= MAX_FRAME_GAP_MS) {
    return { candidate: null, cooldownEndsAt: capturedAt + COOLDOWN_MS, isTriggered: true };
  }
  return { candidate: { eye, capturedAt }, cooldownEndsAt, isTriggered: false };
}
