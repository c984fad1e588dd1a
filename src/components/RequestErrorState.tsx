import { useIsOnline } from '../hooks/useIsOnline';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { isRetryableError } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface RequestErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Replaces content that could not be loaded. */
export function RequestErrorState({ error, onRetry }: RequestErrorStateProps) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { title, advice } = getErrorMessage(error);

  if (!isRetryableError(error)) {
    return (
      <EmptyState icon="circle-slash" title={title} message={advice}>
        <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        title="Not available offline"
        message="This will load when you’re back online."
      />
    );
  }
  return (
    <EmptyState icon="cloud-off" title={title} message={advice}>
      <Button label="Retry" icon="rotate-cw" onPress={onRetry} />
    </EmptyState>
  );
}
