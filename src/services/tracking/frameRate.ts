import type { StreamFrame } from './types';

const MIN_FRAMES_PER_SECOND = 4;
const WINDOW_MS = 2000;

/** The rate of successfully tracked frames over a sliding window. */
export interface FrameRate {
  startedAt: number | null;
  deliveryTimes: number[];
  /** False until one whole window has passed since the first frame. */
  isSlow: boolean;
}

export const INITIAL_FRAME_RATE: FrameRate = { startedAt: null, deliveryTimes: [], isSlow: false };

export function updateFrameRate(frameRate: FrameRate, frame: StreamFrame): FrameRate {
  const startedAt = frameRate.startedAt ?? frame.capturedAt;
  const windowStart = frame.deliveredAt - WINDOW_MS;
  const deliveryTimes = frameRate.deliveryTimes.filter(time => time > windowStart);
  if (frame.tracking) {
    deliveryTimes.push(frame.deliveredAt);
  }
  const framesPerSecond = deliveryTimes.length / (WINDOW_MS / 1000);
  const isSlow = startedAt <= windowStart && framesPerSecond < MIN_FRAMES_PER_SECOND;
  return { startedAt, deliveryTimes, isSlow };
}
