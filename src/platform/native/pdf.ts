import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfAdapter } from '../types';
import { toFileUri } from './fileUri';

export const pdf: PdfAdapter = {
  async createPdf({ html, fileName, pageWidth, pageHeight }) {
    const { filePath } = await generatePDF({
      html,
      fileName,
      // Android truncates the page size, which would move the last line to a second page.
      width: Math.ceil(pageWidth),
      height: Math.ceil(pageHeight),
      // iOS defaults to a padded cream page without CSS backgrounds.
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    return toFileUri(filePath);
  },
};
