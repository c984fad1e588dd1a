import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';

const SIGNIFICANT_DIGIT_COUNT = 6;

/** Writes `calibration` to `outputUrl` as formatted JSON with rounded numbers. */
export async function writeCalibration(outputUrl: URL, calibration: object): Promise<void> {
  const json = JSON.stringify(calibration, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value,
  );
  const options = await resolveConfig(outputUrl);
  await writeFile(outputUrl, await format(json, { ...options, parser: 'json' }));
  console.log(`Wrote ${fileURLToPath(outputUrl)}`);
}
