import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { camera } from '../../src/platform/native/camera';
import type { CameraHandle, CameraPreviewProps } from '../../src/platform/types';
import * as visionCamera from './support/fakeVisionCamera';
import { mockAndroid } from './support/mockPlatform';

jest.mock('react-native-vision-camera', () => jest.requireActual('./support/fakeVisionCamera'));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: (value: unknown) => ({
    getBlocking: () => value,
    setBlocking: (nextValue: unknown) => (value = nextValue),
  }),
  scheduleOnRN: (callback: () => void, argument: unknown) =>
    Promise.resolve(argument).then(callback),
}));

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

function renderPreview(overrides: Partial<CameraPreviewProps> = {}) {
  const ref = createRef<CameraHandle>();
  const props: CameraPreviewProps = {
    ref,
    facing: 'front',
    isActive: true,
    hasFrameOutput: true,
    onStarted: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<camera.Preview {...props} />);
  return {
    handle: ref.current as CameraHandle,
    updateProps: (changes: Partial<CameraPreviewProps>) =>
      screen.rerender(<camera.Preview {...props} {...changes} />),
  };
}

afterEach(() => {
  jest.restoreAllMocks();
  visionCamera.liveBuffers.clear();
});

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
])('hasPermission maps the status %s to %s', async (status, expected) => {
  visionCamera.VisionCamera.cameraPermissionStatus = status;
  expect(await camera.hasPermission()).toBe(expected);
});

test('takePhoto resolves to a file URI', async () => {
  expect(await renderPreview().handle.takePhoto()).toBe('file:///temporary/photo.jpg');
});

describe('Preview', () => {
  test('never mirrors the captured pixels', () => {
    renderPreview();
    expect(visionCamera.cameraProps.mirrorMode).toBe('off');
  });

  test('mirrors the front preview on iOS', () => {
    renderPreview();
    expect(screen.root).toHaveStyle(MIRRORED_STYLE);
  });

  test('mirrors the front preview on Android 13', () => {
    mockAndroid(33);
    renderPreview();
    expect(screen.root).toHaveStyle(MIRRORED_STYLE);
  });

  test('leaves mirroring to the system on Android 12', () => {
    mockAndroid(32);
    renderPreview();
    expect(screen.root).not.toHaveStyle(MIRRORED_STYLE);
  });

  test('does not mirror the back preview', () => {
    renderPreview({ facing: 'back' });
    expect(screen.root).not.toHaveStyle(MIRRORED_STYLE);
  });

  test('attaches no frame output unless hasFrameOutput is set', () => {
    renderPreview({ hasFrameOutput: false });
    expect(visionCamera.cameraProps.outputs).toEqual([visionCamera.photoOutput]);
  });

  test('reports a session error', () => {
    const onError = jest.fn();
    const error = new Error('Camera in use');
    renderPreview({ onError });
    visionCamera.cameraProps.onError?.(error);
    expect(onError).toHaveBeenCalledWith(error);
  });
});

describe('captureFrame', () => {
  test('saves the next frame as a JPEG', async () => {
    const capture = renderPreview().handle.captureFrame();
    visionCamera.deliverFrame({ width: 360, height: 480 });
    expect(await capture).toBe('file:///temporary/360x480.jpg');
  });

  test('scales a larger frame down to 640 px', async () => {
    const capture = renderPreview().handle.captureFrame();
    visionCamera.deliverFrame({ width: 1080, height: 1920 });
    expect(await capture).toBe('file:///temporary/360x640.jpg');
  });

  test('copies only the requested frame', async () => {
    const convertFrame = jest.spyOn(visionCamera.HybridFrameConverter, 'convertFrameToImage');
    const { handle } = renderPreview();
    visionCamera.deliverFrame();
    const capture = handle.captureFrame();
    visionCamera.deliverFrame();
    visionCamera.deliverFrame();
    await capture;
    expect(convertFrame).toHaveBeenCalledTimes(1);
  });

  test('disposes of every frame and image', async () => {
    const capture = renderPreview().handle.captureFrame();
    visionCamera.deliverFrame({ width: 1080, height: 1920 });
    visionCamera.deliverFrame();
    await capture;
    expect(visionCamera.liveBuffers.size).toBe(0);
  });

  test('disposes of an image that arrives after the camera has stopped', async () => {
    const capture = renderPreview().handle.captureFrame();
    visionCamera.deliverFrame();
    visionCamera.cameraProps.onStopped?.();
    await expect(capture).rejects.toThrow('the camera stopped');
    expect(visionCamera.liveBuffers.size).toBe(0);
  });

  test('rejects when the frame cannot be converted', async () => {
    jest.spyOn(visionCamera.HybridFrameConverter, 'convertFrameToImage').mockImplementation(() => {
      throw new Error('No pixel buffer');
    });
    const capture = renderPreview().handle.captureFrame();
    visionCamera.deliverFrame();
    await expect(capture).rejects.toThrow('No pixel buffer');
  });

  test.each([{ isActive: false }, { hasFrameOutput: false }, { facing: 'back' as const }])(
    'rejects a pending call when the props change to %j',
    async changes => {
      const { handle, updateProps } = renderPreview();
      const capture = handle.captureFrame();
      updateProps(changes);
      await expect(capture).rejects.toThrow('deactivated');
    },
  );

  test('rejects a pending call on a session error', async () => {
    const capture = renderPreview().handle.captureFrame();
    visionCamera.cameraProps.onError?.(new Error('Camera in use'));
    await expect(capture).rejects.toThrow('Camera in use');
  });

  test('rejects while the camera is inactive', async () => {
    const { handle } = renderPreview({ isActive: false });
    await expect(handle.captureFrame()).rejects.toThrow('isActive');
  });

  test('rejects a second concurrent call', async () => {
    const { handle } = renderPreview();
    const firstCapture = handle.captureFrame();
    await expect(handle.captureFrame()).rejects.toThrow('already pending');
    visionCamera.deliverFrame();
    await firstCapture;
  });
});
