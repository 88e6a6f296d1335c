import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';
import type { PaymentCreate } from '../../../api';
import { type CalendarDate, toCalendarDate, toInstant, toWallTime } from '../../../lib/dates';
import { getNow } from '../../../lib/serverClock';
import { createAmountRule, createRequiredTextRule, optionalTextRule, toAmountText } from '../../../ui';
import { hasCounterparty } from '../parties';

/** A payout (`from_org`) is never chosen: it starts from its due. */
export const SELECTABLE_DIRECTIONS = ['to_org', 'to_member', 'from_member'] as const;
export const METHODS = ['upi', 'cash', 'bank_transfer', 'cheque'] as const;

/** `maxAmountPaise` is the open amount of a payout's due. */
export const createPaymentSchema = (t: TFunction, maxAmountPaise = Infinity) =>
  z
    .object({
      amount: createAmountRule(t).check(z.refine(paise => paise <= maxAmountPaise, t('payments.payoutTooLarge'))),
      direction: z.enum([...SELECTABLE_DIRECTIONS, 'from_org']),
      memberUserId: z.string(),
      counterpartyUserId: z.string(),
      dueId: optionalTextRule,
      method: z.enum(METHODS),
      referenceId: optionalTextRule,
      paidOn: createRequiredTextRule(t('payments.paidOnRequired')),
      paidTime: z.string(),
      payerName: optionalTextRule,
      payeeName: optionalTextRule,
      note: optionalTextRule,
      allocationTargets: z.array(z.string()),
    })
    .check(
      z.refine(
        ({ direction, memberUserId, counterpartyUserId }) =>
          !hasCounterparty(direction) || !['', memberUserId].includes(counterpartyUserId),
        // `when` reports it together with the errors of other fields.
        { path: ['counterpartyUserId'], message: t('payments.counterpartyRequired'), when: () => true },
      ),
    );

export type PaymentFormValues = z.input<ReturnType<typeof createPaymentSchema>>;
export type ValidPaymentForm = z.output<ReturnType<typeof createPaymentSchema>>;
export type PaymentControl = Control<PaymentFormValues, unknown, ValidPaymentForm>;
export type PaymentFields = Omit<PaymentCreate, 'id' | 'imageKey' | 'ocrRaw'>;

export function createEmptyValues(memberUserId: string): PaymentFormValues {
  return {
    amount: '',
    direction: 'to_org',
    memberUserId,
    counterpartyUserId: '',
    dueId: '',
    method: 'upi',
    referenceId: '',
    paidOn: '',
    paidTime: '',
    payerName: '',
    payeeName: '',
    note: '',
    allocationTargets: [],
  };
}

/** `userId` is the member when `fields` names none. */
export function toFormValues(fields: PaymentFields, userId: string, timeZone: string): PaymentFormValues {
  return {
    amount: toAmountText(fields.amountPaise),
    direction: fields.direction,
    memberUserId: fields.memberUserId ?? userId,
    counterpartyUserId: fields.counterpartyUserId ?? '',
    dueId: fields.dueId ?? '',
    method: fields.method ?? 'upi',
    referenceId: fields.referenceId ?? '',
    paidOn: toCalendarDate(fields.paidAt, timeZone),
    paidTime: format(toWallTime(fields.paidAt, timeZone), 'HH:mm'),
    payerName: fields.payerName ?? '',
    payeeName: fields.payeeName ?? '',
    note: fields.note ?? '',
    allocationTargets: fields.allocationTargets ?? [],
  };
}

/** Drops the values of the fields that the direction or the method hides. */
export function toPaymentFields(form: ValidPaymentForm, timeZone: string): PaymentFields {
  const isCash = form.method === 'cash';
  return {
    direction: form.direction,
    memberUserId: form.memberUserId,
    counterpartyUserId: hasCounterparty(form.direction) ? form.counterpartyUserId : null,
    dueId: form.dueId,
    amountPaise: form.amount,
    method: form.method,
    referenceId: isCash ? null : form.referenceId,
    paidAt: resolvePaidAt(form.paidOn, form.paidTime, timeZone).toISOString(),
    payerName: isCash ? null : form.payerName,
    payeeName: isCash ? null : form.payeeName,
    note: form.note,
    allocationTargets: form.direction === 'to_org' ? form.allocationTargets : [],
  };
}

/** An unknown time is now for today, and noon for an earlier day. A later day is left for the server to refuse. */
function resolvePaidAt(paidOn: CalendarDate, paidTime: string, timeZone: string): Date {
  const now = getNow();
  return paidOn === toCalendarDate(now, timeZone)
    ? min([paidTime ? toInstant(paidOn, paidTime, timeZone) : now, now])
    : toInstant(paidOn, paidTime || '12:00', timeZone);
}
