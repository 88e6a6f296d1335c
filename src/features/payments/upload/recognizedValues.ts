import { toAmountText } from '../../../ui';
import type { Receipt } from '../receipt/parseReceipt';
import type { PaymentFormValues } from './paymentForm';

export const RECOGNIZED_FIELDS = ['amount', 'referenceId', 'paidOn', 'paidTime', 'payerName', 'payeeName'] as const;

export type RecognizedField = (typeof RECOGNIZED_FIELDS)[number];
export type RecognizedValues = Pick<PaymentFormValues, RecognizedField>;

export function toRecognizedValues(receipt: Receipt | null): RecognizedValues {
  return {
    amount: toAmountText(receipt?.amountPaise),
    referenceId: receipt?.referenceId ?? '',
    paidOn: receipt?.paidOn ?? '',
    paidTime: receipt?.paidTime ?? '',
    payerName: receipt?.payerName ?? '',
    payeeName: receipt?.payeeName ?? '',
  };
}

interface FieldHistory {
  /** What the form opened with. */
  initial: string;
  current: string;
  /** From the screenshot that is being replaced. */
  previous: string;
  next: string;
}

/** A new screenshot replaces what the previous one filled, and never what the user typed. */
export function mergeRecognizedValue({ initial, current, previous, next }: FieldHistory): string {
  if (current === '' || current === previous) {
    return next;
  }
  return current === initial && next !== '' ? next : current;
}
