import { addDays } from 'date-fns/addDays';
import { toAmountText } from '../../../ui';

const CHANGE_NOTICE_DAY_COUNT = 7;

/** The text of a UPI QR code. With an `amountPaise` of 0, the payer types the amount. */
export function createUpiUri(upiId: string, payeeName: string, amountPaise: number): string {
  // Some payment apps do not decode the @ of a UPI id.
  const address = encodeURIComponent(upiId).replace('%40', '@');
  const amount = amountPaise > 0 ? `&am=${toAmountText(amountPaise)}` : '';
  return `upi://pay?pa=${address}&pn=${encodeURIComponent(payeeName)}${amount}&cu=INR`;
}

export function isRecentUpiChange(changedAt: string, now: Date): boolean {
  return now < addDays(changedAt, CHANGE_NOTICE_DAY_COUNT);
}
