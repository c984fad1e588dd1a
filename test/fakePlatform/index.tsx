import { posix } from 'node:path';
import { act } from '@testing-library/react-native';
import { View } from 'react-native';
import type {
  DatePickerProps,
  HapticType,
  PdfRequest,
  PlatformAdapters,
  ResizeOptions,
  SharedFile,
} from '../../src/platform/types';
import type { FakeApi } from '../fakeApi';
import { createFakeCamera } from './camera';
import { createFakeFileSystem } from './fileSystem';
import { createFakeGallery } from './gallery';

/** Tests answer it with `fireEvent(picker, 'pick', date)` or `fireEvent(picker, 'cancel')`. */
function DatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

/** Returns in-memory adapters as `platform`, with their controls and what they recorded. */
export function createFakeDevice(api: FakeApi) {
  const fileSystem = createFakeFileSystem(api);
  const camera = createFakeCamera(fileSystem);
  const gallery = createFakeGallery(fileSystem);
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const storage = new Map<string, string>();
  const haptics: HapticType[] = [];
  const resizeRequests: ResizeOptions[] = [];
  const pdfRequests: PdfRequest[] = [];
  const sharedFiles: SharedFile[] = [];

  const platform: PlatformAdapters = {
    camera: camera.adapter,
    gallery: gallery.adapter,
    files: fileSystem.adapter,
    imageResizer: {
      // Every source is a large 3:4 portrait. The copy keeps the source's file name.
      async resizeImage(sourceUri, options) {
        fileSystem.assertTemporaryFileExists(sourceUri);
        resizeRequests.push(options);
        const uri = fileSystem.createTemporaryFile(posix.basename(sourceUri));
        return { uri, width: options.maxSide * 0.75, height: options.maxSide };
      },
    },
    storage: {
      getItem: async key => storage.get(key) ?? null,
      setItem: async (key, value) => void storage.set(key, value),
      removeItem: async key => void storage.delete(key),
    },
    connectivity: {
      addListener(listener) {
        connectivityListeners.add(listener);
        listener(api.isReachable);
        return () => void connectivityListeners.delete(listener);
      },
    },
    haptics: { triggerHaptic: type => void haptics.push(type) },
    DatePicker,
    viewCapture: {
      captureView: async (_view, fileName) => fileSystem.createTemporaryFile(`${fileName}.png`),
    },
    pdf: {
      async createPdf(request) {
        pdfRequests.push(request);
        return fileSystem.createTemporaryFile(`${request.fileName}.pdf`);
      },
    },
    sharing: {
      async shareFile(file) {
        fileSystem.assertTemporaryFileExists(file.uri);
        sharedFiles.push(file);
      },
      deleteSharedCopy: () => Promise.resolve(),
    },
  };

  return {
    platform,
    camera: camera.state,
    gallery: gallery.state,
    storedFiles: fileSystem.storedFiles,
    temporaryFiles: fileSystem.temporaryFiles,
    storage,
    haptics,
    resizeRequests,
    pdfRequests,
    sharedFiles,
    setOnline(isOnline: boolean): void {
      api.isReachable = isOnline;
      act(() => connectivityListeners.forEach(listener => listener(isOnline)));
    },
  };
}
