import ImageResizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from '../../src/platform/native/imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    uri: 'file:///caches/resized.JPEG',
    width: 960,
    height: 1280,
    size: 200_000,
  })),
}));

const SOURCE_URI = 'file:///temporary/photo.heic';
const OPTIONS = { maxSide: 1280, quality: 90 };

test('requests a JPEG without metadata that is never enlarged', async () => {
  await imageResizer.resizeImage(SOURCE_URI, OPTIONS);
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    SOURCE_URI,
    1280,
    1280,
    'JPEG',
    90,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test("resolves to the new file's URI and size", async () => {
  expect(await imageResizer.resizeImage(SOURCE_URI, OPTIONS)).toEqual({
    uri: 'file:///caches/resized.JPEG',
    width: 960,
    height: 1280,
  });
});
