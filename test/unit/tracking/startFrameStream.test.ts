import {
  MIN_FRAME_INTERVAL_MS,
  startFrameStream,
} from '../../../src/services/tracking/startFrameStream';
import type { StreamFrame, TrackedFrame } from '../../../src/services/tracking/types';
import { FRONTAL } from './streamFrames';

interface PendingRequest {
  signal: AbortSignal;
  resolve(tracking: TrackedFrame): void;
  reject(error: Error): void;
}

/** Starts a stream whose requests stay pending until the test settles them. */
function startStream({ failedCaptureCount = 0 } = {}) {
  const requests: PendingRequest[] = [];
  const frames: StreamFrame[] = [];
  const deletedUris: string[] = [];
  const onCameraFailure = jest.fn();
  let captureCount = 0;

  const stopStream = startFrameStream({
    async captureFrame() {
      if (++captureCount <= failedCaptureCount) throw new Error('The capture failed.');
      return `frame-${captureCount}`;
    },
    trackFrame: (_uri, signal) =>
      new Promise((resolve, reject) => requests.push({ signal, resolve, reject })),
    deleteFile: async uri => void deletedUris.push(uri),
    onFrame: frame => frames.push(frame),
    onCameraFailure,
  });
  const getCaptureCount = () => captureCount;
  return { requests, frames, deletedUris, onCameraFailure, stopStream, getCaptureCount };
}

function advanceFrames(frameCount: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(frameCount * MIN_FRAME_INTERVAL_MS);
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('nothing is captured while three requests are in flight', async () => {
  const { requests, getCaptureCount } = startStream();

  await advanceFrames(20);

  expect(requests).toHaveLength(3);
  expect(getCaptureCount()).toBe(3);
});

test('a reply makes room for exactly one more request', async () => {
  const { requests } = startStream();
  await advanceFrames(20);

  requests[0]!.resolve(FRONTAL);
  await advanceFrames(20);

  expect(requests).toHaveLength(4);
});

test('replies that arrive out of order are delivered in capture order', async () => {
  const { requests, frames } = startStream();
  await advanceFrames(3);

  for (const index of [2, 1, 0]) {
    requests[index]!.resolve(FRONTAL);
    await advanceFrames(1);
  }

  expect(frames.map(frame => frame.uri)).toEqual(['frame-1', 'frame-2', 'frame-3']);
});

test('a failed request is delivered with no measurements', async () => {
  const { requests, frames } = startStream();
  await advanceFrames(1);

  requests[0]!.reject(new Error('The request timed out.'));
  await advanceFrames(1);

  expect(frames).toMatchObject([{ uri: 'frame-1', tracking: null }]);
});

test('stopping ends the captures', async () => {
  const { stopStream, getCaptureCount } = startStream();

  stopStream();
  await advanceFrames(20);

  expect(getCaptureCount()).toBe(1);
});

test('stopping aborts the requests in flight', async () => {
  const { requests, stopStream } = startStream();
  await advanceFrames(3);

  stopStream();

  expect(requests.map(request => request.signal.aborted)).toEqual([true, true, true]);
});

test('frames in flight when the stream stops are deleted and not delivered', async () => {
  const { requests, frames, deletedUris, stopStream } = startStream();
  await advanceFrames(3);

  stopStream();
  requests.forEach(request => request.resolve(FRONTAL));
  await advanceFrames(1);

  expect(deletedUris).toEqual(['frame-1', 'frame-2', 'frame-3']);
  expect(frames).toEqual([]);
});

test('the stream continues after a few failed captures', async () => {
  const { requests, onCameraFailure } = startStream({ failedCaptureCount: 3 });

  await advanceFrames(30);

  expect(requests).toHaveLength(3);
  expect(onCameraFailure).not.toHaveBeenCalled();
});

test('a camera that keeps failing is reported once', async () => {
  const { onCameraFailure } = startStream({ failedCaptureCount: Infinity });

  await advanceFrames(60);

  expect(onCameraFailure).toHaveBeenCalledTimes(1);
});
