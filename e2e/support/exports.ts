import type { Page } from '@playwright/test';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getButton } from './actions';

/** Presses the export button and returns the path of the file that reached the share sheet. */
export async function exportFile(page: Page, format: 'PNG' | 'PDF'): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download', {
      predicate: candidate => candidate.suggestedFilename().startsWith('likeness-'),
      // The preview's stand-in takes far longer than a phone to capture a tall card.
      timeout: 0,
    }),
    getButton(page, `Export ${format}`).click(),
  ]);
  return download.path();
}

/** Exports a PDF and returns the text of each page, with one space between columns. */
export async function exportPdfPages(page: Page): Promise<string[]> {
  const url = await exportFile(page, 'PDF');
  const pdf = await getDocument({ url, verbosity: VerbosityLevel.ERRORS }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    pageTexts.push(items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''));
  }
  return pageTexts;
}
