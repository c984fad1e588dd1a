import type { PdfRequest } from '../../platform/types';
import type { Operation } from '../../types/api';
import { formatTimestamp } from '../../utils/formatDates';
import { describeOperation, OPERATION_LABELS } from '../results/describeOperation';
import { listAllBlocks } from '../results/resultBlocks';
import type { DescriptionOptions } from '../results/types';
import { BLOCK_STYLES, renderBlock } from './blockSections';
import { formatExportFileName } from './exportFileName';
import { markup } from './markup';
import { PHOTO_STYLES, renderPhotoSection, type ReadImage } from './photoSections';
import { PAGE_MARGIN, PAGE_WIDTH, renderDocument, renderHeader, sumHeights } from './reportLayout';

/** One continuous page, as tall as its content. */
export async function createResultReport(
  operation: Operation,
  options: DescriptionOptions,
  readImage: ReadImage,
): Promise<PdfRequest> {
  const description = describeOperation(operation, options);
  const title = `${OPERATION_LABELS[operation.type]} report`;
  const sections = await Promise.all([
    renderHeader(title, `${formatTimestamp(operation.createdAt)} · Reference ${operation.id}`),
    renderPhotoSection(description.photos, readImage),
    ...listAllBlocks(description).map(block => renderBlock(block, readImage)),
  ]);
  return {
    html: renderDocument(title, markup`${PHOTO_STYLES}${BLOCK_STYLES}`, [sections]),
    fileName: formatExportFileName(operation.type, operation.createdAt),
    pageWidth: PAGE_WIDTH,
    // Print engines can rotate a page that is wider than it is tall.
    pageHeight: Math.max(sumHeights(sections) + 2 * PAGE_MARGIN, PAGE_WIDTH),
  };
}
