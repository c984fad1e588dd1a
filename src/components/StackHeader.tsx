import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../config/theme';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  /** An `IconButton` at the right edge. */
  action?: ReactNode;
  /** Shows "Close" in place of "Back". */
  isModal?: boolean;
}

export function StackHeader({ title, action, isModal }: StackHeaderProps) {
  const navigation = useStackNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'x' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" isCentered numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
