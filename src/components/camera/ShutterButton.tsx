import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { PressableSurface } from '../PressableSurface';
import { Spinner } from '../Spinner';

const DIAMETER = 62;

interface ShutterButtonProps {
  /** Shows progress in the button and ignores presses. */
  isLoading: boolean;
  onPress(): void;
}

export function ShutterButton({ isLoading, onPress }: ShutterButtonProps) {
  return (
    <View style={[styles.ring, isLoading && styles.loadingRing]}>
      <PressableSurface
        label="Take photo"
        onPress={() => onPress()}
        disabled={isLoading}
        aria-busy={isLoading}
        isInverse={!isLoading}
        hitSlop={spacing.sm}
        style={styles.button}
      >
        {isLoading && <Spinner />}
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.primary,
  },
  loadingRing: { borderColor: colors.inputBorder },
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
