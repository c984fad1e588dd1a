import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type TextTone } from '../config/theme';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.44;

interface IconBadgeProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** A decorative icon on a grey disc. */
export function IconBadge({ name, size = sizes.avatar, tone }: IconBadgeProps) {
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size * ICON_SIZE_RATIO)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
