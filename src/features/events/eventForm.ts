import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import type { EventCreate } from '../../api';
import { toInstant, toWallTime } from '../../lib/dates';
import { getNow } from '../../lib/serverClock';
import { createRequiredTextRule, optionalTextRule } from '../../ui';

export const MAX_LENGTHS = { title: 80, place: 200, description: 2000 };
const DATE_PATTERN = 'yyyy-MM-dd';
const TIME_PATTERN = 'HH:mm';

export type EventContent = Omit<EventCreate, 'id'>;

/** Dates and times are as a clock in the organization's time zone shows them. */
export interface EventTimes {
  startDate: string;
  startTime: string;
  endDate: string;
  endTime: string;
}

export interface EventFormValues extends EventTimes {
  title: string;
  place: string;
  description: string;
}

export function createEventSchema(t: TFunction, timeZone: string, isRequest: boolean) {
  const fields = z.object({
    title: createRequiredTextRule(t('events.form.titleRequired')),
    place: optionalTextRule,
    description: optionalTextRule,
    startDate: z.string(),
    startTime: z.string(),
    endDate: z.string(),
    endTime: z.string(),
  });
  return z.pipe(
    fields.check(
      z.refine(times => getEnd(times, timeZone) > getStart(times, timeZone), {
        path: ['endTime'],
        message: t('events.form.endBeforeStart'),
      }),
      z.refine(times => !isRequest || getStart(times, timeZone) > getNow(), {
        path: ['startTime'],
        message: t('events.form.startPassed'),
      }),
    ),
    z.transform(({ title, place, description, ...times }): EventContent => ({
      title,
      place,
      description,
      startsAt: getStart(times, timeZone).toISOString(),
      endsAt: getEnd(times, timeZone).toISOString(),
    })),
  );
}

export function getStart(times: Pick<EventTimes, 'startDate' | 'startTime'>, timeZone: string): Date {
  return toInstant(times.startDate, times.startTime, timeZone);
}

function getEnd(times: EventTimes, timeZone: string): Date {
  return toInstant(times.endDate, times.endTime, timeZone);
}

export function getEmptyValues(now: Date, timeZone: string): EventFormValues {
  const tomorrow = format(addDays(toWallTime(now, timeZone), 1), DATE_PATTERN);
  const times = { startDate: tomorrow, startTime: '11:00', endDate: tomorrow, endTime: '12:00' };
  return { title: '', place: '', description: '', ...times };
}

export function toFormValues(content: EventContent, timeZone: string): EventFormValues {
  return {
    title: content.title,
    place: content.place ?? '',
    description: content.description ?? '',
    ...toTimes(new Date(content.startsAt), new Date(content.endsAt), timeZone),
  };
}

/** The same day and time of the next month, or of the first later month in which that is after `now`. */
export function getRepeatValues(content: EventContent, now: Date, timeZone: string): EventFormValues {
  const values = toFormValues(content, timeZone);
  for (let monthCount = 1; ; monthCount++) {
    const startDate = format(addMonths(toWallTime(values.startDate, timeZone), monthCount), DATE_PATTERN);
    const times = moveStart(values, { startDate }, timeZone);
    if (getStart(times, timeZone) > now) {
      return { ...values, ...times };
    }
  }
}

/** Moves the end with the start, so that the duration stays. An end that was not after the start is unchanged. */
export function moveStart(times: EventTimes, change: Partial<EventTimes>, timeZone: string): EventTimes {
  const durationMs = getEnd(times, timeZone).getTime() - getStart(times, timeZone).getTime();
  const start = getStart({ ...times, ...change }, timeZone);
  return toTimes(start, durationMs > 0 ? new Date(start.getTime() + durationMs) : getEnd(times, timeZone), timeZone);
}

function toTimes(start: Date, end: Date, timeZone: string): EventTimes {
  const formatInZone = (instant: Date, pattern: string): string => format(toWallTime(instant, timeZone), pattern);
  return {
    startDate: formatInZone(start, DATE_PATTERN),
    startTime: formatInZone(start, TIME_PATTERN),
    endDate: formatInZone(end, DATE_PATTERN),
    endTime: formatInZone(end, TIME_PATTERN),
  };
}
