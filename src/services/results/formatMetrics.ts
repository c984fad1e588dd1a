import type { Thresholds } from '../../types/api';
import { classifyEye, type EyeState } from '../tracking/winkRule';

/** The confidence of a distance that equals the match threshold. */
export const MIN_MATCH_CONFIDENCE = 50;

const EYE_STATE_LABELS: Record<EyeState, string> = {
  closed: 'Closed',
  narrow: 'Narrow',
  open: 'Open',
};

/** Rounds `value` to the nearest number that `classify` puts in the same class as `value`. */
function formatInClass(
  value: number,
  fractionDigits: number,
  classify: (candidate: number) => unknown,
): string {
  const nearest = Number(value.toFixed(fractionDigits));
  const step = classify(nearest) === classify(value) ? 0 : Math.sign(value - nearest);
  return (nearest + step / 10 ** fractionDigits).toFixed(fractionDigits);
}

export function formatPercentage(percentage: number): string {
  return `${Math.round(percentage)}%`;
}

export function formatMatchConfidence(confidence: number): string {
  return `${formatInClass(confidence, 0, candidate => candidate >= MIN_MATCH_CONFIDENCE)}%`;
}

export function formatDistance(distance: number, { maxMatchDistance }: Thresholds): string {
  return formatInClass(distance, 2, candidate => candidate <= maxMatchDistance);
}

export function getEyeStateLabel(ear: number, thresholds: Thresholds): string {
  return EYE_STATE_LABELS[classifyEye(ear, thresholds)];
}

export function formatEar(ear: number, thresholds: Thresholds): string {
  return formatInClass(ear, 2, candidate => getEyeStateLabel(candidate, thresholds));
}
