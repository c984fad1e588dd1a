import { text } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import type { Connect, Plugin } from 'vite';
import type { PdfRequest } from '../../src/platform/types.ts';
import { getChromiumLaunchOptions } from './chromium.ts';

const POINTS_PER_INCH = 72;

async function printPdf({ html, pageWidth, pageHeight }: PdfRequest): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: `${pageWidth / POINTS_PER_INCH}in`,
      height: `${pageHeight / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

function addPdfRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/pdf', (request, response, next) => {
    // This content type needs a CORS preflight, so other sites cannot call the route.
    if (request.headers['content-type'] !== 'application/json') {
      return next();
    }
    text(request)
      .then(body => printPdf(JSON.parse(body)))
      .then(pdf => response.setHeader('Content-Type', 'application/pdf').end(pdf))
      .catch(next);
  });
}

/** Answers `POST /pdf`, whose body is a `PdfRequest`, with the PDF that Chromium prints. */
export const pdfPlugin: Plugin = {
  name: 'likeness:pdf',
  configureServer: addPdfRoute,
  configurePreviewServer: addPdfRoute,
};
