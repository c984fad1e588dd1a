import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../services/api/errorMessages';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  title: string;
  advice?: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** An inline message that the screen reader speaks when it appears. */
export function Notice({ title, advice, icon = 'triangle-alert', style }: NoticeProps) {
  useAnnouncement(advice ? `${title}. ${advice}` : title);
  return (
    <View accessible role="alert" style={[styles.notice, style]}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {advice !== undefined && (
          <AppText variant="caption" tone="secondary">
            {advice}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Renders nothing when there is no error. */
export function RequestErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice {...getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  texts: { flexShrink: 1 },
});
