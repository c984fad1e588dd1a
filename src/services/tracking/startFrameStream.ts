import type { StreamFrame, TrackedFrame } from './types';

const MAX_FRAMES_IN_FLIGHT = 3;
/** Limits the stream to 15 frames a second. */
export const MIN_FRAME_INTERVAL_MS = 67;
/** A capture can fail while the camera stops or takes a photo, so one failure is not an error. */
const MAX_CONSECUTIVE_CAPTURE_FAILURES = 15;

interface FrameStreamOptions {
  captureFrame(): Promise<string>;
  trackFrame(uri: string, signal: AbortSignal): Promise<TrackedFrame>;
  deleteFile(uri: string): Promise<void>;
  /** Receives frames in capture order, and becomes the owner of each frame's file. */
  onFrame(frame: StreamFrame): void;
  onCameraFailure(): void;
}

/**
 * Captures and tracks frames until the returned function is called. While `MAX_FRAMES_IN_FLIGHT`
 * frames are undelivered nothing is captured, so a slow server drops frames and builds no queue.
 */
export function startFrameStream(options: FrameStreamOptions): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  const deliveries: Promise<void>[] = [];

  async function deliverFrame(uri: string, previousDelivery?: Promise<void>): Promise<void> {
    const capturedAt = Date.now();
    const tracking = await options.trackFrame(uri, signal).catch(() => null);
    await previousDelivery;
    if (signal.aborted) {
      await options.deleteFile(uri);
    } else {
      options.onFrame({ uri, capturedAt, deliveredAt: Date.now(), tracking });
    }
  }

  async function runCaptureLoop(): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      if (failureCount === MAX_CONSECUTIVE_CAPTURE_FAILURES) {
        options.onCameraFailure();
        return;
      }
      const interval = new Promise<void>(resolve => setTimeout(resolve, MIN_FRAME_INTERVAL_MS));
      try {
        const uri = await options.captureFrame();
        deliveries.push(deliverFrame(uri, deliveries[deliveries.length - 1]));
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
      if (deliveries.length === MAX_FRAMES_IN_FLIGHT) {
        await deliveries.shift();
      }
      await interval;
    }
  }

  void runCaptureLoop();
  return () => abortController.abort();
}
