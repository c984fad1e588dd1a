import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** For a state that shares the screen with other content. */
  isCompact?: boolean;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isCompact, children }: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconBadge name={icon} size={isCompact ? 56 : 88} tone="secondary" />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" tone="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  compact: { paddingVertical: 0 },
  title: { marginTop: spacing.md },
  message: { maxWidth: 280 },
  actions: { minWidth: 152, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.lg },
});
