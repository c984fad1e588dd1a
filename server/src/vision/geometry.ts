import type { Box, ImageSize } from './types.js';

/** Continuous pixel coordinates: the centre of the top-left pixel is (0.5, 0.5). */
export interface Point {
  x: number;
  y: number;
}

/** A parallelogram in an image: its top-left corner and the vectors along its top and left edges. */
export interface Crop {
  origin: Point;
  xAxis: Point;
  yAxis: Point;
}

/** A square rotated clockwise about its centre by `angle` radians. */
export interface RotatedSquare {
  center: Point;
  size: number;
  angle: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function calculatePointDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the clockwise angle, in radians, from the x axis to the line from `start` to `end`. */
export function calculateAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function calculateCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

export function calculateBounds(points: Point[]): Box {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}

export function getBoxCenter({ x, y, w, h }: Box): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

/** Returns the part of `box` that is inside the image, in whole pixels. */
export function clampBox(box: Box, { width, height }: ImageSize): Box {
  const x = Math.round(clampValue(box.x, 0, width));
  const y = Math.round(clampValue(box.y, 0, height));
  const right = Math.round(clampValue(box.x + box.w, 0, width));
  const bottom = Math.round(clampValue(box.y + box.h, 0, height));
  return { x, y, w: right - x, h: bottom - y };
}

/** Returns the area of the intersection as a fraction of the smaller box's area. */
export function calculateOverlap(first: Box, second: Box): number {
  const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
  if (width <= 0 || height <= 0) return 0;
  return (width * height) / Math.min(first.w * first.h, second.w * second.h);
}

/** Rotates `point` clockwise about (0, 0). */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Returns the smallest square at `angle` that contains `points`, centred on their bounds. */
export function calculateBoundingSquare(points: Point[], angle: number): RotatedSquare {
  const bounds = calculateBounds(points.map(point => rotatePoint(point, -angle)));
  const center = rotatePoint(getBoxCenter(bounds), angle);
  return { center, size: Math.max(bounds.w, bounds.h), angle };
}

export function createBoxCrop({ x, y, w, h }: Box): Crop {
  return { origin: { x, y }, xAxis: { x: w, y: 0 }, yAxis: { x: 0, y: h } };
}

/** Returns `square` enlarged by `scale` and moved down its own y axis by `shiftY` × its size. */
export function createSquareCrop(square: RotatedSquare, scale = 1, shiftY = 0): Crop {
  const { center, size, angle } = square;
  const side = size * scale;
  const corner = rotatePoint({ x: -side / 2, y: -side / 2 + shiftY * size }, angle);
  return {
    origin: { x: center.x + corner.x, y: center.y + corner.y },
    xAxis: rotatePoint({ x: side, y: 0 }, angle),
    yAxis: rotatePoint({ x: 0, y: side }, angle),
  };
}

/** Returns the same region with its left and right edges exchanged. */
export function mirrorCrop(crop: Crop): Crop {
  return {
    origin: mapCropToImage(crop, { x: 1, y: 0 }),
    xAxis: { x: -crop.xAxis.x, y: -crop.xAxis.y },
    yAxis: crop.yAxis,
  };
}

/** Maps crop coordinates, which run from 0 to 1 along each edge, to image pixels. */
export function mapCropToImage({ origin, xAxis, yAxis }: Crop, { x, y }: Point): Point {
  return { x: origin.x + x * xAxis.x + y * yAxis.x, y: origin.y + x * xAxis.y + y * yAxis.y };
}

/** The inverse of `mapCropToImage`. */
export function mapImageToCrop({ origin, xAxis, yAxis }: Crop, point: Point): Point {
  const x = point.x - origin.x;
  const y = point.y - origin.y;
  const determinant = xAxis.x * yAxis.y - xAxis.y * yAxis.x;
  return {
    x: (x * yAxis.y - y * yAxis.x) / determinant,
    y: (y * xAxis.x - x * xAxis.y) / determinant,
  };
}

/** Returns the square crop that maps `cropPoints` to `imagePoints` with the least squared error. */
export function fitSquareCrop(cropPoints: Point[], imagePoints: Point[]): Crop {
  const cropCentroid = calculateCentroid(cropPoints);
  let dotSum = 0;
  let crossSum = 0;
  let squaredSum = 0;
  imagePoints.forEach((imagePoint, index) => {
    const x = cropPoints[index].x - cropCentroid.x;
    const y = cropPoints[index].y - cropCentroid.y;
    dotSum += x * imagePoint.x + y * imagePoint.y;
    crossSum += x * imagePoint.y - y * imagePoint.x;
    squaredSum += x * x + y * y;
  });
  const xAxis = { x: dotSum / squaredSum, y: crossSum / squaredSum };
  const yAxis = { x: -xAxis.y, y: xAxis.x };
  const origin = mapCropToImage(
    { origin: calculateCentroid(imagePoints), xAxis, yAxis },
    { x: -cropCentroid.x, y: -cropCentroid.y },
  );
  return { origin, xAxis, yAxis };
}
