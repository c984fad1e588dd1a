import type { CameraFacing } from '../../platform/types';
import {
  countCompletedTurns,
  isRestarting,
  TURN_COUNT,
  type Challenge,
} from '../../services/tracking/headTurnChallenge';
import type { InterruptionReason, LivenessSession } from '../../services/tracking/livenessSession';
import type { PositioningHint } from '../../services/tracking/positioning';
import type { Prompt } from './prompts';

const INTERRUPTION_CAUSES: Record<InterruptionReason, string> = {
  slowConnection: 'The connection was too slow to follow the turns.',
  offline: 'The connection was lost.',
  focusLost: 'You left the app during the check.',
  cameraSwitched: 'The camera was switched during the check.',
  noFace: 'The face went out of view.',
  tooFar: 'The face moved too far away.',
  tooDark: 'It became too dark to see the face.',
};

function getChallengePrompt(challenge: Challenge, facing: CameraFacing): Prompt {
  if (isRestarting(challenge)) {
    return { title: 'That was the other way', advice: 'Look straight ahead to start again.' };
  }
  const { expectedPose } = challenge;
  const turnCount = countCompletedTurns(challenge);
  if (expectedPose === 'center') {
    return { title: 'Look straight ahead', advice: `Step ${turnCount} of ${TURN_COUNT} done` };
  }
  // With the back camera the operator reads the screen, and the subject cannot see it.
  const instruction = facing === 'front' ? 'Turn your head' : 'Ask them to turn to their';
  return {
    title: `${instruction} ${expectedPose}`,
    advice: challenge.isTurnIncomplete
      ? 'A little further'
      : `Step ${turnCount + 1} of ${TURN_COUNT}`,
  };
}

export function getLivenessHint(session: LivenessSession): PositioningHint | null {
  if (session.phase === 'challenge' && session.challenge.expectedPose === 'center') {
    // A head that has turned into profile is not detected, and the prompt already corrects that.
    return session.hint === 'noFace' ? null : session.hint;
  }
  return 'hint' in session ? session.hint : null;
}

export function getLivenessPrompt(session: LivenessSession, facing: CameraFacing): Prompt {
  switch (session.phase) {
    case 'positioning':
      return { title: 'Hold still', advice: 'A photo first, then three head turns.' };
    case 'challenge':
      return getChallengePrompt(session.challenge, facing);
    case 'finished':
      return { title: 'Checking liveness', advice: 'You can relax now.', isBusy: true };
    case 'interrupted':
      return {
        title: 'Check stopped',
        advice: `${INTERRUPTION_CAUSES[session.reason]} No result was recorded.`,
      };
  }
}
