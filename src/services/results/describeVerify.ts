import type { Schemas } from '../../types/api';
import { formatDistance, formatMatchConfidence } from './formatMetrics';
import { createNotes, getLargestFaceNote, MATCH_RULE_NOTE } from './resultBlocks';
import { createEnrolledThumbnail } from './resultPhotos';
import type { DescriptionContext, FaceBlock, ResultDescription } from './types';

export const VERIFY_PHOTO_NAMES = ['first photo', 'second photo'];

const HALF_FRAME_SIZE = { width: 139, height: 180 };
const MAX_CROP_RATIO = 2.2;

function createPersonBlocks({
  name,
  personId,
  enrolledImageRef,
}: Schemas['Identity']): FaceBlock[] {
  if (name === undefined) {
    return [];
  }
  const thumbnail = createEnrolledThumbnail(enrolledImageRef);
  return [
    { kind: 'face', thumbnail, title: name, subtitle: 'Compared with this person', personId },
  ];
}

export function describeVerify(
  { isMatch, distance, confidence, faces }: Schemas['VerifyResult'],
  { imageRefs, thresholds }: DescriptionContext,
): ResultDescription {
  const label = isMatch ? 'Match' : 'No match';
  const confidenceLabel = formatMatchConfidence(confidence);
  const personName = faces[1]?.name;
  const limit = thresholds.maxMatchDistance;

  return {
    outcome: personName === undefined ? label : `${label} with ${personName}`,
    confidenceLabel,
    isPositive: isMatch,
    photos: faces.map(({ box, imageSize, enrolledImageRef }, index) => ({
      imageRef: enrolledImageRef ?? imageRefs[index],
      variant: 'full',
      imageSize,
      frameSize: HALF_FRAME_SIZE,
      maxCropRatio: MAX_CROP_RATIO,
      faces: [{ box, outline: isMatch ? 'brackets' : 'dashed' }],
    })),
    blocks: [
      { kind: 'verdict', label, confidence: confidenceLabel, isPositive: isMatch },
      { kind: 'metric', label: 'Distance', value: formatDistance(distance, thresholds) },
      {
        kind: 'scale',
        fraction: Math.min(distance / (2 * limit), 1),
        captions: ['Same', `Limit ${formatDistance(limit, thresholds)}`, 'Different'],
      },
      ...faces.flatMap(createPersonBlocks),
      ...createNotes(
        ...faces.map((face, index) =>
          getLargestFaceNote(face.skippedFaceCount, VERIFY_PHOTO_NAMES[index]),
        ),
        MATCH_RULE_NOTE,
      ),
    ],
  };
}
