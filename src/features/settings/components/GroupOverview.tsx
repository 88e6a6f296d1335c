import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrganizationSettings } from '../../../api';
import { Button, IconTile, ItemRow, RowGroup, useFormat, useIsLargeText } from '../../../ui';
import { getPlanQuery } from '../api';
import { describePlan } from '../describePlan';

/** The join code and the plan, each of which opens its own screen. */
export function GroupOverview({ settings }: { settings: OrganizationSettings }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { data: status } = useQuery(getPlanQuery(settings.id));
  const isLargeText = useIsLargeText();
  const hasUpgradeButton = status?.plan === 'free' && !isLargeText;
  const openPlans = (): void => navigation.navigate('Plans');
  return (
    <RowGroup>
      <ItemRow
        title={settings.joinCode ?? ''}
        subtitle={t('organizations.joinCode')}
        leading={<IconTile name="qrcode" />}
        onPress={() => navigation.navigate('Invite')}
      />
      <ItemRow
        title={status ? t(`settings.plans.name.${status.plan}`) : t('settings.plans.title')}
        subtitle={status && describePlan(t, format, status)}
        leading={<IconTile name="star-outline" tone="warning" />}
        trailing={
          hasUpgradeButton ? (
            <Button isCompact variant="tonal" label={t('settings.upgrade')} onPress={openPlans} />
          ) : undefined
        }
        onPress={hasUpgradeButton ? undefined : openPlans}
      />
    </RowGroup>
  );
}
