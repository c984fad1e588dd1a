import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import type { Prompt } from './prompts';

/** The current instruction. The screen reader speaks it each time it changes. */
export function CameraPrompt({ title, advice, icon, isBusy }: Prompt) {
  useAnnouncement(`${title}. ${advice}`);
  return (
    <View accessible style={styles.prompt}>
      <View style={styles.titleRow}>
        {isBusy && <Spinner />}
        {icon && <Icon name={icon} size={24} />}
        <AppText variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="detail" tone="secondary" isCentered>
        {advice}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
