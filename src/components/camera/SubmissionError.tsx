import { isRetryableError, type ApiError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ServerButton } from '../ServerButton';
import { CameraPrompt } from './CameraPrompt';

interface SubmissionErrorProps {
  error: ApiError;
  /** Sends the same capture again. */
  onResend(): void;
  /** Discards the capture and returns to the camera. */
  onRestart(): void;
}

export function SubmissionError({ error, onResend, onRestart }: SubmissionErrorProps) {
  return (
    <>
      <CameraPrompt {...getErrorMessage(error)} />
      {isRetryableError(error) ? (
        <ButtonRow>
          <Button label="Start again" variant="secondary" onPress={onRestart} />
          <ServerButton label="Retry" icon="rotate-cw" onPress={onResend} />
        </ButtonRow>
      ) : (
        <Button label="Try again" icon="rotate-cw" onPress={onRestart} />
      )}
    </>
  );
}
