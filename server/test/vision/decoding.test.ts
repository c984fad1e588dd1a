import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { decodeImage } from '../../src/vision/decoding.js';
import { createSubjectPhoto } from '../fixtures/photos.js';

const jpeg = await createSubjectPhoto();
const png = await sharp(jpeg).png().toBuffer();
const webp = await sharp(jpeg).webp().toBuffer();

function createBlankImage(width: number, height: number, background = 'gray') {
  return sharp({ create: { width, height, channels: 4, background } });
}

describe('decodeImage', () => {
  it.each([
    ['an empty file', Buffer.alloc(0), 'empty'],
    ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2), 'truncated'],
    ['a JPEG header alone', jpeg.subarray(0, 20), 'truncated'],
    ['a truncated PNG', png.subarray(0, png.length / 2), 'truncated'],
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'HEIC'],
    ['WebP', webp, 'not a JPEG or PNG'],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'not a JPEG or PNG'],
  ])('refuses %s and names the cause', async (_, bytes, expectedCause) => {
    await expect(decodeImage(bytes)).rejects.toMatchObject({
      errorCode: 'INVALID_IMAGE',
      message: expect.stringContaining(expectedCause),
    });
  });

  it('refuses over 50 megapixels from the header, without decoding the pixels', async () => {
    const oversized = Buffer.from(jpeg);
    const frameHeaderOffset = oversized.indexOf(Buffer.from([0xff, 0xc0]));
    oversized.writeUInt16BE(7100, frameHeaderOffset + 5);
    oversized.writeUInt16BE(7100, frameHeaderOffset + 7);

    await expect(decodeImage(oversized)).rejects.toMatchObject({
      errorCode: 'IMAGE_TOO_LARGE',
      message: expect.stringContaining('50 megapixels'),
    });
  });

  it('reduces the longer side to 1280 px', async () => {
    const bytes = await createBlankImage(1000, 2000).jpeg().toBuffer();

    expect(await decodeImage(bytes)).toMatchObject({ width: 640, height: 1280 });
  });

  it('makes transparent pixels white', async () => {
    const { pixels } = await decodeImage(
      await createBlankImage(1, 1, 'transparent').png().toBuffer(),
    );

    expect([...pixels]).toEqual([255, 255, 255]);
  });
});
