import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const MINUTES_PER_HOUR = 60;

// Constructing a formatter is slow on Hermes, and History formats one time per row.
const timeFormatter = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatTime(isoDate: string): string {
  return timeFormatter.format(new Date(isoDate));
}

export function formatDay(isoDate: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, isoDate);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(isoDate, isSameYear(isoDate, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

export function formatDayAndTime(isoDate: string, now: Date): string {
  return `${formatDay(isoDate, now)}, ${formatTime(isoDate)}`;
}

/** Relative within the last hour, absolute before it. */
export function formatAge(isoDate: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, isoDate);
  if (minuteCount === 0) return 'just now';
  if (minuteCount > 0 && minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;
  return formatDayAndTime(isoDate, now);
}
