import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanStatus } from '../../../api';
import { AppError } from '../../../lib/AppError';
import { ErrorNotice, Notice } from '../../../ui';
import type { Purchase } from '../usePurchase';

/** How the last purchase or restore ended. */
export function PurchaseNotice({ purchase, status }: { purchase: Purchase; status: PlanStatus }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outcome, error, undeliveredItem } = purchase;
  const refusal = status.plan === 'free' && undeliveredItem?.isFailed && undeliveredItem.lastError;
  if (error || refusal) {
    return (
      <ErrorNotice
        error={error ?? (refusal && new AppError(refusal.code, 'The server refused the receipt.', refusal.details))}
        action={{ label: t('settings.plans.contactSupport'), onPress: () => navigation.navigate('Support') }}
      />
    );
  }
  if (undeliveredItem && !undeliveredItem.isFailed) {
    return <Notice tone="info" icon="cloud-upload-outline" message={t('settings.plans.undelivered')} />;
  }
  if (outcome === 'cancelled') {
    return <Notice tone="neutral" message={t('settings.plans.cancelled')} />;
  }
  return outcome && status.plan === 'pro' ? <Notice tone="success" message={t(`settings.plans.${outcome}`)} /> : null;
}
