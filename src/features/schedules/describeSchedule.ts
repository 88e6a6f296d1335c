import type { TFunction } from 'i18next';
import type { Frequency, ScheduleStatus, ScheduleSummary } from '../../api';
import type { Tone } from '../../theme';
import type { Format, PillProps } from '../../ui';

export const LAST_DAY = 31;

const STATUS_TONES: Record<ScheduleStatus, Tone> = { active: 'success', paused: 'warning', ended: 'neutral' };

/** "Monday", or "15th". */
export function formatScheduleDay(t: TFunction, { formatPattern }: Format, frequency: Frequency, day: number): string {
  // January 2024 has 31 days and starts on a Monday.
  return formatPattern(
    `2024-01-${String(day).padStart(2, '0')}`,
    frequency === 'weekly' ? 'EEEE' : t('schedules.dayOfMonthPattern'),
  );
}

export function getRecurrenceText(
  t: TFunction,
  format: Format,
  { frequency, day }: Pick<ScheduleSummary, 'frequency' | 'day'>,
): string {
  const dayName = formatScheduleDay(t, format, frequency, day);
  return t(`schedules.recurrence.${day === LAST_DAY ? 'lastDay' : frequency}`, { dayName });
}

export function getStatusPill(t: TFunction, status: ScheduleStatus): PillProps {
  return { label: t(`schedules.status.${status}`), tone: STATUS_TONES[status] };
}
