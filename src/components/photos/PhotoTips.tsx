import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const TIPS: { icon: IconName; text: string }[] = [
  { icon: 'scan-face', text: 'Face the camera' },
  { icon: 'sun', text: 'Use even light' },
  { icon: 'glasses', text: 'Take off sunglasses and masks' },
];

export function PhotoTips() {
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="bodyStrong">
        For the best result
      </AppText>
      {TIPS.map(({ icon, text }) => (
        <View key={text} style={styles.tip}>
          <Icon name={icon} size={18} tone="secondary" />
          <AppText variant="detail" tone="secondary" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: spacing.sm },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
});
