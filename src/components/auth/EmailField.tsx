import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '../FormField';

export function EmailField<Values extends FieldValues>(
  fieldProps: Omit<FormFieldProps<Values>, 'label'>,
) {
  return (
    <FormField
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      textContentType="username"
      enterKeyHint="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
