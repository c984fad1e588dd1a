import { INITIAL_FRAME_RATE, updateFrameRate, type FrameRate } from './frameRate';
import { findFramingProblem, type FramingLimits, type FramingProblem } from './framing';
import type { StreamFrame } from './types';
import {
  applyWinkRule,
  INITIAL_WINK_RULE_STATE,
  type EyeRatios,
  type EyeThresholds,
  type WinkRuleState,
} from './winkRule';

/** 96 px in a 640 px frame. The server refuses a face under 80 px. */
const FRAMING_LIMITS: FramingLimits = { minFaceSize: 0.15 };
const NO_WINK_HINT_DELAY_MS = 10_000;

export type WinkHint = FramingProblem | 'slowConnection' | 'noWink';

interface WinkSession {
  rule: WinkRuleState;
  frameRate: FrameRate;
  firstFaceAt: number | null;
  ratios: EyeRatios | null;
  hint: WinkHint | null;
  /** The frame that triggered the rule. Later frames are ignored until the session restarts. */
  capturedUri: string | null;
}

export const INITIAL_WINK_SESSION: WinkSession = {
  rule: INITIAL_WINK_RULE_STATE,
  frameRate: INITIAL_FRAME_RATE,
  firstFaceAt: null,
  ratios: null,
  hint: null,
  capturedUri: null,
};

export function applyWinkFrame(
  session: WinkSession,
  frame: StreamFrame,
  thresholds: EyeThresholds,
): WinkSession {
  if (session.capturedUri) {
    return session;
  }
  const { tracking, capturedAt } = frame;
  const frameRate = updateFrameRate(session.frameRate, frame);
  if (!tracking) {
    const rule = applyWinkRule(session.rule, { capturedAt, ratios: null }, thresholds);
    return frameRate.isSlow
      ? { ...session, rule, frameRate, ratios: null, hint: 'slowConnection' }
      : { ...session, rule, frameRate };
  }

  const problem = findFramingProblem(tracking, FRAMING_LIMITS);
  const ratios = problem ? null : tracking.face;
  const rule = applyWinkRule(session.rule, { capturedAt, ratios }, thresholds);
  const firstFaceAt = session.firstFaceAt ?? (ratios ? capturedAt : null);
  const isOverdue = firstFaceAt !== null && capturedAt - firstFaceAt >= NO_WINK_HINT_DELAY_MS;
  const faceHint = problem ?? (isOverdue ? 'noWink' : null);
  return {
    rule,
    frameRate,
    firstFaceAt,
    ratios,
    hint: frameRate.isSlow ? 'slowConnection' : faceHint,
    capturedUri: rule.isTriggered ? frame.uri : null,
  };
}

/** Keeps the rule's state, so that the cooldown also holds after a retry. */
export function restartWinkSession({ rule }: WinkSession): WinkSession {
  return { ...INITIAL_WINK_SESSION, rule };
}

export function listWinkFiles({ capturedUri }: WinkSession): string[] {
  return capturedUri ? [capturedUri] : [];
}
