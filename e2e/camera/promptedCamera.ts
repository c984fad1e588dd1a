import type { Page } from '@playwright/test';
import type { HeadPose } from '../../src/services/tracking/headTurnChallenge';

/** Replaces the camera with a canvas that shows the frame for the pose that the screen asks for. */
export async function installPromptedCamera(
  page: Page,
  createFrame: (pose: HeadPose) => Promise<Buffer>,
): Promise<void> {
  const frames = [];
  for (const pose of ['center', 'left', 'right'] as const) {
    frames.push({ pose, base64: (await createFrame(pose)).toString('base64') });
  }

  await page.evaluate(async encodedFrames => {
    const canvas = document.createElement('canvas');
    const imagesByPose = new Map<string, HTMLImageElement>();
    for (const { pose, base64 } of encodedFrames) {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
      await image.decode();
      imagesByPose.set(pose, image);
      Object.assign(canvas, { width: image.width, height: image.height });
    }

    setInterval(() => {
      const pose = document.body.textContent.match(/Turn your head (left|right)/)?.[1] ?? 'center';
      canvas.getContext('2d')!.drawImage(imagesByPose.get(pose)!, 0, 0);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, frames);
}
