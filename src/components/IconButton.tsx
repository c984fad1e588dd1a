import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../config/theme';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPrimary,
  isDisabled,
  style,
}: IconButtonProps) {
  return (
    <PressableSurface
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      isInverse={isPrimary && !isDisabled}
      style={[styles.button, style]}
    >
      <Icon name={icon} tone={isDisabled ? 'disabled' : 'primary'} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
