import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';
import type { ScheduleSummary } from '../../../api';
import type { CalendarDate } from '../../../lib/dates';
import { createAmountRule, optionalTextRule, toAmountText } from '../../../ui';
import type { ScheduleTerms } from '../api';

export const FREQUENCIES = ['monthly', 'weekly'] as const;
export const CATEGORIES = ['savings', 'fee', 'other'] as const;

export const createScheduleSchema = (t: TFunction) =>
  z.object({
    amount: createAmountRule(t),
    category: z.enum(CATEGORIES),
    frequency: z.enum(FREQUENCIES),
    // Separate values, so that switching the frequency loses neither.
    dayOfMonth: z.number(),
    weekday: z.number(),
    startDate: z.string(),
    note: optionalTextRule,
  });

type ScheduleFormValues = z.input<ReturnType<typeof createScheduleSchema>>;
type ValidScheduleForm = z.output<ReturnType<typeof createScheduleSchema>>;
export type ScheduleFormControl = Control<ScheduleFormValues, unknown, ValidScheduleForm>;

export function getInitialValues(today: CalendarDate, schedule?: ScheduleSummary): ScheduleFormValues {
  return {
    amount: schedule ? toAmountText(schedule.amountPaise) : '',
    category: CATEGORIES.find(category => category === schedule?.category) ?? 'savings',
    frequency: schedule?.frequency ?? 'monthly',
    dayOfMonth: schedule?.day ?? parseISO(today).getDate(),
    weekday: schedule?.day ?? getISODay(parseISO(today)),
    startDate: today,
    note: schedule?.note ?? '',
  };
}

export function toTerms(form: ValidScheduleForm, scheduleId?: string): ScheduleTerms {
  const { category, frequency, startDate, note } = form;
  const body = { amountPaise: form.amount, day: frequency === 'weekly' ? form.weekday : form.dayOfMonth, note };
  return scheduleId ? { scheduleId, body } : { scheduleId: null, body: { ...body, category, frequency, startDate } };
}
