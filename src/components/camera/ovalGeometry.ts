import type { LayoutRectangle } from 'react-native';
import { clampValue } from '../../utils/clampValue';

const ASPECT_RATIO = 0.78;
const MAX_WIDTH_FRACTION = 0.72;
/** A face that fills a smaller oval is too far away, so a tall panel covers the oval instead. */
const MIN_WIDTH_FRACTION = 0.56;
/** The scrim continues this far inside the ring, so that a white ring shows on a white picture. */
const SCRIM_OVERLAP = 7;
/** Larger than any screen; the SVG viewport clips it. */
const SCRIM_SIDE = 4000;

export interface Oval {
  centerX: number;
  centerY: number;
  radiusX: number;
  radiusY: number;
}

export function fitOval({ x, y, width, height }: LayoutRectangle): Oval {
  const radiusX =
    clampValue(height * ASPECT_RATIO, width * MIN_WIDTH_FRACTION, width * MAX_WIDTH_FRACTION) / 2;
  const radiusY = radiusX / ASPECT_RATIO;
  return { centerX: x + width / 2, centerY: y + Math.max(height / 2, radiusY), radiusX, radiusY };
}

/** Runs clockwise from the top. It has two arcs, because one SVG arc cannot close an ellipse. */
export function formatArcPath(oval: Oval, fraction: number): string {
  const { centerX, centerY, radiusX, radiusY } = oval;
  const formatPoint = (angle: number) =>
    `${centerX + radiusX * Math.sin(angle)} ${centerY - radiusY * Math.cos(angle)}`;
  const formatArc = (angle: number) => `A ${radiusX} ${radiusY} 0 0 1 ${formatPoint(angle)}`;
  const endAngle = 2 * Math.PI * fraction;
  return `M ${formatPoint(0)} ${formatArc(endAngle / 2)} ${formatArc(endAngle)}`;
}

/** A rectangle with an oval hole, for the even-odd fill rule. */
export function formatScrimPath(oval: Oval): string {
  const radiusX = oval.radiusX - SCRIM_OVERLAP;
  const radiusY = oval.radiusY - SCRIM_OVERLAP;
  const hole = formatArcPath({ ...oval, radiusX, radiusY }, 1);
  return `M 0 0 H ${SCRIM_SIDE} V ${SCRIM_SIDE} H 0 Z ${hole} Z`;
}
