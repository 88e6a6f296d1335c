import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui';
import type { ListedPayment } from '../../payments';

/** Explains a payment that is queued, rejected or reversed. */
export function StatusNotice({ payment }: { payment: ListedPayment }): ReactElement | null {
  const { t } = useTranslation();
  const { outboxItem, reason } = payment;
  if (outboxItem && !outboxItem.isFailed) {
    return <Notice tone="info" icon="cloud-upload-outline" message={t('verification.waitingToSync')} />;
  }
  if (payment.reversedAt) {
    return <Notice tone="neutral" icon="undo-variant" title={t('verification.reversedTitle')} message={reason ?? ''} />;
  }
  return payment.status === 'rejected' ? (
    <Notice tone="danger" title={t('verification.rejectedTitle')} message={reason ?? ''} />
  ) : null;
}
