import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Screen, TabHeader } from '../../../ui';
import { SyncBadge } from '../../unsynced';
import { BalanceOverview } from '../components/BalanceOverview';

export function BalancesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.Balances')} trailing={<SyncBadge />} />}>
      <BalanceOverview userId={useActiveMembership().userId} />
    </Screen>
  );
}
