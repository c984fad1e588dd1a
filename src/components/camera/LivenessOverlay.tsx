import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { CameraSession } from '../../hooks/useCameraSession';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLivenessCheck } from '../../hooks/useLivenessCheck';
import type { CameraFacing } from '../../platform/types';
import { countCompletedTurns, TURN_COUNT } from '../../services/tracking/headTurnChallenge';
import type { LivenessSession } from '../../services/tracking/livenessSession';
import type { Side } from '../../types/api';
import { clampValue } from '../../utils/clampValue';
import { ProgressBar } from '../ProgressBar';
import { ServerButton } from '../ServerButton';
import { CameraPanel } from './CameraPanel';
import { CameraPrompt } from './CameraPrompt';
import { FaceGuide } from './FaceGuide';
import { getLivenessHint, getLivenessPrompt } from './livenessPrompts';
import { getWaitingPrompt, HINT_PROMPTS } from './prompts';
import { SubmissionErrorPanel } from './SubmissionErrorPanel';

/** The subject's left is the screen's left only in the mirrored front preview. */
const SCREEN_SIDES: Record<CameraFacing, Record<Side, Side>> = {
  front: { left: 'left', right: 'right' },
  back: { left: 'right', right: 'left' },
};

function getArrowSide(session: LivenessSession, facing: CameraFacing): Side | undefined {
  const pose = session.phase === 'challenge' ? session.challenge.expectedPose : 'center';
  return pose === 'center' ? undefined : SCREEN_SIDES[facing][pose];
}

/** From 0 to `TURN_COUNT`, with the turn in progress in tenths, so that noise moves nothing. */
function getTurnProgress(session: LivenessSession): number {
  return 'challenge' in session
    ? countCompletedTurns(session.challenge) + Math.floor(session.challenge.turnFraction * 10) / 10
    : 0;
}

/** Holds the state that changes with every frame, so that the preview does not re-render. */
export function LivenessOverlay({ camera }: { camera: CameraSession }) {
  const { session, isTracking, error, resendRequest, restartCheck } = useLivenessCheck(camera);
  const isOnline = useIsOnline();
  const isInterrupted = session.phase === 'interrupted';
  const hint = useDebouncedValue(getLivenessHint(session));
  const problemPrompt = getWaitingPrompt(camera, isOnline) ?? (hint && HINT_PROMPTS[hint]);
  const prompt = (isTracking && problemPrompt) || getLivenessPrompt(session, camera.facing);
  const turnProgress = getTurnProgress(session);

  return (
    <>
      <FaceGuide
        isHighlighted={session.phase === 'positioning' && session.steadyRun !== null}
        progress={turnProgress / TURN_COUNT}
        arrowSide={getArrowSide(session, camera.facing)}
      />
      {error ? (
        <SubmissionErrorPanel error={error} onResend={resendRequest} onRestart={restartCheck} />
      ) : (
        <CameraPanel
          actions={
            isInterrupted && (
              <ServerButton label="Try again" icon="rotate-cw" onPress={restartCheck} />
            )
          }
        >
          <CameraPrompt {...prompt} />
          {!isInterrupted && <TurnSteps turnProgress={turnProgress} />}
        </CameraPanel>
      )}
    </>
  );
}

function TurnSteps({ turnProgress }: { turnProgress: number }) {
  return (
    <View style={styles.steps}>
      {Array.from({ length: TURN_COUNT }, (_, index) => (
        <ProgressBar
          key={index}
          fraction={clampValue(turnProgress - index, 0, 1)}
          style={styles.step}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  step: { width: 64 },
});
