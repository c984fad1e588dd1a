import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

type DateValue = Date | number | string;

export function formatDate(date: DateValue): string {
  return format(date, 'd MMM yyyy');
}

export function formatTime(date: DateValue): string {
  return format(date, 'HH:mm');
}

/** The phone's offset at `date`, such as "UTC+1" or "UTC+5:30". */
function formatUtcOffset(date: DateValue): string {
  return format(date, 'O').replace('GMT', 'UTC');
}

export function formatTimestamp(date: DateValue): string {
  return `${formatDate(date)}, ${formatTime(date)} (${formatUtcOffset(date)})`;
}

export function formatRelativeDay(date: DateValue, today: DateValue): string {
  const relativeName = ['Today', 'Yesterday'][differenceInCalendarDays(today, date)];
  return relativeName ?? (isSameYear(date, today) ? format(date, 'EEE d MMM') : formatDate(date));
}
