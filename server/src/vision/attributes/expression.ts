import type { RgbImage } from '../decoding.js';
import { createSquareCrop } from '../geometry.js';
import { runModelWithMirror } from '../inference.js';
import type { Mesh } from '../mesh.js';
import type { TensorFormat } from '../sampling.js';
import type { AnalyzedFace, Expression } from '../types.js';
import { FACE_API_FORMAT } from './faceApiFormat.js';
import { applyLinearModel, computeSoftmax, type LinearModel } from './linearModel.js';
import { calculateMeshFeatures } from './meshFeatures.js';

/** The order of the linear models that `classifyExpression` receives. */
export const EXPRESSIONS: Expression[] = [
  'neutral',
  'happy',
  'sad',
  'angry',
  'surprise',
  'disgust',
];

/** The features start with this many values of face_expression's last hidden layer. */
export const HIDDEN_FEATURE_COUNT = 256;

const FACE_EXPRESSION_CROP_SHIFT_Y = 0.05;
const EMOTION_FORMAT: TensorFormat = {
  width: 64,
  height: 64,
  channelOrder: 'gray',
  mean: 127.5,
  scale: 1 / 127.5,
  antialias: true,
};
const LOG_EPSILON = 1e-6;

export async function extractExpressionFeatures(
  image: RgbImage,
  { square, landmarks }: Mesh,
): Promise<number[]> {
  const { features, logits } = await runModelWithMirror(
    'face_expression',
    image,
    createSquareCrop(square, 1, FACE_EXPRESSION_CROP_SHIFT_Y),
    FACE_API_FORMAT,
  );
  const { probabilities } = await runModelWithMirror(
    'emotion',
    image,
    createSquareCrop(square),
    EMOTION_FORMAT,
  );
  return [
    ...features,
    ...logits,
    ...probabilities.map(probability => Math.log(probability + LOG_EPSILON)),
    ...calculateMeshFeatures(landmarks),
  ];
}

export function classifyExpression(
  features: number[],
  models: LinearModel[],
): Pick<AnalyzedFace, 'expression' | 'confidence' | 'expressions'> {
  const probabilities = computeSoftmax(models.map(model => applyLinearModel(model, features)));
  const [neutral, happy, sad, angry, surprise, disgust] = probabilities;
  const maxProbability = Math.max(...probabilities);
  return {
    expression: EXPRESSIONS[probabilities.indexOf(maxProbability)],
    confidence: 100 * maxProbability,
    expressions: { happy, sad, angry, surprise, disgust, neutral },
  };
}
