import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { PressableSurface } from '../PressableSurface';

interface ConsentCheckboxProps {
  personName: string;
  isChecked: boolean;
  isDisabled: boolean;
  onChange(isChecked: boolean): void;
}

export function ConsentCheckbox({
  personName,
  isChecked,
  isDisabled,
  onChange,
}: ConsentCheckboxProps) {
  const statement = `${personName} has agreed to have this photo stored and used to recognize them.`;
  return (
    <PressableSurface
      role="checkbox"
      aria-checked={isChecked}
      label={statement}
      onPress={() => onChange(!isChecked)}
      disabled={isDisabled}
      style={[cardStyles.card, styles.row]}
    >
      <View aria-hidden style={styles.frame}>
        <Checkbox
          value={isChecked}
          color={colors.surface}
          style={[styles.checkbox, !isChecked && styles.unchecked]}
        />
      </View>
      <AppText variant="detail" style={styles.statement}>
        {statement}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  // The library's tick is always white, so the box stays dark inside a white frame.
  frame: {
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  checkbox: { width: spacing.xl, height: spacing.xl },
  unchecked: { opacity: 0 },
  statement: { flex: 1 },
});
