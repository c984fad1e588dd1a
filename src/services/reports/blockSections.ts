import type {
  BarsBlock,
  EstimatesBlock,
  FaceBlock,
  ResultBlock,
  ScaleBlock,
  StatusBlock,
  VerdictBlock,
} from '../results/types';
import { markup } from './markup';
import { renderAnnotatedImage, type ReadImage } from './photoSections';
import { CONTENT_WIDTH, estimateTextHeight, LINE_HEIGHT, type ReportSection } from './reportLayout';

const BLOCK_MARGIN = 9;
const BAR_ROW_HEIGHT = 18;
const FACE_TEXT_WIDTH = CONTENT_WIDTH - 144;
const POSITIVE_MARK = markup`<circle cx="12" cy="12" r="11" fill="#000"/>
  <path d="M7 12l3.5 3.5l6.5-7" stroke="#fff"/>`;
const NEGATIVE_MARK = markup`<circle cx="12" cy="12" r="11"/><path d="M8 8l8 8m0-8l-8 8"/>`;

export const BLOCK_STYLES = markup`
  .mark { width: 24pt; height: 24pt; fill: none; stroke: #000; stroke-width: 2 }
  .track { position: relative; height: 6pt; border-radius: 3pt; background: #ddd }
  .fill { height: 100%; border-radius: 3pt; background: currentColor }
  .scale { padding: 6pt 0 }
  .limit, .knob { position: absolute; top: -3pt; height: 12pt; background: #000 }
  .limit { left: 50%; width: 1.5pt; margin-left: -0.75pt }
  .knob { width: 12pt; margin-left: -6pt; border-radius: 50% }
  .bar { height: ${BAR_ROW_HEIGHT}pt }
  .face { padding: 6pt 0; border-top: 0.75pt solid #ddd }
  .face.alternative { border-color: transparent }
  .face .photo { width: 33pt; height: 33pt }
`;

function renderVerdict({ label, confidence, isPositive }: VerdictBlock): ReportSection {
  const content = markup`
    <div class="row">
      <svg class="mark" viewBox="0 0 24 24">${isPositive ? POSITIVE_MARK : NEGATIVE_MARK}</svg>
      <div class="display grow">${label}</div>
      <div><span class="display">${confidence}</span> <span class="muted">confidence</span></div>
    </div>`;
  return { content, height: 39 };
}

function renderStatus({ title, message }: StatusBlock): ReportSection {
  return {
    content: markup`<div class="title">${title}</div><div>${message}</div>`,
    height: 21 + estimateTextHeight(message, CONTENT_WIDTH) + BLOCK_MARGIN,
  };
}

function renderScale({ fraction, captions: [start, center, end] }: ScaleBlock): ReportSection {
  const content = markup`
    <div class="scale">
      <div class="track">
        <div class="limit"></div><div class="knob" style="left:${fraction * 100}%"></div>
      </div>
    </div>
    <div class="row muted">
      <div class="grow">${start}</div><div>${center}</div><div class="grow end">${end}</div>
    </div>`;
  return { content, height: 42 };
}

function renderBars({ bars }: BarsBlock): ReportSection {
  const rows = bars.map(
    ({ label, value, fraction, isMuted }) => markup`
      <div class="row bar">
        <div style="width:60pt">${label}</div>
        <div class="track grow">
          <div class="fill ${isMuted && 'muted'}" style="width:${fraction * 100}%"></div>
        </div>
        <div class="end" style="width:33pt">${value}</div>
      </div>`,
  );
  return { content: markup`${rows}`, height: bars.length * BAR_ROW_HEIGHT + BLOCK_MARGIN };
}

function renderEstimates({ estimates }: EstimatesBlock): ReportSection {
  const columns = estimates.map(
    ({ label, value, caption }) => markup`
      <div class="grow">
        <div class="muted">${label}</div>
        <div class="title">${value}</div>
        <div class="muted">${caption}</div>
      </div>`,
  );
  return { content: markup`<div class="row">${columns}</div>`, height: 60 };
}

/** Shows enrolled thumbnails only, because each crop would embed the whole photo again. */
async function renderFace(block: FaceBlock, readImage: ReadImage): Promise<ReportSection> {
  const { thumbnail, ordinal, title, subtitle, confidence, isAlternative } = block;
  const image = thumbnail.variant === 'thumbnail' ? await readImage(thumbnail) : undefined;
  const enrolledPhoto = image?.status === 'ready' && renderAnnotatedImage(thumbnail, image.base64);
  const content = markup`
    <div class="row face ${isAlternative && 'alternative'}">
      ${ordinal && markup`<b style="width:15pt">${ordinal}</b>`}
      ${(enrolledPhoto || confidence) && markup`<div class="photo title muted">${enrolledPhoto || '?'}</div>`}
      <div class="grow"><b><bdi>${title}</bdi></b><div class="muted">${subtitle}</div></div>
      ${confidence && markup`<div class="end"><b>${confidence}</b><div class="muted">confidence</div></div>`}
    </div>`;
  return {
    content,
    height: estimateTextHeight(title, FACE_TEXT_WIDTH) + LINE_HEIGHT + 2 * BLOCK_MARGIN,
    minHeight: 0,
  };
}

export async function renderBlock(
  block: ResultBlock,
  readImage: ReadImage,
): Promise<ReportSection> {
  switch (block.kind) {
    case 'verdict':
      return renderVerdict(block);
    case 'status':
      return renderStatus(block);
    case 'scale':
      return renderScale(block);
    case 'bars':
      return renderBars(block);
    case 'estimates':
      return renderEstimates(block);
    case 'face':
      return renderFace(block, readImage);
    case 'metric':
      return {
        content: markup`<div class="row"><div>${block.label}</div><b>${block.value}</b></div>`,
        height: 21,
      };
    case 'heading':
      return { content: markup`<div class="title">${block.text}</div>`, height: 30 };
    case 'note':
      return {
        content: markup`<div class="muted">${block.text}</div>`,
        height: estimateTextHeight(block.text, CONTENT_WIDTH),
      };
  }
}
