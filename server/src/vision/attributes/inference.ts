import type { RgbImage } from '../decoding.js';
import { mirrorCrop, type Crop } from '../geometry.js';
import { runModelOnCrop } from '../inference.js';
import type { TensorFormat } from '../sampling.js';

/** Input of the age_gender and face_expression models. */
export const FACE_API_FORMAT: TensorFormat = {
  width: 112,
  height: 112,
  channelOrder: 'rgb',
  mean: [122.782, 117.001, 104.298],
  scale: 1 / 255,
  antialias: true,
};

/** Returns the mean of each output of the model for `crop` and for its mirror image. */
export async function runModelWithMirror(
  modelName: string,
  image: RgbImage,
  crop: Crop,
  format: TensorFormat,
): Promise<Record<string, Float32Array>> {
  const outputs = await runModelOnCrop(modelName, image, crop, format);
  const mirroredOutputs = await runModelOnCrop(modelName, image, mirrorCrop(crop), format);
  return Object.fromEntries(
    Object.entries(outputs).map(([name, values]) => [
      name,
      values.map((value, index) => (value + mirroredOutputs[name][index]) / 2),
    ]),
  );
}
