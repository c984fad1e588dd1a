import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../config/theme';

/** A screen's scrolling body, with the screen margin and a gap between its children. */
export function ScrollContent({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
});
