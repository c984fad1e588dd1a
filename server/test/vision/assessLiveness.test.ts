import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { assessLiveness } from '../../src/vision/liveness/assessLiveness.js';
import { classifyPose, measureChallengeFrame } from '../../src/vision/liveness/challenge.js';
import { calculateDistance, MAX_MATCH_DISTANCE } from '../../src/vision/matching.js';
import { embedFaces } from '../../src/vision/pipelines.js';
import type { Side } from '../../src/vision/types.js';
import { createChallengeFrames, createHeadFrame } from '../fixtures/headTurn.js';
import {
  createGroupPhoto,
  createNoFacePhoto,
  createSecondSubjectPhoto,
  createSmallFacePhoto,
  createStrangerPhoto,
} from '../fixtures/photos.js';
import { createPrintFrame } from '../fixtures/print.js';

const DIRECTIONS: Side[] = ['left', 'right', 'left'];
const frontalFrame = await createHeadFrame('center');
const turnFrames = await createChallengeFrames(DIRECTIONS);

async function assessFace(image: Buffer, frames?: Buffer[], directions = DIRECTIONS) {
  const { faces } = await assessLiveness(image, frames && { directions, frames });
  return faces[0];
}

describe('a still image', () => {
  it('has no challenge result', async () => {
    expect((await assessFace(frontalFrame)).challengePassed).toBeNull();
  });

  it('is a spoof when it shows a hand-held print', async () => {
    const { verdict, score } = await assessFace(await createPrintFrame());

    expect(verdict).toBe('spoof');
    expect(score).toBeLessThan(70);
  });

  it.each(['texture', 'color', 'frequency', 'model'] as const)(
    'gets a %s sub-score that depends on the image',
    async cue => {
      const images = [frontalFrame, await createPrintFrame(), await createStrangerPhoto()];

      const faces = await Promise.all(images.map(image => assessFace(image)));

      expect(new Set(faces.map(({ subScores }) => subScores[cue])).size).toBeGreaterThan(1);
    },
  );

  it('gets no higher colour sub-score for being monochrome', async () => {
    const print = await createPrintFrame();

    const colored = await assessFace(print);
    const monochrome = await assessFace(await sharp(print).grayscale().png().toBuffer());

    expect(monochrome.subScores.color).toBeLessThanOrEqual(colored.subScores.color);
  });

  it('is scored on its largest face, and the others are counted', async () => {
    const photo = await createGroupPhoto();

    const { faces, skippedFaceCount } = await assessLiveness(photo);

    const [largestFace] = (await embedFaces(photo, 2)).faces;
    expect(faces.map(({ box }) => box)).toEqual([largestFace.box]);
    expect(skippedFaceCount).toBe(1);
  });

  it('gives an embedding that matches another photo of the subject', async () => {
    const [enrolledFace] = (await embedFaces(await createSecondSubjectPhoto(), 1)).faces;

    const { embedding } = await assessFace(frontalFrame);

    expect(calculateDistance(embedding, enrolledFace.embedding)).toBeLessThan(MAX_MATCH_DISTANCE);
  });

  it.each([
    ['NO_FACE', createNoFacePhoto],
    ['FACE_TOO_SMALL', createSmallFacePhoto],
  ])('is refused with %s instead of being called a spoof', async (errorCode, createPhoto) => {
    await expect(assessLiveness(await createPhoto())).rejects.toMatchObject({ errorCode });
  });
});

describe('a head-turn challenge', () => {
  it('ends as live when the subject turns as asked', async () => {
    const face = await assessFace(frontalFrame, turnFrames);

    expect(face).toMatchObject({ challengePassed: true, verdict: 'live' });
  });

  it('passes when the frontal frame has a higher resolution than the others', async () => {
    const photo = await sharp(frontalFrame).resize(1280).jpeg().toBuffer();

    expect((await assessFace(photo, turnFrames)).challengePassed).toBe(true);
  });

  it('ends as a spoof when a print is tilted as asked', async () => {
    const frames = await Promise.all([45, 0, -45, 0, 45].map(degrees => createPrintFrame(degrees)));

    const face = await assessFace(await createPrintFrame(), frames);

    expect(face).toMatchObject({
      challengePassed: false,
      verdict: 'spoof',
      subScores: { model: 0 },
    });
  });

  it('fails when the subject turns the opposite way', async () => {
    const face = await assessFace(frontalFrame, turnFrames, ['right', 'left', 'right']);

    expect(face.challengePassed).toBe(false);
  });

  it('fails when it has no frames', async () => {
    expect((await assessFace(frontalFrame, [])).challengePassed).toBe(false);
  });

  it('fails when a frame has no face', async () => {
    const frames = turnFrames.with(1, await createNoFacePhoto());

    expect((await assessFace(frontalFrame, frames)).challengePassed).toBe(false);
  });

  it('fails when a frame shows another person in the expected pose', async () => {
    const strangerPhoto = await createStrangerPhoto(1);
    const [stranger, subject] = await Promise.all(
      [strangerPhoto, frontalFrame].map(measureChallengeFrame),
    );
    expect(classifyPose(stranger, subject)).toBe('right');

    const face = await assessFace(frontalFrame, turnFrames.with(2, strangerPhoto));

    expect(face.challengePassed).toBe(false);
  });

  it('is refused when a frame is not an image', async () => {
    const frames = turnFrames.with(4, Buffer.from('not an image'));

    await expect(assessFace(frontalFrame, frames)).rejects.toMatchObject({
      errorCode: 'INVALID_IMAGE',
    });
  });
});
