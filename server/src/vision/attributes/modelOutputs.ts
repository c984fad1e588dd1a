import type { RgbImage } from '../decoding.js';
import { createSquareCrop, mirrorCrop, type Crop } from '../geometry.js';
import type { Mesh } from '../mesh.js';
import { runModel } from '../models.js';
import { sampleTensor, type TensorFormat } from '../sampling.js';

const FACERES_FORMAT: TensorFormat = {
  width: 224,
  height: 224,
  channelOrder: 'bgr',
  mean: [103.939, 116.779, 123.68],
  scale: 1,
  antialias: true,
};
const FACE_API_FORMAT: TensorFormat = {
  width: 112,
  height: 112,
  channelOrder: 'rgb',
  mean: [122.782, 117.001, 104.298],
  scale: 1 / 255,
  antialias: true,
};
const EMOTION_FORMAT: TensorFormat = {
  width: 64,
  height: 64,
  channelOrder: 'gray',
  mean: 127.5,
  scale: 1 / 127.5,
  antialias: true,
};

export type ModelOutputs = Awaited<ReturnType<typeof runAttributeModels>>;

/** Runs the two age and gender networks and the two expression networks on one face. */
export async function runAttributeModels(image: RgbImage, { square }: Mesh) {
  async function runWithMirror(modelName: string, crop: Crop, format: TensorFormat) {
    const outputs = await runModel(modelName, sampleTensor(image, crop, format));
    const mirrored = await runModel(modelName, sampleTensor(image, mirrorCrop(crop), format));
    return Object.fromEntries(
      Object.entries(outputs).map(([name, values]) => [
        name,
        values.map((value, index) => (value + mirrored[name][index]) / 2),
      ]),
    );
  }

  const headCrop = createSquareCrop(square, 1.5, -0.1);
  const faceCrop = createSquareCrop(square);
  const lowerFaceCrop = createSquareCrop(square, 1, 0.05);
  return {
    faceres: await runModel('faceres', sampleTensor(image, headCrop, FACERES_FORMAT)),
    ageGender: await runWithMirror('age_gender', faceCrop, FACE_API_FORMAT),
    faceExpression: await runWithMirror('face_expression', lowerFaceCrop, FACE_API_FORMAT),
    emotion: await runWithMirror('emotion', faceCrop, EMOTION_FORMAT),
  };
}
