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

export interface CheckOutcome {
  result: CheckResult;
  matches?: Match[];
  landmarksByFace?: number[][][];
}

/** A check whose images the workers have processed. */
export interface ProcessedCheck {
  inputs: ProcessedImage<{ box: Box }>[];
  /** Runs in the transaction that completes the operation, so it sees the current enrolments. */
  decideOutcome: () => CheckOutcome;
}
