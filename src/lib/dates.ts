import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** YYYY-MM-DD, the same in every time zone. */
export type CalendarDate = string;

/**
 * Returns a Date whose local fields show `value`. An instant is shown as a clock in `timeZone` shows it, and a
 * calendar date as it is written.
 */
export function toWallTime(value: Date | string, timeZone: string): Date {
  const isCalendarDate = typeof value === 'string' && !value.includes('T');
  return isCalendarDate ? parseISO(value) : toZonedTime(new Date(value), timeZone);
}

export function toCalendarDate(value: Date | string, timeZone: string): CalendarDate {
  return format(toWallTime(value, timeZone), 'yyyy-MM-dd');
}

/** `time` is HH:mm. */
export function toInstant(date: CalendarDate, time: string, timeZone: string): Date {
  return fromZonedTime(`${date}T${time}:00`, timeZone);
}
