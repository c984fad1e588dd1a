import type { RgbImage } from './decoding.js';
import { calculateAngle, calculateOverlap, createBoxCrop, type RotatedSquare } from './geometry.js';
import { runModel } from './models.js';
import { sampleTensor } from './sampling.js';
import type { Box } from './types.js';

/** A region that the detector scores as a possible face. The mesh model confirms or rejects it. */
export interface Candidate {
  square: RotatedSquare;
  box: Box;
  score: number;
}

const MIN_SCORE = 0.2;
const MAX_OVERLAP = 0.5;
const FINE_LAYER = { stride: 16, anchorsPerCell: 2 };
const COARSE_LAYER = { stride: 32, anchorsPerCell: 6 };
/** Centre, width and height, then six key points that start with the right and left eyes. */
const OFFSETS_PER_ANCHOR = 16;

/** Runs BlazeFace with the image's longer side scaled to `inputSize`. Returns the best first. */
export async function findCandidates(image: RgbImage, inputSize: number): Promise<Candidate[]> {
  const scale = Math.max(image.width, image.height) / inputSize;
  const [width, height] = [image.width, image.height].map(
    side => Math.ceil(side / scale / COARSE_LAYER.stride) * COARSE_LAYER.stride,
  );
  const crop = createBoxCrop({ x: 0, y: 0, w: width * scale, h: height * scale });
  const outputs = await runModel(
    'blazeface',
    sampleTensor(image, crop, {
      width,
      height,
      channelOrder: 'rgb',
      mean: 127.5,
      scale: 1 / 127.5,
    }),
  );

  function decodeLayer(layer: typeof FINE_LAYER, logits: Float32Array, offsets: Float32Array) {
    const columnCount = width / layer.stride;
    const candidates: Candidate[] = [];
    logits.forEach((logit, anchorIndex) => {
      const score = 1 / (1 + Math.exp(-logit));
      if (score < MIN_SCORE) return;
      const cellIndex = Math.floor(anchorIndex / layer.anchorsPerCell);
      const [x, y, w, h, rightEyeX, rightEyeY, leftEyeX, leftEyeY] = offsets.subarray(
        anchorIndex * OFFSETS_PER_ANCHOR,
      );
      const center = {
        x: (((cellIndex % columnCount) + 0.5) * layer.stride + x) * scale,
        y: ((Math.floor(cellIndex / columnCount) + 0.5) * layer.stride + y) * scale,
      };
      const size = Math.max(w, h) * scale;
      const angle = calculateAngle({ x: rightEyeX, y: rightEyeY }, { x: leftEyeX, y: leftEyeY });
      const box = { x: center.x - size / 2, y: center.y - size / 2, w: size, h: size };
      candidates.push({ square: { center, size, angle }, box, score });
    });
    return candidates;
  }

  const candidates = [
    ...decodeLayer(FINE_LAYER, outputs.fineLogits, outputs.fineOffsets),
    ...decodeLayer(COARSE_LAYER, outputs.coarseLogits, outputs.coarseOffsets),
  ];
  return suppressOverlaps(candidates.sort((first, second) => second.score - first.score));
}

/** Non-maximum suppression: drops each item whose box overlaps that of an earlier kept item. */
export function suppressOverlaps<Item extends { box: Box }>(items: Item[]): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    if (kept.every(({ box }) => calculateOverlap(box, item.box) <= MAX_OVERLAP)) kept.push(item);
  }
  return kept;
}
