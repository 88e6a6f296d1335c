import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../lib/routes';
import { Header, Screen } from '../../../ui';
import { useDirectory } from '../../organizations';
import { BalanceOverview } from '../components/BalanceOverview';

export function MemberBalancesScreen({ route }: ScreenProps<'MemberBalances'>): ReactElement {
  const { userId } = route.params;
  return (
    <Screen header={<Header title={useDirectory().get(userId)?.name} />}>
      <BalanceOverview userId={userId} />
    </Screen>
  );
}
