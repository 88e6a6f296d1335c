import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanStatus } from '../../../api';
import { Column, ProgressBar, Row, SummaryCard, Text, useFormat } from '../../../ui';
import { describePlan } from '../describePlan';

export const LIMIT_NAMES = ['memberCount', 'monthlyEventCount'] as const;

/** The plan in effect, and the group's usage against its limits. */
export function PlanUsage({ status }: { status: PlanStatus }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, limits, usage } = status;
  const figures = LIMIT_NAMES.map(name => ({ label: t(`settings.plans.usage.${name}`), value: String(usage[name]) }));
  return (
    <SummaryCard
      label={t('settings.plans.current')}
      amount={t(`settings.plans.name.${plan}`)}
      caption={limits ? undefined : describePlan(t, format, status)}
      figures={limits ? undefined : figures}
    >
      {limits && (
        <Column $gap="md">
          {LIMIT_NAMES.map(name => (
            <Column key={name} accessible $gap="xs">
              <Row $wrap $justify="space-between" $gap="sm">
                <Text variant="secondary" color="brandLabel">
                  {t(`settings.plans.usage.${name}`)}
                </Text>
                <Text variant="label" color="onBrand">
                  {t('settings.plans.usedOfLimit', { used: usage[name], limit: limits[name] })}
                </Text>
              </Row>
              <ProgressBar isOnBrand fraction={usage[name] / limits[name]} />
            </Column>
          ))}
        </Column>
      )}
    </SummaryCard>
  );
}
