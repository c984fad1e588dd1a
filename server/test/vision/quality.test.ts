import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import { inspectFaces } from '../../src/vision/pipelines.js';
import { createSubjectPhoto, readGroupSample } from '../fixtures/photos.js';

describe('photo quality', () => {
  it('has no warning for a sharp frontal portrait', async () => {
    const { faces } = await inspectFaces(await createSubjectPhoto());

    expect(faces[0].quality.warnings).toEqual([]);
  });

  it.each<[string, (image: Sharp) => Sharp]>([
    ['blurred', image => image.blur(12)],
    ['underexposed', image => image.linear(0.12)],
    ['overexposed', image => image.linear(1.9)],
  ])('warns that a photo is %s', async (expectedWarning, edit) => {
    const { faces } = await inspectFaces(await edit(sharp(await createSubjectPhoto())).toBuffer());

    expect(faces[0].quality.warnings).toEqual([expectedWarning]);
  });

  it('warns that a lowered head is turned', async () => {
    const { faces } = await inspectFaces(await readGroupSample(2));

    const middleFace = faces.find(({ box }) => box.x > 500 && box.x < 700);
    expect(middleFace?.quality.warnings).toEqual(['turned']);
  });
});
