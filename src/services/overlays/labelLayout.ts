import type { Box } from '../../types/api';
import { clampValue } from '../../utils/clampValue';
import { estimateTextWidth } from '../../utils/estimateTextWidth';
import { expandBox, getCenterDistance, hasOverlap } from './boxGeometry';
import type { FaceAnnotation, FaceLabel, PositionedLabel } from './types';

export const LABEL_METRICS = { height: 18, fontSize: 11, padding: 6, gap: 4 } as const;
/** The narrowest label that still shows a readable part of a name. */
export const MIN_NAME_LABEL_WIDTH = 88;

const MAX_LABEL_WIDTHS = [220, 170, 136, 116, 100, MIN_NAME_LABEL_WIDTH];
const FACE_MARGIN = 4;
const LABEL_MARGIN = 1;
const GRID_STEP = 6;

type ListCandidates = (face: Box, width: number, bounds: Box) => Box[];

interface LabeledFace {
  box: Box;
  label: FaceLabel;
}

function estimateLabelWidth({ ordinal, name, confidence }: FaceLabel): number {
  const { fontSize, padding, gap } = LABEL_METRICS;
  const parts = [ordinal, name, confidence].filter(part => part !== undefined);
  return estimateTextWidth(parts.join(''), fontSize) + gap * (parts.length - 1) + 2 * padding;
}

/** Positions directly above and below `face`, best first, moved inside `bounds`. */
function listAdjacentBoxes(face: Box, w: number, bounds: Box): Box[] {
  const h = LABEL_METRICS.height;
  return [face.x + (face.w - w) / 2, face.x + face.w - w, face.x].flatMap(x =>
    [face.y - FACE_MARGIN - h, face.y + face.h + FACE_MARGIN].map(y => ({
      x: clampValue(x, bounds.x, bounds.x + bounds.w - w),
      y: clampValue(y, bounds.y, bounds.y + bounds.h - h),
      w,
      h,
    })),
  );
}

/** Positions throughout `bounds`, nearest to `face` first. */
function listGridBoxes(face: Box, w: number, bounds: Box): Box[] {
  const h = LABEL_METRICS.height;
  const boxes: Box[] = [];
  for (let y = bounds.y; y + h <= bounds.y + bounds.h; y += GRID_STEP) {
    for (let x = bounds.x; x + w <= bounds.x + bounds.w; x += GRID_STEP) {
      boxes.push({ x, y, w, h });
    }
  }
  return boxes.sort((a, b) => getCenterDistance(a, face) - getCenterDistance(b, face));
}

/** Gives each label the first free candidate of `sources`, and omits a label that has none. */
function assignBoxes(
  faces: LabeledFace[],
  maxWidth: number,
  bounds: Box,
  sources: ListCandidates[],
): PositionedLabel[] {
  const labels: PositionedLabel[] = [];
  const isFree = (candidate: Box) =>
    labels.every(label => !hasOverlap(expandBox(label.box, LABEL_MARGIN), candidate));

  for (const face of faces) {
    const width = Math.min(estimateLabelWidth(face.label), maxWidth, bounds.w);
    for (const listCandidates of sources) {
      const box = listCandidates(face.box, width, bounds).find(isFree);
      if (box) {
        labels.push({ ...face.label, box });
        break;
      }
    }
  }
  return labels;
}

function reduceToOrdinal({ box, label }: LabeledFace): LabeledFace {
  const { ordinal, isInverse } = label;
  return { box, label: ordinal === undefined ? label : { ordinal, isInverse } };
}

/**
 * Positions labels inside `bounds` so that none overlaps another. Names get narrower until every
 * label fits next to its own face and off the others. Failing that, only the ordinals are shown.
 */
export function layOutLabels(annotations: FaceAnnotation[], bounds: Box): PositionedLabel[] {
  const faces = annotations
    .flatMap(({ box, label }) => (label ? [{ box, label }] : []))
    .sort((first, second) => first.box.x - second.box.x);
  const listUnobstructedBoxes = (face: Box, width: number) =>
    listAdjacentBoxes(face, width, bounds).filter(candidate =>
      faces.every(({ box }) => box === face || !hasOverlap(box, candidate)),
    );

  for (const maxWidth of MAX_LABEL_WIDTHS) {
    const labels = assignBoxes(faces, maxWidth, bounds, [listUnobstructedBoxes]);
    if (labels.length === faces.length) {
      return labels;
    }
  }
  return assignBoxes(faces.map(reduceToOrdinal), MIN_NAME_LABEL_WIDTH, bounds, [
    listUnobstructedBoxes,
    listAdjacentBoxes,
    listGridBoxes,
  ]);
}
