import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../lib/AppError';
import { Notice, useErrorText } from '../../../ui';
import type { ListedPayment } from '../../payments';

/** Explains a payment that is queued, refused, rejected or reversed. */
export function StatusNotice({ payment }: { payment: ListedPayment }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const { outboxItem, reason } = payment;

  if (outboxItem?.isFailed) {
    const { lastError } = outboxItem;
    // Replaces this screen, which has nothing to show once the item is discarded.
    const openUnsyncedItems = (): void => navigation.dispatch(StackActions.replace('UnsyncedItems'));
    return (
      <Notice
        tone="danger"
        title={t('verification.refusedTitle')}
        message={getErrorText(lastError && new AppError(lastError.code, '', lastError.details))}
        action={{ label: t('verification.retryOrDiscard'), onPress: openUnsyncedItems }}
      />
    );
  }
  if (outboxItem) {
    return <Notice tone="info" icon="cloud-upload-outline" message={t('verification.waitingToSync')} />;
  }
  if (payment.reversedAt) {
    return <Notice tone="neutral" icon="undo-variant" title={t('verification.reversedTitle')} message={reason ?? ''} />;
  }
  return payment.status === 'rejected' ? (
    <Notice tone="danger" title={t('verification.rejectedTitle')} message={reason ?? ''} />
  ) : null;
}
