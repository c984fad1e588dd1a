const NEIGHBOR_COUNT = 8;
const NON_UNIFORM_BIN = NEIGHBOR_COUNT + 1;
/** Neighbours often have equal chroma, and the rounding of 32-bit floats must not set their bits. */
const MIN_LEVEL_DIFFERENCE = 1e-3;

/** A pattern with at most two transitions around its ring is binned by its number of set bits. */
const PATTERN_BINS = Uint8Array.from({ length: 2 ** NEIGHBOR_COUNT }, (_, pattern) => {
  const rotatedPattern = (pattern >> 1) | ((pattern & 1) << (NEIGHBOR_COUNT - 1));
  return countSetBits(pattern ^ rotatedPattern) <= 2 ? countSetBits(pattern) : NON_UNIFORM_BIN;
});

/**
 * Returns the histogram of rotation-invariant uniform local binary patterns of a square plane, as
 * square roots of frequencies. Recapture replaces fine texture with smooth edges.
 */
export function extractTextureFeatures(plane: Float32Array): number[] {
  const size = Math.sqrt(plane.length);
  const neighborOffsets = [-size - 1, -size, -size + 1, 1, size + 1, size, size - 1, -1];
  const counts = new Array<number>(NON_UNIFORM_BIN + 1).fill(0);
  for (let row = 1; row < size - 1; row++) {
    for (let column = 1; column < size - 1; column++) {
      const index = row * size + column;
      const threshold = plane[index] + MIN_LEVEL_DIFFERENCE;
      let pattern = 0;
      for (const offset of neighborOffsets) {
        pattern = (pattern << 1) | Number(plane[index + offset] > threshold);
      }
      counts[PATTERN_BINS[pattern]]++;
    }
  }
  return counts.map(count => Math.sqrt(count) / (size - 2));
}

function countSetBits(value: number): number {
  return value.toString(2).replaceAll('0', '').length;
}
