import type { Schemas } from '../../types/api';
import { formatEar, formatPercentage, getEyeStateLabel } from './formatMetrics';
import { createNotes, getLargestFaceNote } from './resultBlocks';
import { createFullWidthPhoto } from './resultPhotos';
import type { DescriptionContext, ResultDescription } from './types';

const WINK_LABELS = { left: 'Left wink', right: 'Right wink' } as const;

export function describeWink(
  result: Schemas['WinkResult'],
  { imageRefs, thresholds }: DescriptionContext,
): ResultDescription {
  const { box, confirmed, imageSize } = result;
  const outcome = confirmed ? WINK_LABELS[result.eye] : 'No wink';
  const confidenceLabel = formatPercentage(result.confidence);
  const createEstimate = (label: string, ear: number) => ({
    label,
    value: formatEar(ear, thresholds),
    caption: getEyeStateLabel(ear, thresholds),
  });

  return {
    outcome,
    confidenceLabel,
    isPositive: confirmed,
    photos: [createFullWidthPhoto(imageRefs[0], imageSize, [{ box, outline: 'brackets' }])],
    blocks: [
      { kind: 'verdict', label: outcome, confidence: confidenceLabel, isPositive: confirmed },
      { kind: 'metric', label: 'Server check', value: confirmed ? 'Confirmed' : 'Not confirmed' },
      {
        kind: 'estimates',
        estimates: [
          createEstimate('Left eye', result.earLeft),
          createEstimate('Right eye', result.earRight),
        ],
      },
      ...createNotes(
        getLargestFaceNote(result.skippedFaceCount),
        `A wink is one eye aspect ratio under ${thresholds.maxClosedEar.toFixed(2)} and the other ` +
          `over ${thresholds.minOpenEar.toFixed(2)}. Left and right are the person’s own. ` +
          'This is an estimate.',
      ),
    ],
  };
}
