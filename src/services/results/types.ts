import type { Thresholds } from '../../types/api';
import type { MeshStyle, PhotoAnnotations } from '../overlays/types';
import type { ImageVariant } from '../storage/createImageCache';

export interface ResultPhoto extends PhotoAnnotations {
  /** Undefined when the server has erased the image. */
  imageRef: string | undefined;
  variant: ImageVariant;
}

export interface VerdictBlock {
  kind: 'verdict';
  label: string;
  confidence: string;
  isPositive: boolean;
}

/** Why an operation has no result. */
export interface StatusBlock {
  kind: 'status';
  title: string;
  message: string;
  isPending: boolean;
}

/** A value on a track, with the threshold at the track's centre. */
export interface ScaleBlock {
  kind: 'scale';
  fraction: number;
  captions: [start: string, center: string, end: string];
}

export interface BarsBlock {
  kind: 'bars';
  bars: { label: string; value: string; fraction: number; isMuted?: boolean }[];
}

export interface EstimatesBlock {
  kind: 'estimates';
  estimates: { label: string; value: string; caption: string }[];
}

export interface FaceBlock {
  kind: 'face';
  thumbnail: ResultPhoto;
  ordinal?: number;
  title: string;
  subtitle: string;
  confidence?: string;
  personId?: string;
  /** A second candidate for the face of the preceding block. */
  isAlternative?: boolean;
}

export type ResultBlock =
  | VerdictBlock
  | StatusBlock
  | ScaleBlock
  | BarsBlock
  | EstimatesBlock
  | FaceBlock
  | { kind: 'metric'; label: string; value: string }
  | { kind: 'heading'; text: string }
  | { kind: 'note'; text: string };

export interface FaceSection {
  header: FaceBlock;
  blocks: ResultBlock[];
}

/** The wording and annotations of an operation, for its card, its history row and its reports. */
export interface ResultDescription {
  /** The verdict in one line, with the matched names. */
  outcome: string;
  /** The confidence of `outcome`, or the status of an operation that has no result. */
  confidenceLabel: string;
  isPositive: boolean;
  photos: ResultPhoto[];
  /** The screen shows the selected section, and exports show them all. They precede `blocks`. */
  faceSections?: FaceSection[];
  blocks: ResultBlock[];
}

export interface DescriptionOptions {
  thresholds: Thresholds;
  meshStyle?: MeshStyle;
  /** Absent in exports, where no face is highlighted. */
  selectedFaceIndex?: number;
}

export interface DescriptionContext extends DescriptionOptions {
  imageRefs: string[];
}
