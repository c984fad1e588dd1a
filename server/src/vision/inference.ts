import type { RgbImage } from './decoding.js';
import type { Crop } from './geometry.js';
import { runModel, type ModelOutputs, type Tensor } from './models.js';
import { sampleTensor, type TensorFormat } from './sampling.js';

/**
 * Input buffers that no model run is using, by length. A new buffer for each run costs a third as
 * much as sampling it, and the garbage raises a worker's memory.
 */
const idleBuffers = new Map<number, Float32Array>();

export function runModelOnCrop(
  modelName: string,
  image: RgbImage,
  crop: Crop,
  format: TensorFormat,
): Promise<ModelOutputs> {
  return runWithInput(image, crop, format, input => runModel(modelName, input));
}

/** Returns the mean of each output of the model for `crop` and for its mirror image. */
export function runModelWithMirror(
  modelName: string,
  image: RgbImage,
  crop: Crop,
  format: TensorFormat,
): Promise<ModelOutputs> {
  return runWithInput(image, crop, format, async input => {
    const outputs = await runModel(modelName, input);
    for (let rowStart = 0; rowStart < input.data.length; rowStart += format.width) {
      input.data.subarray(rowStart, rowStart + format.width).reverse();
    }
    const mirroredOutputs = await runModel(modelName, input);
    return Object.fromEntries(
      Object.entries(outputs).map(([name, values]) => [
        name,
        values.map((value, index) => (value + mirroredOutputs[name][index]) / 2),
      ]),
    );
  });
}

/** Samples `crop` into an idle buffer, which `runInference` has to itself until it resolves. */
async function runWithInput(
  image: RgbImage,
  crop: Crop,
  format: TensorFormat,
  runInference: (input: Tensor) => Promise<ModelOutputs>,
): Promise<ModelOutputs> {
  const length = 3 * format.width * format.height;
  const buffer = idleBuffers.get(length) ?? new Float32Array(length);
  idleBuffers.delete(length);
  const outputs = await runInference(sampleTensor(image, crop, format, buffer));
  idleBuffers.set(length, buffer);
  return outputs;
}
