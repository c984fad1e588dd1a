import type { RgbImage } from './decoding.js';
import { createSquareCrop } from './geometry.js';
import { LANDMARK, type Landmark } from './landmarks.js';
import type { Mesh } from './mesh.js';
import { sampleTensor } from './sampling.js';
import type { FaceQuality, QualityWarning } from './types.js';

// Beyond these three limits, fewer than 80% of true pairs match.
const MIN_SHARPNESS = 0.5;
const MIN_LUMINANCE = 30;
const MAX_LUMINANCE = 220;
// The match rate is known to hold up to these angles.
const MAX_YAW_DEGREES = 30;
const MAX_PITCH_DEGREES = 25;

/** Coarse enough that sensor and JPEG noise do not count as detail. */
const PATCH_SIZE = 32;
/** The fraction of the face square that contains the eyes, nose and mouth but no background. */
const PATCH_SCALE = 0.7;

export function assessQuality(image: RgbImage, face: Mesh): FaceQuality {
  const { landmarks } = face;
  const patch = sampleFacePatch(image, face);
  const sharpness = calculateSharpness(patch);
  const meanLuminance = calculateMean(patch);
  const yawDegrees = calculateDepthAngle(
    landmarks[LANDMARK.rightEyeOuter],
    landmarks[LANDMARK.leftEyeOuter],
  );
  const pitchDegrees = calculateDepthAngle(landmarks[LANDMARK.chin], landmarks[LANDMARK.forehead]);

  const warnings: QualityWarning[] = [];
  if (sharpness < MIN_SHARPNESS) warnings.push('blurred');
  if (meanLuminance < MIN_LUMINANCE) warnings.push('underexposed');
  if (meanLuminance > MAX_LUMINANCE) warnings.push('overexposed');
  if (Math.abs(yawDegrees) > MAX_YAW_DEGREES || Math.abs(pitchDegrees) > MAX_PITCH_DEGREES) {
    warnings.push('turned');
  }
  return { sharpness, meanLuminance, yawDegrees, pitchDegrees, warnings };
}

/** Returns the mean luma of the centre of the face, from 0 to 255. */
export function calculateMeanLuminance(image: RgbImage, face: Mesh): number {
  return calculateMean(sampleFacePatch(image, face));
}

function sampleFacePatch(image: RgbImage, { square }: Mesh): Float32Array {
  return sampleTensor(image, createSquareCrop(square, PATCH_SCALE), {
    width: PATCH_SIZE,
    height: PATCH_SIZE,
    channelOrder: 'gray',
    mean: 0,
    scale: 1,
    antialias: true,
  }).data;
}

/** Returns the RMS of the Laplacian over the RMS contrast, so that exposure does not affect it. */
function calculateSharpness(patch: Float32Array): number {
  const mean = calculateMean(patch);
  let laplacianEnergy = 0;
  let contrastEnergy = 0;
  for (let row = 1; row < PATCH_SIZE - 1; row++) {
    for (let column = 1; column < PATCH_SIZE - 1; column++) {
      const index = row * PATCH_SIZE + column;
      const neighborSum =
        patch[index - 1] + patch[index + 1] + patch[index - PATCH_SIZE] + patch[index + PATCH_SIZE];
      laplacianEnergy += (neighborSum - 4 * patch[index]) ** 2;
      contrastEnergy += (patch[index] - mean) ** 2;
    }
  }
  return contrastEnergy === 0 ? 0 : Math.sqrt(laplacianEnergy / contrastEnergy);
}

/** Returns the angle in degrees between a line and the image plane; positive when `end` is farther. */
function calculateDepthAngle(start: Landmark, end: Landmark): number {
  return (
    (Math.atan2(end.z - start.z, Math.hypot(end.x - start.x, end.y - start.y)) * 180) / Math.PI
  );
}

export function calculateMean(values: Float32Array): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
