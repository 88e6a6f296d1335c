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

// With larger text, the controls would cover the screen as a footer, so they scroll.
const MAX_FOOTER_FONT_SCALE = 1.3;

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(getPlanQuery(useActiveMembership().orgId));
  const hasFooter = useWindowDimensions().fontScale <= MAX_FOOTER_FONT_SCALE;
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
