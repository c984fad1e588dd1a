import type { Box, ImageSize } from '../../types/api';
import { clampValue } from '../../utils/clampValue';
import { expandBox, getBoundingBox, getIntersection } from './boxGeometry';
import { layOutLabels, MIN_NAME_LABEL_WIDTH } from './labelLayout';
import { createMeshPaths } from './meshPaths';
import { createBracketPaths, createDashedBoxPaths } from './strokes';
import type { FaceAnnotation, OverlayPath, PhotoAnnotations, PhotoLayout } from './types';

/** The crop is at least this many times as large as the faces, where the image allows it. */
const MIN_CROP_RATIO = 1.05;
/** The ratio for a crop that cannot cover the frame anyway. */
const LETTERBOX_CROP_RATIO = 1.3;
const EDGE_MARGIN = 3;

/** Centres `focus` in the frame, as far as the image's edges allow. */
function computeImageOffset(imageLength: number, frameLength: number, focus: number): number {
  return imageLength <= frameLength
    ? (frameLength - imageLength) / 2
    : clampValue(frameLength / 2 - focus, frameLength - imageLength, 0);
}

/** Covers the frame with the image, unless that would crop a face. */
function computeImageBox({
  imageSize,
  frameSize,
  faces,
  maxCropRatio = Infinity,
}: PhotoAnnotations): Box {
  const { width, height } = imageSize;
  const focus =
    faces.length > 0 ? getBoundingBox(faces.map(face => face.box)) : toOriginBox(imageSize);
  const computeCropScale = (cropRatio: number) =>
    Math.min(
      frameSize.width / Math.min(focus.w * cropRatio, width),
      frameSize.height / Math.min(focus.h * cropRatio, height),
    );
  const coverScale = Math.max(frameSize.width / width, frameSize.height / height);
  const scale =
    coverScale <= computeCropScale(MIN_CROP_RATIO)
      ? Math.max(coverScale, computeCropScale(maxCropRatio))
      : computeCropScale(LETTERBOX_CROP_RATIO);
  return {
    x: computeImageOffset(width * scale, frameSize.width, (focus.x + focus.w / 2) * scale),
    y: computeImageOffset(height * scale, frameSize.height, (focus.y + focus.h / 2) * scale),
    w: width * scale,
    h: height * scale,
  };
}

function toOriginBox({ width, height }: ImageSize): Box {
  return { x: 0, y: 0, w: width, h: height };
}

function toFrameUnits(face: FaceAnnotation, origin: Box, scale: number): FaceAnnotation {
  const { box, mesh } = face;
  const projectX = (x: number) => origin.x + x * scale;
  const projectY = (y: number) => origin.y + y * scale;
  return {
    ...face,
    box: { x: projectX(box.x), y: projectY(box.y), w: box.w * scale, h: box.h * scale },
    mesh: mesh && {
      ...mesh,
      landmarks: mesh.landmarks.map(([x = 0, y = 0, z = 0]) => [
        projectX(x),
        projectY(y),
        z * scale,
      ]),
    },
  };
}

function createFacePaths({ box, outline, mesh }: FaceAnnotation): OverlayPath[] {
  return [
    ...(mesh ? createMeshPaths(mesh, box.w) : []),
    ...(outline === 'brackets' ? createBracketPaths(box) : []),
    ...(outline === 'dashed' ? createDashedBoxPaths(box) : []),
  ];
}

/** The visible part of the image, or the whole frame when that part is too thin for labels. */
function computeLabelBounds(imageBox: Box, frame: Box): Box {
  const bounds = expandBox(getIntersection(imageBox, frame), -EDGE_MARGIN);
  const isTooThin = bounds.w < MIN_NAME_LABEL_WIDTH || bounds.h < MIN_NAME_LABEL_WIDTH / 2;
  return isTooThin ? expandBox(frame, -EDGE_MARGIN) : bounds;
}

/** Computes the geometry that the result card and the PDF report both draw. */
export function layOutPhoto(annotations: PhotoAnnotations): PhotoLayout {
  const { frameSize, imageSize } = annotations;
  const imageBox = computeImageBox(annotations);
  const scale = imageBox.w / imageSize.width;
  const faces = annotations.faces.map(face => toFrameUnits(face, imageBox, scale));
  return {
    frameSize,
    imageBox,
    paths: faces.flatMap(createFacePaths),
    labels: layOutLabels(faces, computeLabelBounds(imageBox, toOriginBox(frameSize))),
  };
}
