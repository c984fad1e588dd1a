import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { InferenceSession } from 'onnxruntime-node';
import { MODEL_DIRECTORY } from './modelFiles.js';

// ONNX Runtime reads this variable when it loads, so a static import would come too early.
process.env.ORT_DISABLE_TELEMETRY = '1';
export const onnxRuntime = await import('onnxruntime-node');

/** The worker pool supplies the parallelism, so each session uses one thread. */
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
};

export interface Tensor {
  data: Float32Array;
  /** For an image, [1, channels, height, width]. */
  shape: number[];
}

/** Each output tensor's values, by name. */
export type ModelOutputs = Record<string, Float32Array>;

const WARM_UP_IMAGE_SIZE = 256;

const sessions = new Map<string, Promise<InferenceSession>>();

/** Runs models/`modelName`.onnx, loading it on first use. */
export async function runModel(modelName: string, ...inputs: Tensor[]): Promise<ModelOutputs> {
  const session = await getSession(modelName);
  const outputs = await session.run(
    Object.fromEntries(
      inputs.map(({ data, shape }, index) => [
        session.inputNames[index],
        new onnxRuntime.Tensor(data, shape),
      ]),
    ),
  );
  return Object.fromEntries(
    Object.entries(outputs).map(([name, tensor]) => [name, tensor.data as Float32Array]),
  );
}

/** Loads every model and runs it once, so that the first request is as fast as later ones. */
export async function loadModels(): Promise<void> {
  for (const fileName of await readdir(MODEL_DIRECTORY)) {
    const { name, ext } = path.parse(fileName);
    if (ext !== '.onnx') continue;
    const { inputMetadata } = await getSession(name);
    await runModel(name, ...inputMetadata.map(createWarmUpInput));
  }
}

function getSession(modelName: string): Promise<InferenceSession> {
  let session = sessions.get(modelName);
  if (!session) {
    const modelPath = path.join(MODEL_DIRECTORY, `${modelName}.onnx`);
    session = onnxRuntime.InferenceSession.create(modelPath, SESSION_OPTIONS);
    sessions.set(modelName, session);
  }
  return session;
}

function createWarmUpInput(input: InferenceSession.ValueMetadata): Tensor {
  if (!input.isTensor) throw new Error(`Model input ${input.name} is not a tensor`);
  const shape = input.shape.map((size, axis) => {
    if (typeof size === 'number') return size;
    return axis === 0 ? 1 : WARM_UP_IMAGE_SIZE;
  });
  return { data: new Float32Array(shape.reduce((product, size) => product * size)), shape };
}
