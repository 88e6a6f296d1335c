import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemError, type OutboxItem } from '../../../sync';
import { Notice, useErrorText } from '../../../ui';
import { createPaymentOperation, type ListedPayment } from '../../payments';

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

export function RefusalNotice({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  // Replaces this screen, which has nothing to show once a new payment is discarded.
  const openUnsyncedItems = (): void => navigation.dispatch(StackActions.replace('UnsyncedItems'));
  return (
    <Notice
      tone="danger"
      title={t(item.op === createPaymentOperation.name ? 'verification.refusedTitle' : 'verification.refusedEditTitle')}
      message={getErrorText(getItemError(item))}
      action={{ label: t('verification.retryOrDiscard'), onPress: openUnsyncedItems }}
    />
  );
}
