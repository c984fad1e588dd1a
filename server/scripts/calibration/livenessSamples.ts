import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { listImages } from '../../benchmarks/accuracy/images.js';
import { mapInProcesses } from '../../benchmarks/accuracy/parallel.js';
import { extractLivenessFeatures } from '../../src/vision/liveness/features.js';
import type { LivenessFeatures } from '../../src/vision/liveness/scoring.js';
import { processFaces } from '../../src/vision/pipelines.js';

/** The sources whose images are whole camera frames, like those that the app uploads. */
export const FULL_FRAME_SOURCES = ['fapa', 'nuaa', 'phone', 'webcam'];

export interface LabeledImage {
  imagePath: string;
  source: string;
  /** 'live', or the type of attack: 'print', 'replay' or 'mask'. */
  label: string;
}

export interface LivenessSample extends LabeledImage {
  features: LivenessFeatures;
}

export function isLive({ label }: LabeledImage): boolean {
  return label === 'live';
}

/** Lists the images in liveness/SOURCE/LABEL/. */
export function listLivenessImages(datasetDirectory: string, sources: string[]): LabeledImage[] {
  return sources.flatMap(source =>
    listImages(path.join(datasetDirectory, 'liveness', source)).map(imagePath => ({
      imagePath,
      source,
      label: path.basename(path.dirname(imagePath)),
    })),
  );
}

/** Omits the images that the server would refuse. */
export async function measureLivenessImages(images: LabeledImage[]): Promise<LivenessSample[]> {
  const results = await mapInProcesses(import.meta.url, measureLivenessImage, images);
  return results.filter(sample => sample !== null);
}

export async function measureLivenessImage(image: LabeledImage): Promise<LivenessSample> {
  const { faces } = await processFaces(await readFile(image.imagePath), 1, extractLivenessFeatures);
  return { ...image, features: faces[0] };
}
