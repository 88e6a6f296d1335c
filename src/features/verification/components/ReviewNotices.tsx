import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../api';
import { Notice, useFormat } from '../../../ui';

interface ReviewNoticesProps {
  payment: PaymentDetail;
  canCompare?: boolean;
}

/** Warnings only: recognized text comes from the submitter's phone, so a match proves nothing. */
export function ReviewNotices({ payment, canCompare = true }: ReviewNoticesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormat();
  const { duplicates, reviewFlags, ocrRaw } = payment;
  const amounts = { recognized: formatMoney(ocrRaw?.amountPaise ?? 0), entered: formatMoney(payment.amountPaise) };
  const getCompareAction = (otherPaymentId: string) => ({
    label: t('verification.compare'),
    onPress: () => navigation.navigate('ComparePayments', { paymentId: payment.id, otherPaymentId }),
  });
  return (
    <>
      {duplicates.map(({ reason, payment: other }) => (
        <Notice
          key={other.id}
          tone="warning"
          title={t(`verification.duplicate.${reason}`)}
          message={t('verification.duplicateSummary', {
            name: other.payerDisplayName ?? t('common.group'),
            amount: formatMoney(other.amountPaise),
            date: formatShortDate(other.paidAt),
            status: t(`payments.status.${other.status}`),
          })}
          action={canCompare ? getCompareAction(other.id) : undefined}
        />
      ))}
      {reviewFlags
        // A member gets the `duplicate` flag without the other payment.
        .filter(flag => flag !== 'duplicate' || duplicates.length === 0)
        .map(flag => (
          <Notice
            key={flag}
            tone={flag === 'receipt_failed' ? 'danger' : 'warning'}
            title={t(`verification.flag.${flag}.title`)}
            message={t(`verification.flag.${flag}.message`, amounts)}
          />
        ))}
    </>
  );
}
