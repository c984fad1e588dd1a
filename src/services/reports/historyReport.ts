import type { PdfRequest } from '../../platform/types';
import type { Operation, Thresholds } from '../../types/api';
import { formatCount } from '../../utils/formatCount';
import { formatTimestamp } from '../../utils/formatDates';
import { formatDateSelection } from '../history/dateRanges';
import type { OperationFilter } from '../history/operationFilter';
import { describeOperation, OPERATION_LABELS } from '../results/describeOperation';
import { formatExportFileName } from './exportFileName';
import { markup } from './markup';
import {
  CONTENT_WIDTH,
  estimateTextHeight,
  PAGE_MARGIN,
  PAGE_WIDTH,
  renderDocument,
  renderHeader,
  sumHeights,
  type ReportSection,
} from './reportLayout';

const A4_HEIGHT = 842;
/** The page number goes in the bottom margin. */
const MAX_CONTENT_HEIGHT = A4_HEIGHT - 2 * PAGE_MARGIN - 9;
const ROW_PADDING = 6;
const OUTCOME_WIDTH = 243;
const PARTIAL_NOTE =
  'Partial report: made without a connection, from the entries saved on this phone.';

const HISTORY_STYLES = markup`
  .entry { display: flex; padding: 2.25pt 0; border-top: 0.75pt solid #ddd; font-size: 9pt }
  .entry.columns { border-color: transparent; font-weight: 700 }
  .entry > :nth-child(1) { width: 144pt }
  .entry > :nth-child(2) { width: 60pt }
  .entry > :nth-child(3) { width: ${OUTCOME_WIDTH}pt }
  .entry > :nth-child(4) { flex: 1; text-align: right }
  .page-number { padding-top: 9pt; font-size: 9pt }
`;

interface HistoryReportOptions {
  filter: OperationFilter;
  thresholds: Thresholds;
  /** The entries come from the phone's cache, so the server may have more. */
  isPartial: boolean;
}

type Cells = [time: string, type: string, outcome: string, confidence: string];

function renderRow(cells: Cells, className = 'entry'): ReportSection {
  return {
    content: markup`<div class="${className}">${cells.map(cell => markup`<div>${cell}</div>`)}</div>`,
    height: estimateTextHeight(cells[2], OUTCOME_WIDTH) + ROW_PADDING,
    minHeight: 0,
  };
}

function renderEntry(operation: Operation, thresholds: Thresholds): ReportSection {
  const { outcome, confidenceLabel } = describeOperation(operation, { thresholds });
  return renderRow([
    formatTimestamp(operation.createdAt),
    OPERATION_LABELS[operation.type],
    outcome,
    confidenceLabel,
  ]);
}

function renderSummary(text: string): ReportSection {
  return {
    content: markup`<b>${text}</b>`,
    height: estimateTextHeight(text, CONTENT_WIDTH) + ROW_PADDING,
  };
}

function formatFilter({ type, search, from, to }: OperationFilter): string {
  const dates =
    from && to
      ? formatDateSelection({ firstDay: new Date(from), lastDay: new Date(Date.parse(to) - 1) })
      : 'All dates';
  const types = type ? `${OPERATION_LABELS[type]} only` : 'All types';
  return [types, dates, ...(search ? [`Name search “${search}”`] : [])].join(' · ');
}

/** Repeats the column headings on each page, and never splits a row. */
function paginateRows(introduction: ReportSection[], rows: ReportSection[]): ReportSection[][] {
  const headings = renderRow(['Time', 'Type', 'Outcome', 'Confidence'], 'entry columns');
  let page = [...introduction, headings];
  const pages = [page];
  for (const row of rows) {
    if (sumHeights(page) + row.height > MAX_CONTENT_HEIGHT) {
      page = [headings];
      pages.push(page);
    }
    page.push(row);
  }
  return pages;
}

function renderPageNumber(pageNumber: number, pageCount: number): ReportSection {
  const content = markup`<div class="page-number muted end">Page ${pageNumber} of ${pageCount}</div>`;
  return { content, height: 0 };
}

export function createHistoryReport(
  operations: Operation[],
  { filter, thresholds, isPartial }: HistoryReportOptions,
): PdfRequest {
  const title = 'History report';
  const exportedAt = new Date();
  const introduction = [
    renderHeader(title, `Exported ${formatTimestamp(exportedAt)}`),
    renderSummary(
      `${formatCount(operations.length, 'entry', 'entries')} · ${formatFilter(filter)}`,
    ),
    ...(isPartial ? [renderSummary(PARTIAL_NOTE)] : []),
  ];
  const rows = operations.map(operation => renderEntry(operation, thresholds));
  const pages = paginateRows(introduction, rows);
  const numberedPages = pages.map((page, index) => [
    ...page,
    renderPageNumber(index + 1, pages.length),
  ]);
  return {
    html: renderDocument(title, HISTORY_STYLES, numberedPages),
    fileName: formatExportFileName('history', exportedAt),
    pageWidth: PAGE_WIDTH,
    pageHeight: A4_HEIGHT,
  };
}
