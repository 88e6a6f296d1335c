import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import type { TFunction } from 'i18next';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type CalendarDate, toCalendarDate, toWallTime } from '../lib/dates';
import { formatMoney } from '../lib/money';
import { getNow } from '../lib/serverClock';

export interface Region {
  timeZone: string;
  currency: string;
}

/** The active organization's time zone and currency. */
export const RegionContext = createContext<Region>({ timeZone: 'Asia/Kolkata', currency: 'INR' });

/** An instant, or a calendar date. */
type DateInput = Date | string;

export interface Format extends Region {
  getToday(): CalendarDate;
  formatMoney(paise: number): string;
  /** Takes a date-fns pattern. */
  formatPattern(value: DateInput, pattern: string): string;
  /** "9 Jan 2027" */
  formatDate(value: DateInput): string;
  /** "9 Jan", with the year unless it is the current one. */
  formatShortDate(value: DateInput): string;
  /** "Today", "Yesterday", "Tomorrow", or the short date. */
  formatDay(value: DateInput): string;
  /** "6:42 pm" */
  formatTime(value: DateInput): string;
  /** "9 Jan, 6:42 pm" */
  formatDateTime(value: DateInput): string;
  /** "January 2027" */
  formatMonth(value: DateInput): string;
}

export function useFormat(): Format {
  const { timeZone, currency } = useContext(RegionContext);
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormat({ timeZone, currency }, i18n.language, t), [timeZone, currency, i18n.language, t]);
}

function createFormat(region: Region, language: string, t: TFunction): Format {
  const { timeZone, currency } = region;
  const isHindi = language === 'hi';

  function formatPattern(value: DateInput, pattern: string): string {
    // Hindi has no short month names in everyday use.
    const localPattern = isHindi ? pattern.replace(/\bMMM\b/, 'MMMM') : pattern;
    return format(toWallTime(value, timeZone), localPattern, { locale: isHindi ? hi : enIN });
  }

  function formatShortDate(value: DateInput): string {
    const isThisYear = formatPattern(value, 'yyyy') === formatPattern(getNow(), 'yyyy');
    return formatPattern(value, isThisYear ? 'd MMM' : 'd MMM yyyy');
  }

  function formatDay(value: DateInput): string {
    const dayOffset = differenceInCalendarDays(toWallTime(value, timeZone), toWallTime(getNow(), timeZone));
    const dayName = [t('common.yesterday'), t('common.today'), t('common.tomorrow')][dayOffset + 1];
    // Hindi has one word for yesterday and tomorrow.
    const isAmbiguous = isHindi && dayOffset !== 0;
    return dayName && !isAmbiguous ? dayName : formatShortDate(value);
  }

  const formatTime = (value: DateInput): string => formatPattern(value, isHindi ? 'B h:mm' : 'h:mm aaa');

  return {
    ...region,
    getToday: () => toCalendarDate(getNow(), timeZone),
    formatMoney: paise => formatMoney(paise, currency),
    formatPattern,
    formatDate: value => formatPattern(value, 'd MMM yyyy'),
    formatShortDate,
    formatDay,
    formatTime,
    formatDateTime: value => `${formatShortDate(value)}, ${formatTime(value)}`,
    formatMonth: value => formatPattern(value, 'MMMM yyyy'),
  };
}
