import sharp from 'sharp';
import type { RgbImage } from './decoding.js';
import { MAX_ROLL, type DetectedFace } from './detection.js';
import { calculateBounds, clampBox, rotatePoint } from './geometry.js';
import type { Box } from './types.js';

/** Returns the number of clockwise quarter turns, from 0 to 3, that makes `face` upright. */
export function countQuarterTurns({ square }: DetectedFace): number {
  if (Math.abs(square.angle) <= MAX_ROLL) return 0;
  return (4 - Math.round(square.angle / (Math.PI / 2))) % 4;
}

/** Rotates `image` by quarter turns until `face` is upright, and returns the face's new box. */
export async function rotateUpright(
  { pixels, width, height }: RgbImage,
  face: DetectedFace,
): Promise<{ image: RgbImage; box: Box }> {
  const turnCount = countQuarterTurns(face);
  const { data, info } = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .rotate(turnCount * 90)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = { pixels: data, width: info.width, height: info.height };

  const landmarks = face.landmarks.map(({ x, y }) => {
    const offset = rotatePoint({ x: x - width / 2, y: y - height / 2 }, (turnCount * Math.PI) / 2);
    return { x: image.width / 2 + offset.x, y: image.height / 2 + offset.y };
  });
  return { image, box: clampBox(calculateBounds(landmarks), image) };
}
