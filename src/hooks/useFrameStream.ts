import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';
import { startFrameStream } from '../services/tracking/startFrameStream';
import { trackFrame } from '../services/tracking/trackFrame';
import type { StreamFrame } from '../services/tracking/types';
import type { CameraSession } from './useCameraSession';
import { useIsOnline } from './useIsOnline';

/**
 * Streams frames while `isEnabled`, the camera is running and the phone is online, and returns
 * whether it is streaming. `onFrame` becomes the owner of each frame's file.
 */
export function useFrameStream(
  { handle, reportFailure }: CameraSession,
  isEnabled: boolean,
  onFrame: (frame: StreamFrame) => void,
): boolean {
  const services = useServices();
  const isStreaming = useIsOnline() && isEnabled && handle !== null;
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (!isStreaming) {
      return;
    }
    return startFrameStream({
      captureFrame: () => handle.captureFrame(),
      trackFrame: (uri, signal) => trackFrame(services, uri, signal),
      deleteFile: uri => services.platform.files.deleteTemporaryFile(uri),
      onFrame: frame => handleFrame(frame),
      onCameraFailure: reportFailure,
    });
  }, [isStreaming, handle, services, reportFailure]);

  return isStreaming;
}
