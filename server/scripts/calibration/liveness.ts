// Fits the liveness coefficients: npm run calibrate:liveness -- DATASET_DIRECTORY
import { fitLivenessCalibration } from './livenessFit.js';
import {
  FULL_FRAME_SOURCES,
  listLivenessImages,
  measureLivenessImages,
} from './livenessSamples.js';
import { writeCalibration } from './writeCalibration.js';

const OUTPUT_URL = new URL('../../src/vision/liveness/calibration.json', import.meta.url);

const datasetDirectory = process.argv.at(2);
if (!datasetDirectory) {
  console.error('Usage: npm run calibrate:liveness -- DATASET_DIRECTORY');
  process.exit(2);
}

const images = listLivenessImages(datasetDirectory, FULL_FRAME_SOURCES);
const samples = await measureLivenessImages(images);
await writeCalibration(OUTPUT_URL, fitLivenessCalibration(samples));
