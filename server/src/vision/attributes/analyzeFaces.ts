import type { RgbImage } from '../decoding.js';
import type { DetectedFace } from '../detection.js';
import { processFaces } from '../pipelines.js';
import { MAX_FACE_COUNT } from '../selection.js';
import type { AnalyzedFace, ProcessedImage } from '../types.js';
import { computeLogit, computeSigmoid, computeSoftmax } from './linearModel.js';
import { runAttributeModels } from './modelOutputs.js';

/** Estimates age, gender and expression for the `MAX_FACE_COUNT` largest usable faces. */
export function analyzeFaces(bytes: Uint8Array): Promise<ProcessedImage<AnalyzedFace>> {
  return processFaces(bytes, MAX_FACE_COUNT, analyzeFace);
}

const EXPRESSIONS = ['neutral', 'happy', 'sad', 'angry', 'disgust', 'surprise'] as const;
/** For each of `EXPRESSIONS`: its face_expression index, its emotion index and its bias. */
const EXPRESSION_TERMS = [
  [0, 6, 0],
  [1, 3, 0],
  [2, 4, 0],
  [3, 0, 0],
  [5, 1, 1.5],
  [6, 5, 2],
];

async function analyzeFace(image: RgbImage, face: DetectedFace): Promise<AnalyzedFace> {
  const { faceres, ageGender, faceExpression, emotion } = await runAttributeModels(image, face);
  const expectedAge = faceres.ageProbabilities.reduce(
    (sum, value, index) => sum + value * (index + 1),
    0,
  );
  const age = Math.max(0, Math.round((expectedAge + ageGender.age[0]) / 2));
  const ageProbability = faceres.ageProbabilities
    .subarray(Math.max(0, age - 6), age + 5)
    .reduce((sum, value) => sum + value, 0);
  const maleLogit =
    (computeLogit(faceres.maleProbability[0]) +
      ageGender.genderLogits[0] -
      ageGender.genderLogits[1]) /
    2;
  const probabilities = computeSoftmax(
    EXPRESSION_TERMS.map(
      ([logitIndex, emotionIndex, bias]) =>
        0.33 * faceExpression.logits[logitIndex] +
        0.22 * Math.log(emotion.probabilities[emotionIndex]) +
        bias,
    ),
  );
  const [neutral, happy, sad, angry, disgust, surprise] = probabilities;
  const maxProbability = Math.max(...probabilities);
  return {
    box: face.box,
    age,
    ageConfidence: 100 * Math.min(ageProbability, 1),
    gender: maleLogit > 0 ? 'male' : 'female',
    genderConfidence: 100 * computeSigmoid(Math.abs(maleLogit)),
    expression: EXPRESSIONS[probabilities.indexOf(maxProbability)],
    confidence: 100 * maxProbability,
    expressions: { happy, sad, angry, surprise, disgust, neutral },
    landmarks: face.landmarks.map(({ x, y, z }) =>
      [x, y, z].map(value => Math.round(value * 10) / 10),
    ),
  };
}
