import type { TFunction } from 'i18next';
import type { PaymentMethod, PaymentStatus } from '../../api';
import type { Tone } from '../../theme';
import type { PillProps } from '../../ui';
import { getSyncPill } from '../unsynced';
import type { NamedParties } from './parties';
import type { ListedPayment } from './pendingPayments';

const STATUS_TONES: Record<PaymentStatus, Tone> = { submitted: 'warning', verified: 'success', rejected: 'danger' };

export function getPaymentPill(t: TFunction, payment: ListedPayment): PillProps {
  if (payment.outboxItem) {
    return getSyncPill(t, payment.outboxItem);
  }
  return payment.reversedAt
    ? { label: t('payments.status.reversed'), tone: 'neutral' }
    : { label: t(`payments.status.${payment.status}`), tone: STATUS_TONES[payment.status] };
}

/** Names the other party, or if `ownerUserId` is no party, whose payment it is. Null is the organization. */
export function getPaymentTitle(t: TFunction, payment: NamedParties, ownerUserId?: string | null): string {
  const { payerUserId, payeeUserId, payerDisplayName: payer, payeeDisplayName: payee } = payment;
  if (payerUserId === ownerUserId) {
    return payeeUserId ? t('payments.toMember', { name: payee }) : t('payments.toGroup');
  }
  if (payeeUserId === ownerUserId) {
    return payerUserId ? t('payments.fromMember', { name: payer }) : t('payments.fromGroup');
  }
  return payeeUserId ? t('payments.between', { payer: payer ?? t('common.group'), payee }) : (payer ?? '');
}

/** Whether the payment is part of the totals. */
export function isCounted({ status, reversedAt }: ListedPayment): boolean {
  return status === 'verified' && !reversedAt;
}

export function getReferenceLabel(t: TFunction, method: PaymentMethod): string {
  return t(method === 'cheque' ? 'payments.chequeNumber' : 'payments.referenceId');
}

/** Groups a 12-digit reference in fours, for reading against a bank statement. */
export function formatReference(referenceId: string | null): string | undefined {
  return referenceId?.replace(/^(\d{4})(\d{4})(\d{4})$/, '$1 $2 $3');
}
