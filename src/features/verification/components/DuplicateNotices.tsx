import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../api';
import { Notice, useFormat } from '../../../ui';

export function DuplicateNotices({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormat();
  return (
    <>
      {payment.duplicates.map(({ reason, payment: other }) => (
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
        />
      ))}
    </>
  );
}
