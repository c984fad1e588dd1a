import { isRetryableError, type ApiError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ServerButton } from '../ServerButton';
import { CameraPanel } from './CameraPanel';
import { CameraPrompt } from './CameraPrompt';

interface SubmissionErrorPanelProps {
  error: ApiError;
  /** Sends the same capture again. */
  onResend(): void;
  /** Discards the capture and returns to the camera. */
  onRestart(): void;
}

export function SubmissionErrorPanel({ error, onResend, onRestart }: SubmissionErrorPanelProps) {
  const actions = isRetryableError(error) ? (
    <ButtonRow>
      <Button label="Start again" variant="secondary" onPress={onRestart} />
      <ServerButton label="Retry" icon="rotate-cw" onPress={onResend} />
    </ButtonRow>
  ) : (
    <Button label="Try again" icon="rotate-cw" onPress={onRestart} />
  );
  return (
    <CameraPanel actions={actions}>
      <CameraPrompt {...getErrorMessage(error)} />
    </CameraPanel>
  );
}
