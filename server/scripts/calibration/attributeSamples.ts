// Runs the product's detection and attribute models on the calibration images.
import { listImages } from '../../benchmarks/accuracy/images.js';
import { getDirectoryLabel, parseUtkFaceLabel } from '../../benchmarks/accuracy/attributeLabels.js';
import { mapInProcesses } from '../../benchmarks/accuracy/parallel.js';
import { readAsPhoto } from '../../benchmarks/accuracy/tightCrops.js';
import { runAgeGenderModels } from '../../src/vision/attributes/ageGender.js';
import { extractExpressionFeatures } from '../../src/vision/attributes/expression.js';
import { processFaces } from '../../src/vision/pipelines.js';

export type AgeGenderSample = Awaited<ReturnType<typeof readAgeGenderSample>>;
export type ExpressionSample = Awaited<ReturnType<typeof readExpressionSample>>;

export async function readAgeGenderSample(imagePath: string) {
  const { faces } = await processFaces(await readAsPhoto(imagePath), 1, runAgeGenderModels);
  return { outputs: faces[0], ...parseUtkFaceLabel(imagePath) };
}

export async function readExpressionSample(imagePath: string) {
  const { faces } = await processFaces(await readAsPhoto(imagePath), 1, extractExpressionFeatures);
  return { features: faces[0], expression: getDirectoryLabel(imagePath) };
}

/** Applies `readSample`, a function of this module, to `directory`. Omits refused images. */
export async function readSamples<Sample>(
  directory: string,
  readSample: (imagePath: string) => Promise<Sample>,
): Promise<Sample[]> {
  const samples = await mapInProcesses(import.meta.url, readSample, listImages(directory));
  return samples.filter(sample => sample !== null);
}
