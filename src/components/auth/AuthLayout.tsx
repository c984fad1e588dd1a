import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { StackHeader } from '../StackHeader';
import { BrandMark } from './BrandMark';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** The first screen of the stack shows the app's mark in place of a back button. */
  isInitialRoute?: boolean;
  children: ReactNode;
  /** Sits at the bottom, and scrolls with the form so that it leaves room for the keyboard. */
  secondaryAction?: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  isInitialRoute,
  children,
  secondaryAction,
}: AuthLayoutProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <Screen header={isInitialRoute ? <View style={styles.topGap} /> : <StackHeader />}>
      <ScrollContent contentContainerStyle={[styles.content, { paddingBottom }]}>
        {isInitialRoute && (
          <View style={styles.mark}>
            <BrandMark />
          </View>
        )}
        <View style={styles.heading}>
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText tone="secondary">{subtitle}</AppText>
        </View>
        {children}
        <View style={styles.secondaryAction}>{secondaryAction}</View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topGap: { height: spacing.md },
  content: { gap: spacing.lg },
  mark: { flexGrow: 1, justifyContent: 'flex-end' },
  heading: { gap: spacing.sm, marginVertical: spacing.sm },
  secondaryAction: { flexGrow: 3, justifyContent: 'flex-end' },
});
