import { describe, expect, it } from 'vitest';
import { FACE_API_FORMAT } from '../../src/vision/attributes/faceApiFormat.js';
import { decodeImage } from '../../src/vision/decoding.js';
import { createBoxCrop, mirrorCrop } from '../../src/vision/geometry.js';
import { runModelOnCrop, runModelWithMirror } from '../../src/vision/inference.js';
import { createStrangerPhoto } from '../fixtures/photos.js';

const image = await decodeImage(await createStrangerPhoto());
const crop = createBoxCrop({ x: 50, y: 200, w: 400, h: 400 });
const crops = [crop, mirrorCrop(crop)];

const estimateAge = async (runInference, crop) =>
  (await runInference('age_gender', image, crop, FACE_API_FORMAT)).age[0];

const serialAges = [];
for (const crop of crops) serialAges.push(await estimateAge(runModelOnCrop, crop));

describe('inference on a crop', () => {
  it('gives simultaneous runs separate input buffers', async () => {
    const ages = await Promise.all(crops.map(crop => estimateAge(runModelOnCrop, crop)));
    expect(ages).toEqual(serialAges);
  });

  it('averages a crop with its mirror image', async () => {
    const [age, mirroredAge] = serialAges;
    expect(age).not.toBeCloseTo(mirroredAge);
    expect(await estimateAge(runModelWithMirror, crop)).toBeCloseTo((age + mirroredAge) / 2, 3);
  });
});
