import type { Box, ImageSize } from '../../types/api';
import { toPercentagePosition } from '../overlays/boxGeometry';
import { LABEL_METRICS } from '../overlays/labelLayout';
import { layOutPhoto } from '../overlays/photoLayout';
import type { OverlayPath, PositionedLabel } from '../overlays/types';
import { FRAME_WIDTH, MISSING_PHOTO_MESSAGES } from '../results/resultPhotos';
import type { ResultPhoto } from '../results/types';
import type { MissingImageStatus } from '../storage/createImageCache';
import { markup, type Markup } from './markup';
import { CONTENT_WIDTH, type ReportSection } from './reportLayout';

export type EmbeddedImage = { status: 'ready'; base64: string } | { status: MissingImageStatus };

export type ReadImage = (photo: ResultPhoto) => Promise<EmbeddedImage>;

const POINTS_PER_UNIT = CONTENT_WIDTH / FRAME_WIDTH;
const LABEL_FONT_SIZE = 13;
const PHOTO_MARGIN = 15;

export const PHOTO_STYLES = markup`
  .photo {
    position: relative; display: flex; align-items: center; justify-content: center;
    overflow: hidden; border-radius: 6pt; background: #eee;
  }
  .photo img, .photo svg, .slot { position: absolute }
  .photo svg { left: 0; top: 0; width: 100%; height: 100% }
  .slot { display: flex; align-items: center; justify-content: center }
  .label {
    display: flex; gap: ${LABEL_METRICS.gap}pt; max-width: 100%; padding: 3pt 8pt;
    border: 0.75pt solid #000; border-radius: 15pt; color: #fff; background: #000;
    white-space: nowrap; font-size: ${LABEL_FONT_SIZE}pt; line-height: 18pt; font-weight: 700;
  }
  .label.inverse { color: #000; background: #fff }
  .label bdi { overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
`;

function formatPosition(box: Box, frameSize: ImageSize): string {
  return Object.entries(toPercentagePosition(box, frameSize))
    .map(declaration => declaration.join(':'))
    .join(';');
}

function renderPath({ d, fill, stroke, strokeWidth, strokeDasharray = 'none' }: OverlayPath) {
  return markup`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"
    stroke-dasharray="${strokeDasharray}"/>`;
}

function renderLabel(
  { box, ordinal, name, confidence, isInverse }: PositionedLabel,
  frameSize: ImageSize,
) {
  return markup`
    <div class="slot" style="${formatPosition(box, frameSize)}">
      <div class="label ${isInverse && 'inverse'}">
        ${ordinal}${ordinal && name && '.'} ${name && markup`<bdi>${name}</bdi>`} ${confidence}
      </div>
    </div>`;
}

/** Fills its parent, which has the class `photo` and the aspect ratio of the photo's frame. */
export function renderAnnotatedImage(photo: ResultPhoto, base64: string): Markup {
  const { frameSize, imageBox, paths, labels } = layOutPhoto(photo);
  return markup`
    <img alt="" style="${formatPosition(imageBox, frameSize)}" src="data:image/jpeg;base64,${base64}">
    <svg viewBox="0 0 ${frameSize.width} ${frameSize.height}"
      stroke-linecap="round" stroke-linejoin="round">${paths.map(renderPath)}</svg>
    ${labels.map(label => renderLabel(label, frameSize))}`;
}

async function renderPhoto(photo: ResultPhoto, readImage: ReadImage): Promise<Markup> {
  const image = await readImage(photo);
  const { width, height } = photo.frameSize;
  const content =
    image.status === 'ready'
      ? renderAnnotatedImage(photo, image.base64)
      : MISSING_PHOTO_MESSAGES[image.status];
  return markup`<div class="photo muted"
    style="width:${width * POINTS_PER_UNIT}pt;height:${height * POINTS_PER_UNIT}pt">${content}</div>`;
}

export async function renderPhotoSection(
  photos: ResultPhoto[],
  readImage: ReadImage,
): Promise<ReportSection> {
  const frames = await Promise.all(photos.map(photo => renderPhoto(photo, readImage)));
  const heights = photos.map(({ frameSize }) => frameSize.height * POINTS_PER_UNIT + PHOTO_MARGIN);
  return {
    content: markup`<div class="row">${frames}</div>`,
    height: Math.ceil(Math.max(0, ...heights)),
  };
}
