import type { Box, ImageSize } from '../../types/api';

export function getBoundingBox(boxes: Box[]): Box {
  const x = Math.min(...boxes.map(box => box.x));
  const y = Math.min(...boxes.map(box => box.y));
  const right = Math.max(...boxes.map(box => box.x + box.w));
  const bottom = Math.max(...boxes.map(box => box.y + box.h));
  return { x, y, w: right - x, h: bottom - y };
}

/** The width or height is negative when the boxes are disjoint. */
export function getIntersection(first: Box, second: Box): Box {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.w, second.x + second.w);
  const bottom = Math.min(first.y + first.h, second.y + second.h);
  return { x, y, w: right - x, h: bottom - y };
}

export function hasOverlap(first: Box, second: Box): boolean {
  const { w, h } = getIntersection(first, second);
  return w > 0 && h > 0;
}

/** A negative `margin` shrinks the box. */
export function expandBox({ x, y, w, h }: Box, margin: number): Box {
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

export function getCenterDistance(first: Box, second: Box): number {
  return Math.hypot(
    first.x + first.w / 2 - (second.x + second.w / 2),
    first.y + first.h / 2 - (second.y + second.h / 2),
  );
}

/** The absolute position of `box` in its frame, valid in React Native styles and in CSS. */
export function toPercentagePosition({ x, y, w, h }: Box, { width, height }: ImageSize) {
  const toPercentage = (fraction: number) => `${Math.round(fraction * 1e5) / 1e3}%` as const;
  return {
    left: toPercentage(x / width),
    top: toPercentage(y / height),
    width: toPercentage(w / width),
    height: toPercentage(h / height),
  };
}
