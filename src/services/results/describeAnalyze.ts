import type { Schemas } from '../../types/api';
import { formatCount } from '../../utils/formatCount';
import { formatPercentage } from './formatMetrics';
import type { FaceAnnotation, FaceMesh, MeshStyle } from '../overlays/types';
import { createNotes, getSkippedFacesNote } from './resultBlocks';
import { createFaceCrop, createFullWidthPhoto } from './resultPhotos';
import type { DescriptionContext, FaceSection, ResultBlock, ResultDescription } from './types';

type AnalyzedFace = Schemas['AnalyzedFace'];

const EXPRESSIONS = ['happy', 'sad', 'angry', 'surprise', 'disgust', 'neutral'] as const;
const MAX_CROP_RATIO = 1.5;
const ESTIMATE_NOTE =
  'All figures are estimates. Age confidence is the chance of being within 5 years.';

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function createEstimate(label: string, value: string, confidence: number) {
  return {
    label,
    value: capitalizeWord(value),
    caption: `${formatPercentage(confidence)} confidence`,
  };
}

function createEstimateBlocks(face: AnalyzedFace): ResultBlock[] {
  const estimates = [
    createEstimate('Age', String(face.age), face.ageConfidence),
    createEstimate('Gender', face.gender, face.genderConfidence),
    createEstimate('Expression', face.expression, face.confidence),
  ];
  const bars = EXPRESSIONS.map(expression => ({
    label: capitalizeWord(expression),
    value: formatPercentage(face.expressions[expression] * 100),
    fraction: face.expressions[expression],
    isMuted: expression !== face.expression,
  }));
  return [
    { kind: 'estimates', estimates },
    { kind: 'bars', bars },
  ];
}

function getMesh(
  { landmarks, meshTriangles }: AnalyzedFace,
  style: MeshStyle,
): FaceMesh | undefined {
  return style !== 'photo' && landmarks && meshTriangles
    ? { style, landmarks, triangles: meshTriangles }
    : undefined;
}

export function describeAnalyze(
  { faces, imageSize, skippedFaceCount }: Schemas['AnalyzeResult'],
  { imageRefs, meshStyle = 'photo', selectedFaceIndex }: DescriptionContext,
): ResultDescription {
  const isGroup = faces.length > 1;
  const annotations = faces.map((face, index): FaceAnnotation => {
    const mesh = getMesh(face, meshStyle);
    const label = { ordinal: index + 1, isInverse: index === (selectedFaceIndex ?? index) };
    return {
      box: face.box,
      mesh,
      outline: mesh ? undefined : 'brackets',
      label: isGroup ? label : undefined,
    };
  });
  const photo = {
    ...createFullWidthPhoto(imageRefs[0], imageSize, annotations),
    maxCropRatio: MAX_CROP_RATIO,
  };
  const createSection = (face: AnalyzedFace, index: number): FaceSection => ({
    header: {
      kind: 'face',
      thumbnail: createFaceCrop(photo, face.box),
      title: `Face ${index + 1}`,
      subtitle: `of ${faces.length} in this photo`,
    },
    blocks: createEstimateBlocks(face),
  });
  const expression = capitalizeWord(faces[0]?.expression ?? '');

  return {
    outcome: isGroup ? `${expression}, ${formatCount(faces.length - 1, 'more face')}` : expression,
    confidenceLabel: formatPercentage(faces[0]?.confidence ?? 0),
    isPositive: true,
    photos: [photo],
    faceSections: isGroup ? faces.map(createSection) : undefined,
    blocks: [
      ...(isGroup ? [] : faces.flatMap(createEstimateBlocks)),
      ...createNotes(getSkippedFacesNote(skippedFaceCount), ESTIMATE_NOTE),
    ],
  };
}
