import type { RgbImage } from './decoding.js';
import { calculateOverlap, mapCropToImage, rotatePoint, type RotatedSquare } from './geometry.js';
import { runModelOnCrop } from './inference.js';
import type { Box } from './types.js';

/** A region that the detector scores as a possible face. The mesh model confirms or rejects it. */
export interface Candidate {
  square: RotatedSquare;
  box: Box;
  score: number;
}

/** How the image is presented to the detector. Lengths are pixels of the detector's input. */
export interface DetectorView {
  /** The length of the image's longer side. */
  imageSize: number;
  /** The roll, a multiple of π / 2, of a face that is upright in this view. */
  angle: number;
  margin: number;
}

const MIN_SCORE = 0.2;
const MAX_OVERLAP = 0.5;
const FINE_LAYER = { stride: 16, anchorsPerCell: 2 };
const COARSE_LAYER = { stride: 32, anchorsPerCell: 6 };
/** Centre, width and height, then six key points that start with the right and left eyes. */
const OFFSETS_PER_ANCHOR = 16;

/** Runs BlazeFace on `view` of the image. Returns the highest score first, in image coordinates. */
export async function findCandidates(image: RgbImage, view: DetectorView): Promise<Candidate[]> {
  const { crop, width, height, scale } = createViewCrop(image, view);
  const outputs = await runModelOnCrop('blazeface', image, crop, {
    width,
    height,
    channelOrder: 'rgb',
    mean: 127.5,
    scale: 1 / 127.5,
  });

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
      const center = mapCropToImage(crop, {
        x: (((cellIndex % columnCount) + 0.5) * layer.stride + x) / width,
        y: ((Math.floor(cellIndex / columnCount) + 0.5) * layer.stride + y) / height,
      });
      const size = Math.max(w, h) * scale;
      const angle = view.angle + Math.atan2(leftEyeY - rightEyeY, leftEyeX - rightEyeX);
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

/** Centres the image in an input whose sides are multiples of the detector's stride. */
function createViewCrop(image: RgbImage, { imageSize, angle, margin }: DetectorView) {
  const scale = Math.max(image.width, image.height) / imageSize;
  const extent = rotatePoint({ x: image.width / scale, y: image.height / scale }, angle);
  const { stride } = COARSE_LAYER;
  const [width, height] = [extent.x, extent.y].map(
    side => Math.ceil((Math.max(1, Math.round(Math.abs(side))) + 2 * margin) / stride) * stride,
  );
  const xAxis = rotatePoint({ x: width * scale, y: 0 }, angle);
  const yAxis = rotatePoint({ x: 0, y: height * scale }, angle);
  const origin = {
    x: (image.width - xAxis.x - yAxis.x) / 2,
    y: (image.height - xAxis.y - yAxis.y) / 2,
  };
  return { crop: { origin, xAxis, yAxis }, width, height, scale };
}

/** Non-maximum suppression: drops each item whose box overlaps that of an earlier retained item. */
export function suppressOverlaps<Item extends { box: Box }>(items: Item[]): Item[] {
  const retainedItems: Item[] = [];
  for (const item of items) {
    if (retainedItems.every(({ box }) => calculateOverlap(box, item.box) <= MAX_OVERLAP))
      retainedItems.push(item);
  }
  return retainedItems;
}
