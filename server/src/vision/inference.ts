import type { RgbImage } from './decoding.js';
import type { Crop } from './geometry.js';
import { runModel } from './models.js';
import { sampleTensor, type TensorFormat } from './sampling.js';

/**
 * Input buffers that no model run is using, by length. A new buffer for each run costs a third as
 * much as sampling it, and the garbage raises a worker's memory.
 */
const idleBuffers = new Map<number, Float32Array>();

/** Runs the model on `crop` of `image`, and returns its outputs by name. */
export async function runModelOnCrop(
  modelName: string,
  image: RgbImage,
  crop: Crop,
  format: TensorFormat,
): Promise<Record<string, Float32Array>> {
  const length = 3 * format.width * format.height;
  const buffer = idleBuffers.get(length) ?? new Float32Array(length);
  idleBuffers.delete(length);
  const outputs = await runModel(modelName, sampleTensor(image, crop, format, buffer));
  idleBuffers.set(length, buffer);
  return outputs;
}
