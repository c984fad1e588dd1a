import { toBlob } from 'html-to-image';
import type { ViewCaptureAdapter } from '../../src/platform/types';
import { createTemporaryFile } from './temporaryFiles';

const PHONE_PIXEL_RATIO = 3;

export const viewCapture: ViewCaptureAdapter = {
  async captureView(view, fileName) {
    // Under react-native-web, the ref of a View is its DOM element.
    const png =
      view instanceof HTMLElement && (await toBlob(view, { pixelRatio: PHONE_PIXEL_RATIO }));
    if (!png) {
      throw new Error(`The view for ${fileName} could not be rendered to a PNG.`);
    }
    return createTemporaryFile(png);
  },
};
