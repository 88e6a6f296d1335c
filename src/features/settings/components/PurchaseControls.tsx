import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanStatus } from '../../../api';
import { useIsConnected } from '../../../lib/useIsConnected';
import { useServices } from '../../../services';
import { Button, Notice, SegmentedControl } from '../../../ui';
import { getStoreQuery } from '../api';
import { useContactSupportAction } from '../useContactSupportAction';
import { usePurchase } from '../usePurchase';
import { PurchaseNotice } from './PurchaseNotice';

/** Buys or restores Pro, or leads to Support when the phone or the server has no store. */
export function PurchaseControls({ status }: { status: PlanStatus }): ReactElement {
  const { t } = useTranslation();
  const contactSupportAction = useContactSupportAction();
  const isConnected = useIsConnected();
  const store = useQuery(getStoreQuery(useServices().billing));
  const purchase = usePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);
  const storePlans = store.data?.plans ?? [];
  const storePlan = storePlans.find(({ id }) => id === selectedPlanId) ?? storePlans[0];
  const isPro = status.plan === 'pro';
  const notice = <PurchaseNotice purchase={purchase} status={status} />;

  // No second purchase is offered while the first receipt is being delivered.
  if ((isPro && !status.planExpiresAt) || (purchase.undeliveredItem && !purchase.undeliveredItem.isFailed)) {
    return notice;
  }
  if (status.canPurchase && store.isPending) {
    return isConnected ? (
      <Button isBusy variant="text" label={t('common.loading')} onPress={store.refetch} />
    ) : (
      <Notice tone="info" icon="cloud-off-outline" message={t('settings.plans.offline')} />
    );
  }
  if (!status.canPurchase || !storePlan) {
    return (
      <>
        <Notice tone="info" message={t('settings.plans.unavailable')} />
        <Button icon="lifebuoy" {...contactSupportAction} />
      </>
    );
  }
  const hasResult = Boolean(purchase.outcome ?? purchase.error ?? purchase.undeliveredItem);
  return (
    <>
      {notice}
      {!isPro && !hasResult && store.data?.hasEntitlement && (
        <Notice tone="info" message={t('settings.plans.entitlementFound')} />
      )}
      {!isPro && (
        <>
          <SegmentedControl
            label={t('settings.plans.period')}
            choices={storePlans.map(({ id, period, price }) => ({
              value: id,
              label: t(`settings.plans.price.${period}`, { price }),
            }))}
            value={storePlan.id}
            onChange={setSelectedPlanId}
          />
          <Button
            label={t(`settings.plans.buy.${storePlan.period}`, { price: storePlan.price })}
            isBusy={purchase.runningAction === 'buy'}
            onPress={() => purchase.buyPlan(storePlan.id)}
          />
        </>
      )}
      <Button
        isCompact
        variant="text"
        label={t('settings.plans.restore')}
        isBusy={purchase.runningAction === 'restore'}
        onPress={purchase.restorePlan}
      />
    </>
  );
}
