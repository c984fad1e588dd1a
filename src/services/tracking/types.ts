import type { Schemas } from '../../types/api';

export type TrackedFrame = Schemas['TrackedFrame'];

export type TrackedFace = NonNullable<TrackedFrame['face']>;

/** A camera frame with the server's measurements. Times are milliseconds since the Unix epoch. */
export interface StreamFrame {
  uri: string;
  capturedAt: number;
  deliveredAt: number;
  /** Null when the request failed or timed out. */
  tracking: TrackedFrame | null;
}
