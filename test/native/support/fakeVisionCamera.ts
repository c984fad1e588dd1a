/** Stands in for react-native-vision-camera, and delivers frames on demand. */
import type { CameraViewProps } from 'react-native-vision-camera';

interface Size {
  width: number;
  height: number;
}

/** The frames and images that have not been disposed of. */
export const liveBuffers = new Set<object>();

function createBuffer({ width, height }: Size) {
  const buffer = { width, height, dispose: (): boolean => liveBuffers.delete(buffer) };
  liveBuffers.add(buffer);
  return buffer;
}

function createImage(size: Size): object {
  return {
    ...createBuffer(size),
    resize: (width: number, height: number) => createImage({ width, height }),
    saveToTemporaryFileAsync: async (format: string) =>
      `/temporary/${size.width}x${size.height}.${format}`,
  };
}

export const photoOutput = {
  capturePhotoToFile: async () => ({ filePath: '/temporary/photo.jpg' }),
};
export const frameOutput: { onFrame(frame: object): void } = { onFrame: () => {} };

export const CommonResolutions = {};
export const VisionCamera = { cameraPermissionStatus: 'not-determined' };
export const HybridFrameConverter = { convertFrameToImage: createImage };

export const usePhotoOutput = () => photoOutput;

export function useFrameOutput({ onFrame }: typeof frameOutput) {
  frameOutput.onFrame = onFrame;
  return frameOutput;
}

export let cameraProps: CameraViewProps;

export function Camera(props: CameraViewProps) {
  cameraProps = props;
  return null;
}

export function deliverFrame(size: Size = { width: 480, height: 640 }) {
  frameOutput.onFrame(createBuffer(size));
}
