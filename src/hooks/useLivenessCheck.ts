import { useEffect, useMemo } from 'react';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { usePlatform } from '../platform/PlatformContext';
import {
  createChallenge,
  isRestarting,
  pickRandomDirections,
} from '../services/tracking/headTurnChallenge';
import {
  applyLivenessFrame,
  INITIAL_LIVENESS_SESSION,
  interruptSession,
  listLivenessFiles,
  startChallenge,
  type LivenessSession,
} from '../services/tracking/livenessSession';
import type { CheckRequest } from '../store/api/checksApi';
import { useAccount } from './useAccount';
import type { CameraSession } from './useCameraSession';
import { useCheckSubmission } from './useCheckSubmission';
import { useFrameStream } from './useFrameStream';
import { useFrontalPhoto } from './useFrontalPhoto';
import { useIsOnline } from './useIsOnline';
import { useStateWithFiles } from './useStateWithFiles';

function createRequest(session: LivenessSession): CheckRequest | null {
  if (session.phase !== 'finished') {
    return null;
  }
  return {
    type: 'liveness',
    imageUris: { image: session.photoUri, challengeFrames: session.challenge.frameUris },
    fields: { challengeDirections: session.challenge.directions },
  };
}

/** Runs a liveness session on the camera, submits it and opens the Result. */
export function useLivenessCheck(camera: CameraSession) {
  const navigation = useStackNavigation();
  const { haptics } = usePlatform();
  const { thresholds } = useAccount();
  const isOnline = useIsOnline();
  const [session, updateSession] = useStateWithFiles(INITIAL_LIVENESS_SESSION, listLivenessFiles);

  const isTracking = session.phase === 'positioning' || session.phase === 'challenge';
  const isStreaming = useFrameStream(camera, isTracking, frame =>
    updateSession(current => applyLivenessFrame(current, frame, thresholds), frame.uri),
  );

  useFrontalPhoto(camera, session.phase === 'positioning' && session.isReady, photoUri => {
    const challenge = createChallenge(pickRandomDirections(), pickRandomDirections());
    const inputs = { photoUri, challenge, startedAt: Date.now() };
    updateSession(current => startChallenge(current, inputs), photoUri);
  });

  useEffect(() => {
    if (!isStreaming) {
      const cameraReason = camera.isActive ? 'cameraSwitched' : 'focusLost';
      updateSession(current => interruptSession(current, isOnline ? cameraReason : 'offline'));
    }
  }, [isStreaming, isOnline, camera.isActive, updateSession]);

  const expectedPose = session.phase === 'challenge' ? session.challenge.expectedPose : null;
  const isWrongTurn = session.phase === 'challenge' && isRestarting(session.challenge);
  useEffect(() => {
    if (expectedPose) {
      haptics.triggerHaptic(isWrongTurn ? 'warning' : 'selection');
    }
  }, [expectedPose, isWrongTurn, haptics]);

  const request = useMemo(() => createRequest(session), [session]);
  const { operation, error, resendRequest } = useCheckSubmission(request);
  useEffect(() => {
    if (operation) {
      navigation.replace('Result', { operationId: operation.id, isNew: true });
    }
  }, [operation, navigation]);

  const restartCheck = () => updateSession(() => INITIAL_LIVENESS_SESSION);
  return { session, isTracking, error, resendRequest, restartCheck };
}
