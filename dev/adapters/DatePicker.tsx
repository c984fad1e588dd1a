import { formatISO, parseISO } from 'date-fns';
import type { DatePickerProps } from '../../src/platform/types';

function formatInputDate(date: Date | undefined): string | undefined {
  return date && formatISO(date, { representation: 'date' });
}

export function DatePicker({ label, value, maximumDate, onPick, onCancel }: DatePickerProps) {
  function submitDate(input: HTMLInputElement) {
    if (input.validity.valid) {
      onPick(parseISO(input.value));
    }
  }

  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      required
      defaultValue={formatInputDate(value)}
      // The minimum makes a partly typed year, such as 0020, invalid.
      min="1970-01-01"
      max={formatInputDate(maximumDate)}
      onChange={event => submitDate(event.currentTarget)}
      onKeyDown={event => {
        if (event.key === 'Enter') {
          submitDate(event.currentTarget);
        } else if (event.key === 'Escape') {
          onCancel();
        }
      }}
      style={{
        height: 50,
        padding: '0 16px',
        border: 0,
        borderRadius: 16,
        font: '16px Inter-Regular',
      }}
    />
  );
}
