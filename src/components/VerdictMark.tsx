import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../config/theme';
import { Icon } from './Icon';
import { InverseContext } from './InverseContext';

const ICON_SIZE_RATIO = 0.6;

/** A filled tick for a positive verdict, and an outlined cross for a negative one. */
export function VerdictMark({ isPositive, size }: { isPositive: boolean; size: number }) {
  return (
    <View style={[styles.mark, isPositive && styles.filled, { width: size, height: size }]}>
      <InverseContext value={isPositive}>
        <Icon name={isPositive ? 'check' : 'x'} size={Math.round(size * ICON_SIZE_RATIO)} />
      </InverseContext>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  filled: { backgroundColor: colors.primary },
});
