import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface Weight {
  values: Float32Array;
  shape: number[];
}

interface WeightEntry {
  name: string;
  shape: number[];
  dtype: 'float32' | 'int32';
  quantization?: { dtype: 'float16' | 'uint8'; min?: number; scale?: number };
}

export type WeightsManifest = { paths: string[]; weights: WeightEntry[] }[];

const ENCODINGS = {
  float32: { byteCount: 4, read: (bytes: Buffer, offset: number) => bytes.readFloatLE(offset) },
  int32: { byteCount: 4, read: (bytes: Buffer, offset: number) => bytes.readInt32LE(offset) },
  float16: { byteCount: 2, read: readFloat16 },
  uint8: { byteCount: 1, read: (bytes: Buffer, offset: number) => bytes.readUInt8(offset) },
};

/** Reads and dequantises the TensorFlow.js weight files in `directory`. Returns a lookup by name. */
export function readWeights(directory: string, manifest: WeightsManifest) {
  const weights = new Map<string, Weight>();
  for (const group of manifest) {
    const bytes = Buffer.concat(group.paths.map(file => readFileSync(path.join(directory, file))));
    let offset = 0;
    for (const { name, shape, dtype, quantization } of group.weights) {
      const { byteCount, read } = ENCODINGS[quantization?.dtype ?? dtype];
      const { min = 0, scale = 1 } = quantization ?? {};
      const values = new Float32Array(shape.reduce((product, size) => product * size, 1));
      for (let index = 0; index < values.length; index++, offset += byteCount) {
        values[index] = read(bytes, offset) * scale + min;
      }
      weights.set(name, { values, shape });
    }
  }

  return function getWeight(name: string): Weight {
    const weight = weights.get(name);
    if (!weight) throw new Error(`The manifest in ${directory} has no weight named ${name}`);
    return weight;
  };
}

function readFloat16(bytes: Buffer, offset: number): number {
  const bits = bytes.readUInt16LE(offset);
  const sign = bits & 0x8000 ? -1 : 1;
  const exponent = (bits >> 10) & 0x1f;
  const fraction = (bits & 0x3ff) / 1024;
  return sign * (exponent === 0 ? 2 ** -14 * fraction : 2 ** (exponent - 15) * (1 + fraction));
}
