import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InputBox, type InputBoxProps } from './InputBox';

export interface FormFieldProps<Values extends FieldValues> extends InputBoxProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the input until an error replaces it. */
  hint?: string;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FormFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  useAnnouncement(error?.message);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" tone="secondary">
        {label}
      </AppText>
      <InputBox
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        boxStyle={error && styles.invalid}
      />
      {error ? (
        <View accessible role="alert" style={styles.error}>
          <Icon name="circle-alert" size={16} />
          <AppText variant="caption" style={styles.errorText}>
            {error.message}
          </AppText>
        </View>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" tone="tertiary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  invalid: { borderColor: colors.primary },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  errorText: { flexShrink: 1 },
});
