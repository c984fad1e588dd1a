import { useEffect, useMemo } from 'react';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { usePlatform } from '../platform/PlatformContext';
import {
  applyWinkFrame,
  INITIAL_WINK_SESSION,
  listWinkFiles,
  restartWinkSession,
} from '../services/tracking/winkSession';
import type { CheckRequest } from '../store/api/checksApi';
import { useAccount } from './useAccount';
import type { CameraSession } from './useCameraSession';
import { useCheckSubmission } from './useCheckSubmission';
import { useFrameStream } from './useFrameStream';
import { useStateWithFiles } from './useStateWithFiles';

const CONFIRMATION_VISIBILITY_MS = 1000;

/** Watches for a wink, sends the frame that showed it, and opens the Result once it is confirmed. */
export function useWinkCapture(camera: CameraSession) {
  const navigation = useStackNavigation();
  const { haptics } = usePlatform();
  const { thresholds } = useAccount();
  const [session, updateSession] = useStateWithFiles(INITIAL_WINK_SESSION, listWinkFiles);
  const { capturedUri } = session;

  const isStreaming = useFrameStream(camera, !capturedUri, frame =>
    updateSession(current => applyWinkFrame(current, frame, thresholds), frame.uri),
  );

  const request = useMemo<CheckRequest | null>(
    () => (capturedUri ? { type: 'wink', imageUris: { image: capturedUri } } : null),
    [capturedUri],
  );
  const { operation, error, resendRequest } = useCheckSubmission(request);
  const result = operation?.type === 'wink' ? operation.resultJson : undefined;

  useEffect(() => {
    if (!isStreaming) {
      updateSession(current => (current.capturedUri ? current : restartWinkSession(current)));
    }
  }, [isStreaming, updateSession]);

  useEffect(() => {
    if (capturedUri) {
      haptics.triggerHaptic('selection');
    }
  }, [capturedUri, haptics]);

  useEffect(() => {
    if (!operation) {
      return;
    }
    if (!result?.confirmed) {
      haptics.triggerHaptic('warning');
      return;
    }
    const timer = setTimeout(
      () => navigation.replace('Result', { operationId: operation.id, isNew: true }),
      CONFIRMATION_VISIBILITY_MS,
    );
    return () => clearTimeout(timer);
  }, [operation, result, haptics, navigation]);

  const restartCapture = () => updateSession(restartWinkSession);
  return { session, result, error, resendRequest, restartCapture };
}
