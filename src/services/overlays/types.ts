import type { Box, ImageSize } from '../../types/api';

export type MeshStyle = 'photo' | 'mesh' | 'wireframe';

export interface FaceMesh {
  style: Exclude<MeshStyle, 'photo'>;
  landmarks: number[][];
  triangles: number[][];
}

export interface FaceLabel {
  /** The face's number in the list below the photo. */
  ordinal?: number;
  /** Truncated when the label is too narrow for it. */
  name?: string;
  confidence?: string;
  /** Black on white instead of white on black. */
  isInverse: boolean;
}

/** Coordinates are pixels of the image. */
export interface FaceAnnotation {
  box: Box;
  outline?: 'brackets' | 'dashed';
  label?: FaceLabel;
  mesh?: FaceMesh;
}

export interface PhotoAnnotations {
  imageSize: ImageSize;
  /** The frame on the narrowest supported phone. Wider frames scale the whole layout. */
  frameSize: ImageSize;
  /** The crop is at most this many times as large as the faces. Unlimited when absent. */
  maxCropRatio?: number;
  faces: FaceAnnotation[];
}

/** The attributes of an SVG path with round caps and joins. */
export interface OverlayPath {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

export interface PositionedLabel extends FaceLabel {
  box: Box;
}

/** Coordinates are units of `frameSize`. */
export interface PhotoLayout {
  frameSize: ImageSize;
  /** Extends beyond the frame where the image is cropped. */
  imageBox: Box;
  paths: OverlayPath[];
  labels: PositionedLabel[];
}
