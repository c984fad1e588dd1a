import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { RequestErrorNotice } from './Notice';
import { ServerButton } from './ServerButton';

export interface RetryNoticeProps {
  error: unknown;
  onRetry(): void;
}

/** A failed request beside content that is still shown. Renders nothing without an error. */
export function RetryNotice({ error, onRetry }: RetryNoticeProps) {
  if (!error) {
    return null;
  }
  return (
    <View style={styles.stack}>
      <RequestErrorNotice error={error} />
      <ServerButton variant="secondary" label="Retry" icon="rotate-cw" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
