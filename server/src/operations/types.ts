import type { Schemas } from '../http/types.js';
import type { Box, ProcessedImage } from '../vision/types.js';

/** The stored form of a result: its identities have no name, and its faces no landmarks. */
export type CheckResult =
  | { type: 'verify'; resultJson: Schemas['VerifyResult'] }
  | { type: 'recognize'; resultJson: Schemas['RecognizeResult'] }
  | { type: 'analyze'; resultJson: Schemas['AnalyzeResult'] }
  | { type: 'liveness'; resultJson: Schemas['LivenessResult'] }
  | { type: 'wink'; resultJson: Schemas['WinkResult'] };

/** Links the face at `faceIndex` of a result to an enrolled face. */
export interface Match {
  faceIndex: number;
  isAlternative: boolean;
  personId: string;
  faceId: string;
}

/** `personId` and `name` are null once the person is deleted, and `faceId` once the face is. */
export interface NamedMatch {
  operationId: string;
  faceIndex: number;
  isAlternative: boolean;
  personId: string | null;
  faceId: string | null;
  name: string | null;
}

export interface CheckOutcome {
  result: CheckResult;
  matches?: Match[];
  landmarksByFace?: number[][][];
  /** Replaces the largest face as the subject of the first input's thumbnail. */
  thumbnailBox?: Box;
}

/** A check whose images the workers have processed. */
export interface ProcessedCheck {
  inputs: ProcessedImage<{ box: Box }>[];
  /** Runs in the transaction that completes the operation, so it sees the current enrolments. */
  decideOutcome: () => CheckOutcome;
}
