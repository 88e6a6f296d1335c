import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useActiveMembership } from '../../../session';
import { Header, Notice, QueryView, Screen, useFormat } from '../../../ui';
import { getPlanQuery } from '../api';
import { PlanComparison } from '../components/PlanComparison';
import { PlanUsage } from '../components/PlanUsage';
import { PurchaseControls } from '../components/PurchaseControls';
import { describePlan } from '../describePlan';

// In a shorter window, or with larger text, a footer would cover the comparison, so the controls scroll.
const MIN_FOOTER_WINDOW_HEIGHT = 720;

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(getPlanQuery(useActiveMembership().orgId));
  const { height, fontScale } = useWindowDimensions();
  const hasFooter = height / fontScale >= MIN_FOOTER_WINDOW_HEIGHT;
  const controls = query.data && <PurchaseControls status={query.data} />;
  return (
    <Screen header={<Header title={t('settings.plans.title')} />} footer={hasFooter && controls}>
      <QueryView query={query}>
        {status => (
          <>
            <PlanUsage status={status} />
            {status.hasExpired && (
              <Notice tone="warning" title={describePlan(t, format, status)} message={t('settings.plans.expired')} />
            )}
            <PlanComparison freeLimits={status.freeLimits} />
            {!hasFooter && controls}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
