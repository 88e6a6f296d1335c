import { addYears } from 'date-fns/addYears';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import type { CalendarDate } from './dates';

const APRIL_INDEX = 3;

export const PRESETS = ['all', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export type Preset = (typeof PRESETS)[number];

/** Both dates are inclusive. */
export interface DateRange {
  from?: CalendarDate;
  to?: CalendarDate;
}

export interface Period extends DateRange {
  name: Preset | 'custom';
}

export function getPresetRange(preset: Preset, today: CalendarDate): DateRange {
  if (preset === 'all') {
    return {};
  }
  if (preset === 'thisMonth' || preset === 'lastMonth') {
    const month = subMonths(parseISO(today), preset === 'lastMonth' ? 1 : 0);
    return toRange(startOfMonth(month), endOfMonth(month));
  }
  return getFinancialYear(today, preset === 'lastYear' ? 1 : 0);
}

/** A financial year starts on 1 April. */
export function getFinancialYear(today: CalendarDate, yearsAgo: number): Required<DateRange> {
  const startYear = subMonths(parseISO(today), APRIL_INDEX).getFullYear() - yearsAgo;
  const start = new Date(startYear, APRIL_INDEX, 1);
  return toRange(start, subDays(addYears(start, 1), 1));
}

/** Sets one bound of `range` to `date`, and the other too if `from` would be after `to`. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: CalendarDate): DateRange {
  const changedRange: DateRange = { ...range, [bound]: date };
  const { from = date, to = date } = changedRange;
  return from > to ? { from: date, to: date } : { from, to };
}

function toRange(from: Date, to: Date): Required<DateRange> {
  return { from: format(from, 'yyyy-MM-dd'), to: format(to, 'yyyy-MM-dd') };
}
