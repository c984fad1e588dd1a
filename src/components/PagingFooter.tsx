import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { RequestErrorNotice } from './Notice';
import { ServerButton } from './ServerButton';
import { Spinner } from './Spinner';

interface PagingFooterProps {
  isLoading: boolean;
  error: unknown;
  onRetry(): void;
}

/** The end of a paged list: progress for the next page, or its error with Retry. */
export function PagingFooter({ isLoading, error, onRetry }: PagingFooterProps) {
  if (isLoading) {
    return (
      <View style={styles.footer}>
        <Spinner />
      </View>
    );
  }
  if (!error) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <RequestErrorNotice error={error} />
      <ServerButton variant="secondary" label="Retry" icon="rotate-cw" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm, paddingVertical: spacing.md } });
