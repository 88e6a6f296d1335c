import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanStatus } from '../../../api';
import { getItemError } from '../../../sync';
import { ErrorNotice, Notice } from '../../../ui';
import { useContactSupportAction } from '../useContactSupportAction';
import type { Purchase } from '../usePurchase';

/** How the last purchase or restore ended. */
export function PurchaseNotice({ purchase, status }: { purchase: Purchase; status: PlanStatus }): ReactElement | null {
  const { t } = useTranslation();
  const contactSupportAction = useContactSupportAction();
  const { outcome, error, undeliveredItem } = purchase;
  const refusal = status.plan === 'free' && undeliveredItem?.isFailed && getItemError(undeliveredItem);
  if (error || refusal) {
    return <ErrorNotice error={error ?? refusal} action={contactSupportAction} />;
  }
  if (undeliveredItem && !undeliveredItem.isFailed) {
    return <Notice tone="info" icon="cloud-upload-outline" message={t('settings.plans.undelivered')} />;
  }
  if (outcome === 'cancelled') {
    return <Notice tone="neutral" message={t('settings.plans.cancelled')} />;
  }
  return outcome && status.plan === 'pro' ? <Notice tone="success" message={t(`settings.plans.${outcome}`)} /> : null;
}
