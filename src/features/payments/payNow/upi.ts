import { toAmountText } from '../../../ui';

/** The text of a UPI QR code. With an `amountPaise` of 0, the payer types the amount. */
export function createUpiUri(upiId: string, payeeName: string, amountPaise: number): string {
  // Some payment apps do not decode the @ of a UPI id.
  const address = encodeURIComponent(upiId).replace('%40', '@');
  const amount = amountPaise > 0 ? `&am=${toAmountText(amountPaise)}` : '';
  return `upi://pay?pa=${address}&pn=${encodeURIComponent(payeeName)}${amount}&cu=INR`;
}
