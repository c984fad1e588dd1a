import sharp from 'sharp';
import { sum } from 'simple-statistics';
import { beforeAll, describe, expect, it } from 'vitest';
import { analyzeFaces } from '../../src/vision/attributes/analyzeFaces.js';
import { calculateBounds } from '../../src/vision/geometry.js';
import { LANDMARK } from '../../src/vision/landmarks.js';
import type { AnalyzedFace } from '../../src/vision/types.js';
import {
  createCollage,
  createNoFacePhoto,
  createSmallFacePhoto,
  createStrangerPhoto,
  createSubjectPhoto,
} from '../fixtures/photos.js';

const SMILING_STRANGER_INDEX = 4;

describe('analyzeFaces', () => {
  let photo: Buffer;
  let face: AnalyzedFace;

  beforeAll(async () => {
    photo = await createSubjectPhoto();
    [face] = (await analyzeFaces(photo)).faces;
  });

  it('estimates the age of a young adult in whole years', () => {
    expect(Number.isInteger(face.age)).toBe(true);
    expect(face.age).toBeGreaterThan(17);
    expect(face.age).toBeLessThan(35);
  });

  it('gives the age a confidence short of certainty', () => {
    expect(face.ageConfidence).toBeGreaterThan(40);
    expect(face.ageConfidence).toBeLessThan(95);
  });

  it('estimates the gender with a confidence', () => {
    expect(face.gender).toBe('female');
    expect(face.genderConfidence).toBeGreaterThan(80);
  });

  it('returns six expression probabilities that sum to 1', () => {
    expect(Object.keys(face.expressions)).toHaveLength(6);
    expect(sum(Object.values(face.expressions))).toBeCloseTo(1, 10);
  });

  it('reports the most probable expression and its probability', () => {
    expect(face.expressions[face.expression]).toBe(Math.max(...Object.values(face.expressions)));
    expect(face.confidence).toBe(100 * face.expressions[face.expression]);
  });

  it('classifies each face of a group separately, largest first', async () => {
    const photos = [await createStrangerPhoto(SMILING_STRANGER_INDEX), photo];
    const group = await createCollage(photos, { columnCount: 2, cellWidth: 600, cellHeight: 600 });

    const { faces } = await analyzeFaces(group);

    expect(faces.map(({ expression }) => expression)).toEqual(['neutral', 'happy']);
  });

  it('returns 468 landmarks whose bounds are the box', () => {
    const bounds = calculateBounds(face.landmarks.map(([x, y]) => ({ x, y })));

    expect(face.landmarks).toHaveLength(468);
    for (const key of ['x', 'y', 'w', 'h'] as const) {
      expect(Math.abs(bounds[key] - face.box[key])).toBeLessThan(1.5);
    }
  });

  it('gives the nose tip a smaller z than the eye corner', () => {
    expect(face.landmarks[LANDMARK.noseTip][2]).toBeLessThan(
      face.landmarks[LANDMARK.leftEyeOuter][2],
    );
  });

  it('rounds the landmarks to 0.1 px', () => {
    expect(JSON.stringify(face.landmarks)).not.toMatch(/\.\d\d/);
  });

  it.each([
    { name: 'mirrored', createVariant: () => sharp(photo).flop() },
    { name: 'tilted', createVariant: () => sharp(photo).rotate(25) },
    { name: 'half-size', createVariant: () => sharp(photo).resize(320) },
  ])('gives the same estimates for a $name copy', async ({ createVariant }) => {
    const [variant] = (await analyzeFaces(await createVariant().toBuffer())).faces;

    expect(variant).toMatchObject({ gender: face.gender, expression: face.expression });
    expect(Math.abs(variant.age - face.age)).toBeLessThanOrEqual(2);
  });

  it('analyses 10 of 12 faces and counts the others as skipped', async () => {
    const group = await createCollage(new Array(12).fill(photo), {
      columnCount: 4,
      cellWidth: 320,
      cellHeight: 320,
    });

    const { faces, skippedFaceCount } = await analyzeFaces(group);

    expect(faces).toHaveLength(10);
    expect(skippedFaceCount).toBe(2);
  });

  it.each([
    { errorCode: 'NO_FACE', createPhoto: createNoFacePhoto },
    { errorCode: 'FACE_TOO_SMALL', createPhoto: createSmallFacePhoto },
  ])('refuses a photo with $errorCode', async ({ errorCode, createPhoto }) => {
    await expect(analyzeFaces(await createPhoto())).rejects.toMatchObject({ errorCode });
  });
});
