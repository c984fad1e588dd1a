import type { View } from 'react-native';
import type { PdfRequest, PlatformAdapters } from '../../platform/types';
import type { ResultPhoto } from '../results/types';
import type { Services } from '../ServicesContext';
import type { EmbeddedImage } from './photoSections';

export async function readCachedImage(
  { imageCache, platform }: Services,
  { imageRef, variant }: ResultPhoto,
): Promise<EmbeddedImage> {
  if (imageRef === undefined) {
    return { status: 'removed' };
  }
  const image = await imageCache.loadImage(imageRef, variant);
  return image.status === 'ready'
    ? { status: 'ready', base64: await platform.files.readBase64(image.path) }
    : image;
}

/** The sharing adapter hands over its own copy, so the file can be deleted when it resolves. */
export async function sharePdf(
  { pdf, sharing, files }: PlatformAdapters,
  request: PdfRequest,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return;
  }
  const uri = await pdf.createPdf(request);
  try {
    if (!signal.aborted) {
      await sharing.shareFile({
        uri,
        fileName: `${request.fileName}.pdf`,
        mimeType: 'application/pdf',
      });
    }
  } finally {
    await files.deleteTemporaryFile(uri);
  }
}

interface PngRequest {
  view: View;
  /** Without an extension. */
  fileName: string;
  onSaved(): void;
}

export async function saveAndSharePng(
  { viewCapture, gallery, sharing, files }: PlatformAdapters,
  { view, fileName, onSaved }: PngRequest,
  signal: AbortSignal,
): Promise<void> {
  const uri = await viewCapture.captureView(view, fileName);
  try {
    if (!signal.aborted) {
      await gallery.saveImage(uri);
      onSaved();
      await sharing.shareFile({ uri, fileName: `${fileName}.png`, mimeType: 'image/png' });
    }
  } finally {
    await files.deleteTemporaryFile(uri);
  }
}
