import { min } from 'date-fns/min';
import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import { toInstant } from '../../../lib/dates';
import { getNow } from '../../../lib/serverClock';
import { createAmountRule, createRequiredTextRule, optionalTextRule, toAmountText } from '../../../ui';
import type { PaymentPayload } from '../api';
import type { Receipt } from '../receipt/parseReceipt';

export const DIRECTIONS = ['to_org', 'to_member', 'from_member'] as const;

export const createPaymentSchema = (t: TFunction) =>
  z
    .object({
      amount: createAmountRule(t),
      direction: z.enum(DIRECTIONS),
      counterpartyUserId: z.string(),
      referenceId: optionalTextRule,
      paidOn: createRequiredTextRule(t('payments.paidOnRequired')),
      paidTime: z.string(),
      payerName: optionalTextRule,
      payeeName: optionalTextRule,
    })
    .check(
      z.refine(values => values.direction === 'to_org' || values.counterpartyUserId !== '', {
        path: ['counterpartyUserId'],
        message: t('payments.counterpartyRequired'),
      }),
    );

export type PaymentFormValues = z.input<ReturnType<typeof createPaymentSchema>>;
export type ValidPaymentForm = z.output<ReturnType<typeof createPaymentSchema>>;

export const EMPTY_PAYMENT_FORM: PaymentFormValues = {
  amount: '',
  direction: 'to_org',
  counterpartyUserId: '',
  referenceId: '',
  paidOn: '',
  paidTime: '',
  payerName: '',
  payeeName: '',
};

export type RecognizedValues = Omit<PaymentFormValues, 'direction' | 'counterpartyUserId'>;

export function toRecognizedValues(receipt: Receipt): RecognizedValues {
  return {
    amount: toAmountText(receipt.amountPaise),
    referenceId: receipt.referenceId ?? '',
    paidOn: receipt.paidOn ?? '',
    paidTime: receipt.paidTime ?? '',
    payerName: receipt.payerName ?? '',
    payeeName: receipt.payeeName ?? '',
  };
}

export function toPaymentBody(id: string, form: ValidPaymentForm, timeZone: string): PaymentPayload['body'] {
  return {
    id,
    direction: form.direction,
    counterpartyUserId: form.direction === 'to_org' ? null : form.counterpartyUserId,
    amountPaise: form.amount,
    method: 'upi',
    referenceId: form.referenceId,
    // With no time on the receipt it is noon, or now if noon is still to come.
    paidAt: min([toInstant(form.paidOn, form.paidTime || '12:00', timeZone), getNow()]).toISOString(),
    payerName: form.payerName,
    payeeName: form.payeeName,
  };
}
