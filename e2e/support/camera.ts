import { writeFile } from 'node:fs/promises';
import { chromium, type Browser } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../dev/server/chromium';

const FRAMES_PER_SECOND = 30;

export function repeatFrame(frame: Buffer, durationSeconds: number): Buffer[] {
  return Array(Math.round(durationSeconds * FRAMES_PER_SECOND)).fill(frame);
}

/** The camera loops over `frames`, JPEGs of one size, from the first each time that it starts. */
export async function launchCameraBrowser(frames: Buffer[], videoPath: string): Promise<Browser> {
  await writeFile(videoPath, frames);
  return chromium.launch(
    getChromiumLaunchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  );
}
