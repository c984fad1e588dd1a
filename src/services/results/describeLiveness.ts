import type { Schemas } from '../../types/api';
import { formatMatchConfidence, formatPercentage } from './formatMetrics';
import { createIdentityBlock, createNotes, getLargestFaceNote, isolateName } from './resultBlocks';
import { createFaceCrop, createFullWidthPhoto } from './resultPhotos';
import type { DescriptionContext, ResultDescription } from './types';

const MIN_DECISIVE_CONFIDENCE = 50;
const LOW_CONFIDENCE_NOTE =
  'The evidence is weak. Repeat the check before you rely on this verdict.';

const SUB_SCORES = [
  { key: 'texture', label: 'Texture' },
  { key: 'color', label: 'Colour' },
  { key: 'frequency', label: 'Frequency' },
  { key: 'model', label: 'Model' },
] as const;

function getHeadTurnLabel(challengePassed: boolean | null): string {
  if (challengePassed === null) {
    return 'Not asked for';
  }
  return challengePassed ? 'Seen' : 'Not seen';
}

function getSpoofAdvice(challengePassed: boolean | null): string {
  return challengePassed === false
    ? 'If this is a real person, try again. Hold the phone still while they follow each arrow and look back at the camera.'
    : 'If this is a real person, try again in even light, away from screens and glare, with a clean lens.';
}

export function describeLiveness(
  result: Schemas['LivenessResult'],
  { imageRefs, thresholds }: DescriptionContext,
): ResultDescription {
  const { box, identity, subScores, challengePassed } = result;
  const isLive = result.verdict === 'live';
  const verdict = isLive ? 'Live' : 'Spoof';
  const confidenceLabel = formatPercentage(result.confidence);
  const photo = createFullWidthPhoto(imageRefs[0], result.imageSize, [
    { box, outline: 'brackets' },
  ]);

  return {
    outcome:
      identity?.name === undefined
        ? verdict
        : `${verdict}: ${isolateName(identity.name)} (${formatMatchConfidence(identity.confidence)} match)`,
    confidenceLabel,
    isPositive: isLive,
    photos: [photo],
    blocks: [
      { kind: 'verdict', label: verdict, confidence: confidenceLabel, isPositive: isLive },
      ...(identity ? [createIdentityBlock(identity, createFaceCrop(photo, box), thresholds)] : []),
      {
        kind: 'metric',
        label: `Security score (live at ${thresholds.minLivenessScore} or more)`,
        value: `${result.score} / 100`,
      },
      {
        kind: 'bars',
        bars: SUB_SCORES.map(({ key, label }) => ({
          label,
          value: subScores[key].toFixed(0),
          fraction: subScores[key] / 100,
        })),
      },
      { kind: 'metric', label: 'Head turn', value: getHeadTurnLabel(challengePassed) },
      ...createNotes(
        result.confidence < MIN_DECISIVE_CONFIDENCE && LOW_CONFIDENCE_NOTE,
        !isLive && getSpoofAdvice(challengePassed),
        getLargestFaceNote(result.skippedFaceCount),
        'This is an estimate.',
      ),
    ],
  };
}
