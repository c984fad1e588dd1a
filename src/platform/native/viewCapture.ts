import { captureRef } from 'react-native-view-shot';
import type { ViewCaptureAdapter } from '../types';
import { toFileUri } from './fileUri';

export const viewCapture: ViewCaptureAdapter = {
  async captureView(view, fileName) {
    // Without useRenderInContext, iOS returns a blank image for a very tall view.
    return toFileUri(await captureRef(view, { format: 'png', fileName, useRenderInContext: true }));
  },
};
