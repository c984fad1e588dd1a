import type { Image } from 'react-native-nitro-image';
import type { Frame } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { copyFrameToImage, saveFrameImage } from './frameImage';

interface PendingCapture {
  resolve(uri: Promise<string>): void;
  reject(error: Error): void;
}

/**
 * Connects `captureFrame` calls on the JavaScript thread to `handleFrame`, which runs on the camera
 * thread for every frame. A frame that nobody requested is disposed of without being copied.
 */
export function createFrameCapture() {
  const isFrameRequested = createSynchronizable(false);
  let pendingCapture: PendingCapture | null = null;

  function takePendingCapture(): PendingCapture | null {
    const capture = pendingCapture;
    pendingCapture = null;
    isFrameRequested.setBlocking(false);
    return capture;
  }

  function completeCapture(image: Image): void {
    const capture = takePendingCapture();
    if (capture) capture.resolve(saveFrameImage(image));
    else image.dispose();
  }

  function abortCapture(reason: string): void {
    takePendingCapture()?.reject(new Error(`captureFrame failed: ${reason}.`));
  }

  function captureFrame(): Promise<string> {
    if (pendingCapture) return Promise.reject(new Error('A captureFrame call is already pending.'));
    return new Promise((resolve, reject) => {
      pendingCapture = { resolve, reject };
      isFrameRequested.setBlocking(true);
    });
  }

  function handleFrame(frame: Frame): void {
    'worklet';
    try {
      if (!isFrameRequested.getBlocking()) return;
      isFrameRequested.setBlocking(false);
      scheduleOnRN(completeCapture, copyFrameToImage(frame));
    } catch (error) {
      scheduleOnRN(abortCapture, String(error));
    } finally {
      frame.dispose();
    }
  }

  return { captureFrame, abortCapture, handleFrame };
}
