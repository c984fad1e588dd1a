import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  calculateDistance,
  MAX_MATCH_DISTANCE,
  MAX_SAME_PERSON_DISTANCE,
} from '../../src/vision/matching.js';
import { embedFaces, extractEnrollmentFace, inspectFaces } from '../../src/vision/pipelines.js';
import {
  createGroupPhoto,
  createNoFacePhoto,
  createSecondSubjectPhoto,
  createSmallFacePhoto,
  createStrangerPhoto,
  createSubjectPhoto,
  createTenFacePhoto,
} from '../fixtures/photos.js';

async function getDistanceFromSubject(photo: Buffer) {
  const { embedding } = await extractEnrollmentFace(await createSubjectPhoto());
  const { faces } = await embedFaces(photo, 1);
  return calculateDistance(embedding, faces[0].embedding);
}

/** A portrait with a face of about 65 px in its corner. */
async function createPhotoWithSmallSecondFace() {
  const input = await sharp(await createSubjectPhoto())
    .resize(88)
    .toBuffer();
  return sharp(await createStrangerPhoto())
    .composite([{ input, left: 20, top: 20 }])
    .toBuffer();
}

describe('embedFaces', () => {
  it('returns 512 values of unit length', async () => {
    const { faces } = await embedFaces(await createSubjectPhoto(), 1);

    expect(faces[0].embedding).toHaveLength(512);
    expect(Math.hypot(...faces[0].embedding)).toBeCloseTo(1, 5);
  });

  it('matches two photos of one subject', async () => {
    expect(await getDistanceFromSubject(await createSecondSubjectPhoto())).toBeLessThan(
      MAX_MATCH_DISTANCE,
    );
  });

  it.each([0, 1, 2])('separates the subject from stranger %d', async strangerIndex => {
    expect(await getDistanceFromSubject(await createStrangerPhoto(strangerIndex))).toBeGreaterThan(
      MAX_SAME_PERSON_DISTANCE,
    );
  });

  it('returns ten faces, largest first', async () => {
    const { faces } = await embedFaces(await createTenFacePhoto(), 10);

    const areas = faces.map(({ box }) => box.w * box.h);
    expect(areas).toHaveLength(10);
    expect(areas).toEqual(areas.toSorted((first, second) => second - first));
  });

  it('counts the faces beyond maxFaceCount as skipped', async () => {
    const { faces, skippedFaceCount } = await embedFaces(await createTenFacePhoto(), 3);

    expect([faces.length, skippedFaceCount]).toEqual([3, 7]);
  });

  it('skips a small face beside a usable one', async () => {
    const { faces, skippedFaceCount } = await embedFaces(
      await createPhotoWithSmallSecondFace(),
      10,
    );

    expect([faces.length, skippedFaceCount]).toEqual([1, 1]);
  });

  it.each([
    ['NO_FACE', createNoFacePhoto],
    ['FACE_TOO_SMALL', createSmallFacePhoto],
  ])('throws %s', async (errorCode, createPhoto) => {
    await expect(embedFaces(await createPhoto(), 10)).rejects.toMatchObject({ errorCode });
  });

  it('throws FACE_TOO_SMALL for a 30 px face in a 1280 px image', async () => {
    const photo = await sharp(await createSmallFacePhoto())
      .resize(320)
      .extend({ right: 960, bottom: 640, background: 'white' })
      .toBuffer();

    await expect(embedFaces(photo, 10)).rejects.toMatchObject({ errorCode: 'FACE_TOO_SMALL' });
  });

  it.each([
    [1, 1],
    [1280, 1],
    [2, 4000],
  ])('throws NO_FACE for an image of %d × %d px', async (width, height) => {
    const photo = await sharp({ create: { width, height, channels: 3, background: 'gray' } })
      .png()
      .toBuffer();

    await expect(embedFaces(photo, 10)).rejects.toMatchObject({ errorCode: 'NO_FACE' });
  });
});

describe('extractEnrollmentFace', () => {
  it.each([
    ['no face', createNoFacePhoto, 'NO_FACE'],
    ['two faces', createGroupPhoto, 'MULTIPLE_FACES'],
    ['a small second face', createPhotoWithSmallSecondFace, 'MULTIPLE_FACES'],
  ])('refuses a photo with %s', async (_, createPhoto, errorCode) => {
    await expect(extractEnrollmentFace(await createPhoto())).rejects.toMatchObject({
      errorCode,
      message: 'Exactly one face required',
    });
  });

  it('refuses a face that is too small', async () => {
    await expect(extractEnrollmentFace(await createSmallFacePhoto())).rejects.toMatchObject({
      errorCode: 'FACE_TOO_SMALL',
      message: 'Face too small',
    });
  });
});

describe('inspectFaces', () => {
  it('returns an empty list for a photo with no face', async () => {
    expect(await inspectFaces(await createNoFacePhoto())).toEqual({
      imageSize: { width: 600, height: 800 },
      faces: [],
    });
  });

  it('flags only the faces that are too small', async () => {
    const { faces } = await inspectFaces(await createPhotoWithSmallSecondFace());

    expect(faces.map(({ isTooSmall }) => isTooSmall)).toEqual([false, true]);
  });
});
