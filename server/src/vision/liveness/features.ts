import type { RgbImage } from '../decoding.js';
import type { DetectedFace } from '../detection.js';
import { createSquareCrop, mirrorCrop, type Crop } from '../geometry.js';
import { runModelOnCrop } from '../inference.js';
import type { TensorFormat } from '../sampling.js';
import type { Box } from '../types.js';
import { extractColorFeatures } from './colorFeatures.js';
import { extractFrequencyFeatures } from './frequencyFeatures.js';
import { createContextCrop, samplePatch } from './patches.js';
import type { LivenessFeatures } from './scoring.js';
import { extractTextureFeatures } from './textureFeatures.js';

/** The context includes the edges of a print or a screen, and the hand that holds it. */
const CONTEXT_SCALE = 2.7;
const CONTEXT_PATCH_SIZE = 128;
/** The fraction of the face square that contains no background. */
const FACE_SCALE = 0.7;
const FACE_PATCH_SIZE = 64;

const MODEL_INPUT_FORMAT: TensorFormat = {
  width: 128,
  height: 128,
  channelOrder: 'bgr',
  mean: 0,
  scale: 1,
};

/** Measures the passive evidence of one frame. */
export async function extractLivenessFeatures(
  image: RgbImage,
  { box, square }: DetectedFace,
): Promise<LivenessFeatures> {
  const face = samplePatch(image, createSquareCrop(square, FACE_SCALE), FACE_PATCH_SIZE);
  const contextCrop = createContextCrop(image, box, CONTEXT_SCALE);
  const context = samplePatch(image, contextCrop, CONTEXT_PATCH_SIZE);
  return {
    texture: [face.luma, context.luma, context.redChroma].flatMap(extractTextureFeatures),
    color: extractColorFeatures(face),
    frequency: [face.luma, context.luma].flatMap(extractFrequencyFeatures),
    model: [await calculateModelLogit(image, box)],
  };
}

/** Returns the network's log-odds of a live face, averaged with those of the mirror image. */
async function calculateModelLogit(image: RgbImage, box: Box): Promise<number> {
  // The network expects the aspect ratio of the box, so both sides are limited by the same scale.
  const scale = Math.min(CONTEXT_SCALE, image.width / box.w, image.height / box.h);
  const crop = createContextCrop(image, box, scale);
  return ((await classifyCrop(image, crop)) + (await classifyCrop(image, mirrorCrop(crop)))) / 2;
}

async function classifyCrop(image: RgbImage, crop: Crop): Promise<number> {
  const { output } = await runModelOnCrop('fr_liveness', image, crop, MODEL_INPUT_FORMAT);
  const [liveLogit, firstSpoofLogit, secondSpoofLogit] = output;
  return liveLogit - Math.log(Math.exp(firstSpoofLogit) + Math.exp(secondSpoofLogit));
}
