// Fits the age, gender and expression coefficients to the images in DATASET_DIRECTORY/calibration/,
// which `npm run evaluate` does not read.
import path from 'node:path';
import { fitAge, fitExpression, fitGender } from './attributeFits.js';
import { readAgeGenderSample, readExpressionSample, readSamples } from './attributeSamples.js';
import { writeCalibration } from './writeCalibration.js';

const OUTPUT_URL = new URL('../../src/vision/attributes/calibration.json', import.meta.url);

const [datasetDirectory] = process.argv.slice(2);
if (!datasetDirectory) {
  console.error('Usage: npm run calibrate:attributes -- DATASET_DIRECTORY');
  process.exit(2);
}

const getDirectory = (name: string) => path.resolve(datasetDirectory, 'calibration', name);
const ageGenderSamples = await readSamples(getDirectory('age-gender'), readAgeGenderSample);
await writeCalibration(OUTPUT_URL, {
  age: fitAge(ageGenderSamples),
  gender: fitGender(ageGenderSamples),
  expression: fitExpression(
    await readSamples(getDirectory('expression/rafdb'), readExpressionSample),
    await readSamples(getDirectory('expression/kdef'), readExpressionSample),
  ),
});
