import type { StreamFrame, TrackedFrame } from '../../../src/services/tracking/types';
import { buildAccount, buildTrackedFrame } from '../../factories';

export const { thresholds } = buildAccount();

export const FRONTAL = buildTrackedFrame();
export const NO_FACE = buildTrackedFrame(null);
export const DARK = buildTrackedFrame({ meanLuminance: 15 });
export const DISTANT_BOX = { x: 200, y: 280, w: 60, h: 75 };
export const DISTANT = buildTrackedFrame({ box: DISTANT_BOX });
export const REQUEST_FAILED = null;

export function repeatTracking(tracking: TrackedFrame | null, count: number) {
  return Array<TrackedFrame | null>(count).fill(tracking);
}

/** Feeds timed frames to a reducer. Frames are named after their time, as in `frame-300`. */
export class FrameFeeder<State> {
  time = 0;

  constructor(
    public state: State,
    private readonly applyFrame: (state: State, frame: StreamFrame) => State,
  ) {}

  feedFrames(trackings: (TrackedFrame | null)[], { intervalMs = 100 } = {}): State {
    for (const tracking of trackings) {
      this.time += intervalMs;
      const { time } = this;
      const frame = { uri: `frame-${time}`, capturedAt: time, deliveredAt: time, tracking };
      this.state = this.applyFrame(this.state, frame);
    }
    return this.state;
  }
}
