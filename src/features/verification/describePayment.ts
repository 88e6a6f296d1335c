import type { TFunction } from 'i18next';
import type { PaymentDetail, PaymentSummary } from '../../api';
import type { EmptyStateProps, Format } from '../../ui';
import { getDueTitle } from '../dues';
import type { PartialPayment } from './findCachedPayment';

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

export function hasReceipt(payment: PartialPayment): boolean {
  return payment.status === 'verified' && !payment.reversedAt;
}

export function formatReceiptText(t: TFunction, format: Format, groupName: string, payment: PartialPayment): string {
  const settledDues = payment.allocations?.map(
    share => `${getDueTitle(t, share)} (${format.formatMoney(share.amountPaise)})`,
  );
  const verification = payment.timeline?.find(entry => entry.action === 'payment.verified');
  const fields = [
    [t('common.amount'), format.formatMoney(payment.amountPaise)],
    [t('payments.paidBy'), payment.payerDisplayName ?? groupName],
    [t('payments.paidTo'), payment.payeeDisplayName ?? groupName],
    [t('payments.paidOn'), format.formatDate(payment.paidAt)],
    [t('verification.method'), t(`payments.method.${payment.method}`)],
    [t('payments.referenceId'), payment.referenceId],
    [t('verification.settled'), settledDues?.join(', ')],
    [t('verification.advance'), payment.advancePaise && format.formatMoney(payment.advancePaise)],
    [t(payment.isSelfVerified ? 'verification.selfVerified' : 'verification.verifiedBy'), verification?.actorName],
  ];
  return [
    groupName,
    `${t('verification.receiptNumber')} ${payment.receiptNumber}`,
    '',
    ...fields.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`),
  ].join('\n');
}
