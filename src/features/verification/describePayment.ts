import type { TFunction } from 'i18next';
import type { PaymentDetail, PaymentSummary } from '../../api';
import type { EmptyStateProps, Format } from '../../ui';

/** The member whose payment it is. */
export function getMemberName(payment: PaymentSummary): string {
  return (payment.payerUserId === payment.memberUserId ? payment.payerDisplayName : payment.payeeDisplayName) ?? '';
}

/** The values with which a confirmation names a payment. */
export function getPaymentSubject(
  t: TFunction,
  format: Format,
  payment: PaymentDetail,
): { name: string; amount: string } {
  const name = payment.payerDisplayName ?? t('verification.groupPayer', { payee: payment.payeeDisplayName });
  return { name, amount: format.formatMoney(payment.amountPaise) };
}

export function getQueueEmptyState(t: TFunction, onDone: () => void): EmptyStateProps {
  return {
    icon: 'check-decagram-outline',
    tone: 'success',
    title: t('verification.queueEmptyTitle'),
    message: t('verification.queueEmptyMessage'),
    action: { label: t('common.done'), onPress: onDone },
  };
}
