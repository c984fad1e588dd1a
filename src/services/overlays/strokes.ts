import { colors } from '../../config/theme';
import type { Box } from '../../types/api';
import type { OverlayPath } from './types';

export const CONTRAST_STROKE_COLOR = 'rgba(0, 0, 0, 0.5)';
const CONTRAST_STROKE_RATIO = 2;
const BRACKET_LENGTH_RATIO = 0.24;

export function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** A white stroke over a wider dark one, which keeps it visible on a white background. */
export function createContrastStrokes(
  d: string,
  strokeWidth: number,
  strokeDasharray?: string,
): OverlayPath[] {
  const path = { d, fill: 'none', strokeDasharray };
  return [
    { ...path, stroke: CONTRAST_STROKE_COLOR, strokeWidth: strokeWidth * CONTRAST_STROKE_RATIO },
    { ...path, stroke: colors.primary, strokeWidth },
  ];
}

export function createBracketPaths({ x, y, w, h }: Box): OverlayPath[] {
  const length = Math.min(w, h) * BRACKET_LENGTH_RATIO;
  const formatCorner = (cornerX: number, cornerY: number, deltaX: number, deltaY: number) =>
    `M${formatPoint(cornerX + deltaX, cornerY)}L${formatPoint(cornerX, cornerY)}` +
    `L${formatPoint(cornerX, cornerY + deltaY)}`;
  const corners = [
    formatCorner(x, y, length, length),
    formatCorner(x + w, y, -length, length),
    formatCorner(x + w, y + h, -length, -length),
    formatCorner(x, y + h, length, -length),
  ];
  return createContrastStrokes(corners.join(''), 2);
}

export function createDashedBoxPaths({ x, y, w, h }: Box): OverlayPath[] {
  const corners = [
    formatPoint(x, y),
    formatPoint(x + w, y),
    formatPoint(x + w, y + h),
    formatPoint(x, y + h),
  ];
  return createContrastStrokes(`M${corners.join('L')}Z`, 1.5, '4 5');
}
