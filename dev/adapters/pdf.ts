import axios from 'axios';
import type { PdfAdapter } from '../../src/platform/types';
import { createTemporaryFile } from './temporaryFiles';

/** A page cannot print to a file, so the preview's server does: see `server/pdfPlugin.ts`. */
export const pdf: PdfAdapter = {
  async createPdf(request) {
    const { data } = await axios.post<Blob>('/pdf', request, { responseType: 'blob' });
    return createTemporaryFile(data);
  },
};
