import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { embedFaces } from '../../src/vision/pipelines.js';
import { createSecondSubjectPhoto } from '../fixtures/photos.js';

const PRIVATE_TEXT = 'private-location-data';
const photo = await createSecondSubjectPhoto();

async function getStoredJpeg(upload: Buffer) {
  return Buffer.from((await embedFaces(upload, 1)).image.jpeg);
}

describe('the stored image', () => {
  it('has no EXIF or XMP', async () => {
    const upload = await sharp(photo)
      .withExif({ IFD0: { ImageDescription: PRIVATE_TEXT } })
      .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PRIVATE_TEXT}</x:xmpmeta>`)
      .toBuffer();
    expect(upload.includes(PRIVATE_TEXT)).toBe(true);

    const { exif, xmp } = await sharp(await getStoredJpeg(upload)).metadata();

    expect({ exif, xmp }).toEqual({});
  });

  it('has no colour profile', async () => {
    const upload = await sharp(photo).withIccProfile('p3').toBuffer();

    expect((await sharp(await getStoredJpeg(upload)).metadata()).hasProfile).toBe(false);
  });

  it.each([false, true])('keeps the pixels of a JPEG with progressive: %s', async progressive => {
    const upload = await sharp(photo).jpeg({ progressive }).toBuffer();

    const storedPixels = await sharp(await getStoredJpeg(upload))
      .raw()
      .toBuffer();

    expect(storedPixels.equals(await sharp(upload).raw().toBuffer())).toBe(true);
  });

  it('has no bytes from between the segments', async () => {
    const offset = photo.indexOf(Buffer.from([0xff, 0xc0]));
    const upload = Buffer.concat([
      photo.subarray(0, offset),
      Buffer.from(PRIVATE_TEXT),
      photo.subarray(offset),
    ]);

    expect((await getStoredJpeg(upload)).includes(PRIVATE_TEXT)).toBe(false);
  });

  it('has no comment segment', async () => {
    const commentHeader = Buffer.from([0xff, 0xfe, 0, PRIVATE_TEXT.length + 2]);
    const upload = Buffer.concat([
      photo.subarray(0, 2),
      commentHeader,
      Buffer.from(PRIVATE_TEXT),
      photo.subarray(2),
    ]);

    expect((await getStoredJpeg(upload)).includes(PRIVATE_TEXT)).toBe(false);
  });

  it('has no trailing data', async () => {
    const upload = Buffer.concat([photo, Buffer.from(PRIVATE_TEXT), photo]);

    expect((await getStoredJpeg(upload)).includes(PRIVATE_TEXT)).toBe(false);
  });

  it('is upright without an orientation tag', async () => {
    const upload = await sharp(await sharp(photo).rotate(270).toBuffer())
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const { width, height, orientation } = await sharp(await getStoredJpeg(upload)).metadata();

    expect({ width, height, orientation }).toEqual({ width: 600, height: 800 });
  });

  it.each(['png', 'jpeg'] as const)('is a JPEG of 1280 px for a larger %s', async format => {
    const upload = await sharp(photo).resize(1200).toFormat(format).toBuffer();

    expect(await sharp(await getStoredJpeg(upload)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 960,
      height: 1280,
    });
  });
});
