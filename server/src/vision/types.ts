export interface ImageSize {
  width: number;
  height: number;
}

/** Bounds of a face mesh in pixels of the upright image, clamped to that image. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** An upright JPEG of at most 1280 px with no metadata. Every coordinate refers to this image. */
export interface StorableImage extends ImageSize {
  jpeg: Uint8Array;
}

/** The processed faces of one image, largest first. `faces` is never empty. */
export interface ProcessedImage<Face> {
  image: StorableImage;
  faces: Face[];
  skippedFaceCount: number;
}

export interface EmbeddedFace {
  box: Box;
  /** 512 values of unit length. */
  embedding: Float32Array;
}

export type QualityWarning = 'blurred' | 'underexposed' | 'overexposed' | 'turned';

export interface FaceQuality {
  sharpness: number;
  meanLuminance: number;
  yawDegrees: number;
  pitchDegrees: number;
  warnings: QualityWarning[];
}

export interface ImageInspection {
  imageSize: ImageSize;
  faces: { box: Box; isTooSmall: boolean; quality: FaceQuality }[];
}

export type Expression = 'happy' | 'sad' | 'angry' | 'surprise' | 'disgust' | 'neutral';

export interface AnalyzedFace {
  box: Box;
  age: number;
  ageConfidence: number;
  gender: 'male' | 'female';
  genderConfidence: number;
  expression: Expression;
  /** Probability of `expression`, from 0 to 100. */
  confidence: number;
  expressions: Record<Expression, number>;
  /** 468 points as [x, y, z] in pixels; a smaller z is nearer the camera. */
  landmarks: number[][];
}

/** The subject's own left or right. */
export type Side = 'left' | 'right';

export interface TrackedFrame {
  imageSize: ImageSize;
  face: {
    box: Box;
    earLeft: number;
    earRight: number;
    noseOffsetRatio: number;
    meanLuminance: number;
  } | null;
}

export interface WinkFace {
  box: Box;
  earLeft: number;
  earRight: number;
  eye: Side;
  confirmed: boolean;
  confidence: number;
}

export interface HeadTurnChallenge {
  directions: Side[];
  /** Encoded images in the order turn, centre, turn, centre, turn. Fewer frames fail. */
  frames: Uint8Array[];
}

export interface LivenessFace extends EmbeddedFace {
  score: number;
  confidence: number;
  verdict: 'live' | 'spoof';
  subScores: { texture: number; color: number; frequency: number; model: number };
  /** Null when the request has no challenge. */
  challengePassed: boolean | null;
}
