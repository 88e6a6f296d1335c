import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { type Format, IconButton, useFormat, useToast } from '../../../ui';
import { getDueTitle } from '../../dues';
import { getReferenceLabel } from '../../payments';
import type { PartialPayment } from '../findCachedPayment';

export function ShareReceiptButton({ payment }: { payment: PartialPayment }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  const format = useFormat();
  const { organization } = useActiveMembership();
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('verification.shareReceipt')}
      onPress={() => sharing.shareText(formatReceiptText(t, format, organization.name, payment)).catch(toast.showError)}
    />
  );
}

function formatReceiptText(t: TFunction, format: Format, groupName: string, payment: PartialPayment): string {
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
    [getReferenceLabel(t, payment.method), payment.referenceId],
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
