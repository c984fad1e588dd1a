import type { PlatformAdapters } from '../types';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { pdf } from './pdf';
import { sharing } from './sharing';
import { storage } from './storage';
import { viewCapture } from './viewCapture';

export const nativePlatform: PlatformAdapters = {
  camera,
  connectivity,
  DatePicker,
  files,
  gallery,
  haptics,
  imageResizer,
  pdf,
  sharing,
  storage,
  viewCapture,
};
