import type { CameraSession } from '../../hooks/useCameraSession';
import type { PositioningHint } from '../../services/tracking/positioning';
import type { WinkHint } from '../../services/tracking/winkSession';

export interface Prompt {
  title: string;
  advice: string;
  /** Set when `title` is a verdict. */
  isPositive?: boolean;
  isBusy?: boolean;
}

/** Each text fits one line at 360 points, so that a hint does not move the face guide. */
export const HINT_PROMPTS: Record<WinkHint | PositioningHint, Prompt> = {
  noFace: { title: 'No face in view', advice: 'Fit your face inside the oval.' },
  tooFar: { title: 'Move closer', advice: 'Your face should fill the oval.' },
  tooDark: { title: 'Find more light', advice: 'Face a window or a lamp.' },
  notFrontal: { title: 'Face the camera', advice: 'Look straight into the lens.' },
  slowConnection: { title: 'Slow connection', advice: 'Move to where the signal is stronger.' },
  noWink: { title: 'Keep the other eye wide open', advice: 'Hold the wink, and try not to smile.' },
};

export const STARTING_PROMPT: Prompt = {
  title: 'Starting the camera',
  advice: 'This takes a moment.',
  isBusy: true,
};

const OFFLINE_PROMPT: Prompt = {
  title: 'Waiting for a connection',
  advice: 'This check starts when you’re back online.',
};

/** Says why no frames are being tracked, or returns null when they are. */
export function getWaitingPrompt(camera: CameraSession, isOnline: boolean): Prompt | null {
  if (!isOnline) {
    return OFFLINE_PROMPT;
  }
  return camera.status === 'running' ? null : STARTING_PROMPT;
}
