import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { CameraAdapter, CameraFacing, CameraPreviewProps } from '../../src/platform/types';
import type { FakeFileSystem } from './fileSystem';

const FRAME_INTERVAL_MS = 50;

interface FakeCameraState {
  /** With `prompt`, the app has no permission until it asks for it. */
  permission: 'granted' | 'prompt' | 'denied';
  /** When set, the preview reports this error and does not start. */
  startError: Error | null;
  /** When set, `takePhoto` and `captureFrame` reject with this error. */
  captureError: Error | null;
  /** Null while the camera is off. */
  activeFacing: CameraFacing | null;
  frameCount: number;
  settingsOpenCount: number;
}

export function createFakeCamera({ createTemporaryFile }: FakeFileSystem) {
  const state: FakeCameraState = {
    permission: 'granted',
    startError: null,
    captureError: null,
    activeFacing: null,
    frameCount: 0,
    settingsOpenCount: 0,
  };

  function captureFile(fileName: string): string {
    if (state.captureError || !state.activeFacing) {
      throw state.captureError ?? new Error('The camera is not active.');
    }
    return createTemporaryFile(fileName);
  }

  function startCamera(facing: CameraFacing): () => void {
    state.activeFacing = facing;
    return () => {
      state.activeFacing = null;
    };
  }

  function Preview({
    ref,
    facing,
    isActive,
    hasFrameOutput,
    onStarted,
    onError,
  }: CameraPreviewProps) {
    const reportStart = useEffectEvent(onStarted);
    const reportError = useEffectEvent(onError);

    useImperativeHandle(
      ref,
      () => ({
        takePhoto: async () => captureFile('photo.jpg'),
        async captureFrame() {
          if (!hasFrameOutput) {
            throw new Error('captureFrame requires hasFrameOutput.');
          }
          await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
          return captureFile(`frame-${++state.frameCount}.jpg`);
        },
      }),
      [hasFrameOutput],
    );

    useEffect(() => {
      if (!isActive) {
        return;
      }
      if (state.startError) {
        reportError(state.startError);
        return;
      }
      const stopCamera = startCamera(facing);
      reportStart();
      return stopCamera;
    }, [facing, isActive]);

    return <View testID="camera-preview" />;
  }

  const adapter: CameraAdapter = {
    hasPermission: async () => state.permission === 'granted',
    async requestPermission() {
      if (state.permission === 'prompt') {
        state.permission = 'granted';
      }
      return state.permission === 'granted';
    },
    async openSystemSettings() {
      state.settingsOpenCount++;
    },
    Preview,
  };

  return { adapter, state };
}
