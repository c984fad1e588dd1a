import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { textColors } from '../../config/theme';
import type { DatePickerProps } from '../types';

export function DatePicker({ label, onPick, onCancel, ...dateProps }: DatePickerProps) {
  // Android's dialog discards the user's selection whenever a callback's identity changes.
  const callbacks = useRef({ onPick, onCancel });
  useEffect(() => {
    callbacks.current = { onPick, onCancel };
  });
  const handlePick = useCallback((_: unknown, date: Date) => callbacks.current.onPick(date), []);
  const handleDismiss = useCallback(() => callbacks.current.onCancel(), []);

  return (
    <DateTimePicker
      {...dateProps}
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="dark"
      accentColor={textColors.tertiary}
      onValueChange={handlePick}
      onDismiss={handleDismiss}
    />
  );
}
