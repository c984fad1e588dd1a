import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { ModalOverlay, type ModalControlProps } from './ModalOverlay';

export interface CenteredDialogProps extends ModalControlProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function CenteredDialog({ title, message, children, ...modalProps }: CenteredDialogProps) {
  const marginBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <ModalOverlay {...modalProps} justifyContent="center">
      <View style={[styles.panel, { marginBottom }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          <View style={styles.texts}>
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText variant="detail" tone="secondary" isCentered>
              {message}
            </AppText>
          </View>
          {children}
        </ScrollView>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '90%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  body: { gap: spacing.lg, padding: spacing.screen },
  texts: { gap: spacing.sm, paddingTop: spacing.xs },
});
