import { estimateTextWidth } from '../../utils/estimateTextWidth';
import { markup, type Markup } from './markup';

/** Lengths are PDF points. The width is A4's, rounded to a whole number of CSS pixels. */
export const PAGE_WIDTH = 594;
export const PAGE_MARGIN = 45;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
const FONT_SIZE = 10;
export const LINE_HEIGHT = 15;

/** The phone cannot measure HTML, so each part of a report states its height. */
export interface ReportSection {
  content: Markup;
  height: number;
  /** Set when `height` is an upper estimate, so that the spare space goes to the page's end. */
  minHeight?: number;
}

// The fixed body width makes iOS and Android print at the same scale.
const BASE_STYLES = markup`
  @page { margin: 0 }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  html, body { margin: 0; width: ${PAGE_WIDTH}pt; -webkit-text-size-adjust: none }
  body {
    color: #000; background: #fff; overflow-wrap: anywhere; word-break: break-word;
    font: ${FONT_SIZE}pt/${LINE_HEIGHT}pt -apple-system, Roboto, Arial, sans-serif;
    font-variant-ligatures: no-common-ligatures;
  }
  bdi { white-space: pre-wrap }
  section { break-inside: avoid; page-break-inside: avoid }
  .page { padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0 }
  .page + .page { break-before: page; page-break-before: always }
  .row { display: flex; align-items: center; justify-content: space-between; gap: 12pt }
  .row > * { flex: none }
  .row > .grow { flex: 1; min-width: 0 }
  .end { text-align: right }
  .muted { color: #595959 }
  .display { font-size: 21pt; line-height: 27pt; font-weight: 700 }
  .title { font-size: 15pt; line-height: 21pt; font-weight: 700 }
  .header { padding-bottom: 9pt; border-bottom: 1.5pt solid #000 }
`;

/** An upper estimate. Wrapped text gets one more line for the space lost at word breaks. */
export function estimateTextHeight(text: string, columnWidth: number): number {
  const lineCount = Math.ceil(estimateTextWidth(text, FONT_SIZE) / columnWidth);
  return (lineCount > 1 ? lineCount + 1 : 1) * LINE_HEIGHT;
}

export function sumHeights(sections: ReportSection[]): number {
  return sections.reduce((sum, { height }) => sum + height, 0);
}

export function renderHeader(title: string, subtitle: string): ReportSection {
  const content = markup`
    <div class="header">
      <div class="row"><div class="display">${title}</div><b>Likeness</b></div>
      <div class="muted">${subtitle}</div>
    </div>`;
  return { content, height: 66 };
}

/** Sections can grow, so text that exceeds its estimate is never clipped. */
export function renderDocument(title: string, styles: Markup, pages: ReportSection[][]): string {
  const renderSection = ({ content, height, minHeight = height }: ReportSection) =>
    markup`<section style="min-height:${minHeight}pt">${content}</section>`;
  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
        <title>${title}</title>
        <style>${BASE_STYLES}${styles}</style>
      </head>
      <body>${pages.map(page => markup`<div class="page">${page.map(renderSection)}</div>`)}</body>
    </html>`.html;
}
