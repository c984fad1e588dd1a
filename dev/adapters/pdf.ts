import type { PdfAdapter } from '../../src/platform/types';
import { createTemporaryFile } from './temporaryFiles';

/** A page cannot print to a file, so the preview's server does: see `server/pdfPlugin.ts`. */
export const pdf: PdfAdapter = {
  async createPdf(request) {
    const response = await fetch('/pdf', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
    });
    if (!response.ok) {
      throw new Error(`POST /pdf returned status ${response.status}.`);
    }
    return createTemporaryFile(await response.blob());
  },
};
