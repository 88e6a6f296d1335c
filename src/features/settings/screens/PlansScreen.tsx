import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Header, Notice, QueryView, Screen, useFormat } from '../../../ui';
import { getPlanQuery } from '../api';
import { PlanComparison } from '../components/PlanComparison';
import { PlanUsage } from '../components/PlanUsage';
import { PurchaseControls } from '../components/PurchaseControls';
import { describePlan } from '../describePlan';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(getPlanQuery(useActiveMembership().orgId));
  return (
    <Screen
      header={<Header title={t('settings.plans.title')} />}
      footer={query.data && <PurchaseControls status={query.data} />}
    >
      <QueryView query={query}>
        {status => (
          <>
            <PlanUsage status={status} />
            {status.hasExpired && (
              <Notice tone="warning" title={describePlan(t, format, status)} message={t('settings.plans.expired')} />
            )}
            <PlanComparison freeLimits={status.freeLimits} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
