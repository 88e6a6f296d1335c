import { type ReactElement, useState } from 'react';
import type { Period } from '../../lib/periods';
import { PeriodFilter, useFormat } from '../../ui';
import { getReportRange, REPORT_PRESETS, type ReportRange } from './reportDates';

interface PeriodState {
  period: Period;
  range: ReportRange;
  rangeText: string;
  periodFilter: ReactElement;
}

export function usePeriod(initialPeriod: Period): PeriodState {
  const { getToday, formatDate } = useFormat();
  const [period, setPeriod] = useState(initialPeriod);
  const range = getReportRange(period, getToday());
  return {
    period,
    range,
    rangeText: `${formatDate(range.from)} – ${formatDate(range.to)}`,
    periodFilter: <PeriodFilter period={period} presets={REPORT_PRESETS} onChange={setPeriod} />,
  };
}
