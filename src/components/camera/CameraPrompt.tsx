import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Spinner } from '../Spinner';
import { VerdictMark } from '../VerdictMark';
import type { Prompt } from './prompts';

/** The current instruction. The screen reader speaks it each time it changes. */
export function CameraPrompt({ title, advice, isPositive, isBusy }: Prompt) {
  useAnnouncement(`${title}. ${advice}`);
  return (
    <View accessible style={styles.prompt}>
      <View style={styles.titleRow}>
        {isBusy && <Spinner />}
        {isPositive !== undefined && <VerdictMark isPositive={isPositive} size={26} />}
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
