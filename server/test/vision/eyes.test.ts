import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { measureWink } from '../../src/vision/eyes/measureWink.js';
import { MAX_CLOSED_EAR, MIN_OPEN_EAR } from '../../src/vision/eyes/thresholds.js';
import { trackFace } from '../../src/vision/eyes/trackFace.js';
import { MIN_FACE_SIZE } from '../../src/vision/selection.js';
import {
  createGroupPhoto,
  createNoFacePhoto,
  createSecondSubjectPhoto,
  createSmallFacePhoto,
  createTenFacePhoto,
} from '../fixtures/photos.js';
import { createEyeFrame } from '../fixtures/wink.js';

describe('trackFace', () => {
  it('measures two open eyes over the open threshold', async () => {
    const { face } = await trackFace(await createEyeFrame([]));

    expect(face?.earLeft).toBeGreaterThan(MIN_OPEN_EAR);
    expect(face?.earRight).toBeGreaterThan(MIN_OPEN_EAR);
  });

  it('measures two closed eyes under the closed threshold', async () => {
    const { face } = await trackFace(await createEyeFrame(['left', 'right']));

    expect(face?.earLeft).toBeLessThan(MAX_CLOSED_EAR);
    expect(face?.earRight).toBeLessThan(MAX_CLOSED_EAR);
  });

  it('returns a null face and the image size for a frame with no face', async () => {
    expect(await trackFace(await createNoFacePhoto())).toEqual({
      imageSize: { width: 600, height: 800 },
      face: null,
    });
  });

  it('tracks a face that is too small for a check', async () => {
    const { face } = await trackFace(await createSmallFacePhoto());

    expect(face?.box.h).toBeLessThan(MIN_FACE_SIZE);
  });

  it('tracks the larger of two faces', async () => {
    const { face, imageSize } = await trackFace(await createGroupPhoto());

    expect(face?.box.x).toBeGreaterThan(imageSize.width / 2);
  });

  it('reports a negative nose offset for a subject who has turned to their right', async () => {
    const { face } = await trackFace(await createSecondSubjectPhoto());

    expect(face?.noseOffsetRatio).toBeLessThan(-0.08);
  });

  it('reports half the luminance for a frame with half the exposure', async () => {
    const frame = await createEyeFrame([]);

    const { face } = await trackFace(frame);
    const { face: darkFace } = await trackFace(await sharp(frame).linear(0.5).toBuffer());

    expect(Number(darkFace?.meanLuminance) / Number(face?.meanLuminance)).toBeCloseTo(0.5, 1);
  });

  it('refuses bytes that are not an image', async () => {
    await expect(trackFace(Buffer.from('text'))).rejects.toMatchObject({
      errorCode: 'INVALID_IMAGE',
    });
  });
});

describe('measureWink', () => {
  it.each(['left', 'right'] as const)("confirms a wink of the subject's %s eye", async eye => {
    const { faces } = await measureWink(await createEyeFrame([eye]));

    expect(faces).toMatchObject([{ eye, confirmed: true }]);
    expect(faces[0].confidence).toBeGreaterThan(90);
  });

  it.each([-30, 30])('confirms a wink with the head tilted by %i°', async degrees => {
    const frame = await sharp(await createEyeFrame(['left']))
      .rotate(degrees)
      .toBuffer();

    expect((await measureWink(frame)).faces).toMatchObject([{ eye: 'left', confirmed: true }]);
  });

  it('does not confirm a blink', async () => {
    const { faces } = await measureWink(await createEyeFrame(['left', 'right']));

    expect(faces[0].confirmed).toBe(false);
  });

  it.each([
    { name: 'one face', createFrame: () => createEyeFrame(['left']) },
    { name: 'ten faces of similar size', createFrame: createTenFacePhoto },
  ])('returns the ratios that trackFace returns for $name', async ({ createFrame }) => {
    const frame = await createFrame();

    const [{ box, earLeft, earRight }] = (await measureWink(frame)).faces;

    expect((await trackFace(frame)).face).toMatchObject({ box, earLeft, earRight });
  });

  it('counts a second face as skipped', async () => {
    const { faces, skippedFaceCount } = await measureWink(await createGroupPhoto());

    expect(faces).toHaveLength(1);
    expect(skippedFaceCount).toBe(1);
  });

  it.each([
    { errorCode: 'NO_FACE', createFrame: createNoFacePhoto },
    { errorCode: 'FACE_TOO_SMALL', createFrame: createSmallFacePhoto },
  ])('refuses a frame with $errorCode', async ({ errorCode, createFrame }) => {
    await expect(measureWink(await createFrame())).rejects.toMatchObject({ errorCode });
  });
});
