import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { spacing } from '../../../theme';
import { Header, Screen, SegmentedControl } from '../../../ui';
import { AdvanceList } from '../components/AdvanceList';
import { BalanceOverview } from '../components/BalanceOverview';
import { DebtorList } from '../components/DebtorList';

const VIEWS = ['debtors', 'advances', 'own'] as const;

export function AdminBalancesScreen({ route }: ScreenProps<'AdminBalances'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useActiveMembership();
  const [view, setView] = useState<(typeof VIEWS)[number]>(route.params?.view ?? 'debtors');
  return (
    <Screen header={<Header title={t('common.tabs.Balances')} />}>
      <ViewSelector>
        <SegmentedControl
          label={t('balances.viewLabel')}
          choices={VIEWS.map(value => ({ value, label: t(`balances.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </ViewSelector>
      {view === 'debtors' && <DebtorList />}
      {view === 'advances' && <AdvanceList />}
      {view === 'own' && <BalanceOverview userId={userId} />}
    </Screen>
  );
}

const ViewSelector = styled.View`
  padding: ${spacing.xs}px ${spacing.lg}px ${spacing.sm}px;
`;
