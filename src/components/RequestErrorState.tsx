import { isRetryableError } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/errorMessages';
import { EmptyState } from './EmptyState';
import { ServerButton } from './ServerButton';

interface RequestErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Replaces content that could not be loaded. */
export function RequestErrorState({ error, onRetry }: RequestErrorStateProps) {
  const { title, advice } = getErrorMessage(error);
  const isRetryable = isRetryableError(error);
  return (
    <EmptyState icon={isRetryable ? 'cloud-off' : 'circle-slash'} title={title} message={advice}>
      {isRetryable && <ServerButton label="Retry" icon="rotate-cw" onPress={onRetry} />}
    </EmptyState>
  );
}
