import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import { decodeImage } from '../../src/vision/decoding.js';
import { detectFaces } from '../../src/vision/detection.js';
import { calculateDistance, MAX_MATCH_DISTANCE } from '../../src/vision/matching.js';
import { extractEnrollmentFace } from '../../src/vision/pipelines.js';
import { createStrangerPhoto } from '../fixtures/photos.js';

const photo = await createStrangerPhoto();
const original = await extractEnrollmentFace(photo);
const { x, y, w, h } = original.box;

type Edit = (image: Sharp) => Sharp;

async function expectSameIdentity(editedPhoto: Buffer) {
  const { embedding } = await extractEnrollmentFace(editedPhoto);
  expect(calculateDistance(embedding, original.embedding)).toBeLessThan(MAX_MATCH_DISTANCE / 2);
}

describe('EXIF orientation', () => {
  // Each edit is the inverse of the transform that its tag requests. sharp mirrors before rotating.
  it.each<[number, Edit]>([
    [1, image => image],
    [2, image => image.flop()],
    [3, image => image.rotate(180)],
    [4, image => image.flip()],
    [5, image => image.flop().rotate(270)],
    [6, image => image.rotate(270)],
    [7, image => image.flop().rotate(90)],
    [8, image => image.rotate(90)],
  ])('%d gives the upright box and embedding', async (orientation, edit) => {
    const pixels = await edit(sharp(photo)).png().toBuffer();
    const tagged = await sharp(pixels)
      .withMetadata({ orientation })
      .jpeg({ quality: 95 })
      .toBuffer();

    const { image, box, embedding } = await extractEnrollmentFace(tagged);

    expect(image).toMatchObject({ width: 600, height: 800 });
    expect(Math.hypot(box.x - x, box.y - y)).toBeLessThan(3);
    expect(calculateDistance(embedding, original.embedding)).toBeLessThan(0.01);
  });
});

describe('a photo that is rotated with no EXIF tag', () => {
  it.each([90, 180, 270])('by %d° is enrolled upright', async degrees => {
    const { image, box } = await extractEnrollmentFace(
      await sharp(photo).rotate(degrees).toBuffer(),
    );

    const [storedFace] = await detectFaces(await decodeImage(image.jpeg));
    expect(Math.cos(storedFace.square.angle)).toBeGreaterThan(0.9);
    expect(Math.hypot(box.x - x, box.y - y, box.w - w, box.h - h)).toBeLessThan(10);
  });
});

describe('the identity in a photo', () => {
  it.each<[string, Edit]>([
    ['greyscale', image => image.toColourspace('b-w')],
    ['CMYK', image => image.toColourspace('cmyk')],
    ['Display P3', image => image.withIccProfile('p3')],
    ['progressive', image => image.jpeg({ progressive: true })],
    ['a 16-bit PNG', image => image.toColourspace('rgb16').png()],
    ['a 16-bit greyscale PNG', image => image.toColourspace('grey16').png()],
    ['a palette PNG', image => image.png({ palette: true, effort: 1 })],
    ['a PNG with alpha', image => image.ensureAlpha(0.9).png()],
    ['12 megapixels', image => image.resize(3000)],
    ['rotated clockwise with no EXIF', image => image.rotate(90)],
    ['rotated anticlockwise with no EXIF', image => image.rotate(270)],
    ['upside down with no EXIF', image => image.rotate(180)],
    ['filled by the face', image => image.extract({ left: x, top: y, width: w, height: h })],
    [
      'cut through the cheek',
      image => image.extract({ left: 0, top: 0, width: x + w - 60, height: 800 }),
    ],
    [
      'cut through the forehead',
      image => image.extract({ left: 0, top: y + 60, width: 600, height: 500 }),
    ],
  ])('is unchanged when the photo is %s', async (_, edit) => {
    await expectSameIdentity(await edit(sharp(photo)).toBuffer());
  });

  it('is unchanged when data follows the image', async () => {
    await expectSameIdentity(Buffer.concat([photo, Buffer.alloc(4096, 'motion photo')]));
  });
});
