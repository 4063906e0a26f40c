import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** Formats an ISO `timestamp` in local time: "Today, 10:42" or "6 Jan 2027, 09:14". */
export function formatTimestamp(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays === 0) return format(date, "'Today', HH:mm");
  if (ageInDays === 1) return format(date, "'Yesterday', HH:mm");
  return format(date, 'd MMM yyyy, HH:mm');
}

/** Formats `date` in local time with its offset, for readers in other time zones. */
export function formatZonedTimestamp(date: Date): string {
  return format(date, "d MMM yyyy, HH:mm '(UTC'xxx')'");
}

export function formatFilenameTimestamp(date: Date): string {
  return format(date, 'yyyyMMdd-HHmm');
}
