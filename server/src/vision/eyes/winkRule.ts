import { computeSigmoid } from '../attributes/linearModel.js';
import type { WinkFace } from '../types.js';
import type { EyeAspectRatios } from './eyeAspectRatio.js';
import { MAX_CLOSED_EAR, MIN_OPEN_EAR } from './thresholds.js';

/** The EAR margin that adds 1 to the logit of the confidence. */
const MARGIN_SCALE = 0.02;

/**
 * Confirms a wink when one eye is under `MAX_CLOSED_EAR` and the other over `MIN_OPEN_EAR`. The
 * confidence in either verdict is 50 at a threshold and grows with the change in EAR that would
 * reverse the verdict.
 */
export function applyWinkRule({ earLeft, earRight }: EyeAspectRatios): Omit<WinkFace, 'box'> {
  const margin = Math.min(
    MAX_CLOSED_EAR - Math.min(earLeft, earRight),
    Math.max(earLeft, earRight) - MIN_OPEN_EAR,
  );
  return {
    earLeft,
    earRight,
    eye: earLeft < earRight ? 'left' : 'right',
    confirmed: margin > 0,
    confidence: 100 * computeSigmoid(Math.abs(margin) / MARGIN_SCALE),
  };
}
