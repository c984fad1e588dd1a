import { addDays, isSameDay, startOfDay, subDays } from 'date-fns';
import { formatDate } from '../../utils/formatDates';

/** Local days, both inclusive. */
export interface DayRange {
  firstDay: Date;
  lastDay: Date;
}

/** A range relative to today, so that it moves at midnight. */
interface DatePreset {
  label: string;
  firstDaysAgo: number;
  lastDaysAgo: number;
}

export type DateSelection = DatePreset | DayRange;

export const DATE_PRESETS: DatePreset[] = [
  { label: 'Today', firstDaysAgo: 0, lastDaysAgo: 0 },
  { label: 'Yesterday', firstDaysAgo: 1, lastDaysAgo: 1 },
  { label: 'Last 7 days', firstDaysAgo: 6, lastDaysAgo: 0 },
  { label: 'Last 30 days', firstDaysAgo: 29, lastDaysAgo: 0 },
];

export function toDayRange(selection: DateSelection, today: Date | number): DayRange {
  return 'label' in selection
    ? {
        firstDay: subDays(today, selection.firstDaysAgo),
        lastDay: subDays(today, selection.lastDaysAgo),
      }
    : selection;
}

/** The half-open interval `[from, to)` that the API takes. */
export function toInterval({ firstDay, lastDay }: DayRange) {
  return {
    from: startOfDay(firstDay).toISOString(),
    to: startOfDay(addDays(lastDay, 1)).toISOString(),
  };
}

export function formatDateSelection(selection: DateSelection): string {
  if ('label' in selection) {
    return selection.label;
  }
  const { firstDay, lastDay } = selection;
  return isSameDay(firstDay, lastDay)
    ? formatDate(firstDay)
    : `${formatDate(firstDay)} – ${formatDate(lastDay)}`;
}
