import type { CalendarDate } from '../../lib/dates';
import { type DateRange, getFinancialYear, getPresetRange, type Period } from '../../lib/periods';

export const REPORT_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export const CUTOFF_NAMES = ['today', 'lastMonth', 'lastYear', 'custom'] as const;

const STATEMENT_YEAR_COUNT = 5;

export type ReportRange = Required<DateRange>;
export type ReportDates = ReportRange | { date: CalendarDate };

/** The date of a report that shows balances. */
export interface Cutoff {
  name: (typeof CUTOFF_NAMES)[number];
  date: CalendarDate;
}

const getEarlierDate = (first: CalendarDate, second: CalendarDate): CalendarDate => (first < second ? first : second);

/** Ends no later than the current month, so that a chart has no future months but this month's dues all count. */
export function getReportRange({ from, to }: DateRange, today: CalendarDate): ReportRange {
  const monthEnd = getPresetRange('thisMonth', today).to ?? today;
  return { from: from ?? today, to: getEarlierDate(to ?? today, monthEnd) };
}

/** The last day of `period`, or `today` if that is earlier. */
export function getCutoff({ name, to }: Period, today: CalendarDate): Cutoff {
  if (!to || to >= today) {
    return { name: 'today', date: today };
  }
  return { name: name === 'lastMonth' || name === 'lastYear' ? name : 'custom', date: to };
}

/** The latest financial years, named like "2026–27". The first is the current one, which ends on `today`. */
export function listStatementYears(today: CalendarDate): { name: string; range: ReportRange }[] {
  return Array.from({ length: STATEMENT_YEAR_COUNT }, (_, yearsAgo) => {
    const { from, to } = getFinancialYear(today, yearsAgo);
    return { name: `${from.slice(0, 4)}–${to.slice(2, 4)}`, range: { from, to: getEarlierDate(to, today) } };
  });
}
