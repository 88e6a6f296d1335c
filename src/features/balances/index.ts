import type { Feature } from '../../sync';
import { getBalancesQuery, getDebtorsQuery } from './api';
import { AdminBalancesScreen } from './screens/AdminBalancesScreen';
import { AdvancesScreen } from './screens/AdvancesScreen';
import { BalanceEntriesScreen } from './screens/BalanceEntriesScreen';
import { BalancesScreen } from './screens/BalancesScreen';
import { MemberBalancesScreen } from './screens/MemberBalancesScreen';

export { getBalancesQuery } from './api';
export { WithdrawalDialog } from './components/WithdrawalDialog';

export const balancesFeature: Feature = {
  screens: {
    tabs: { Balances: BalancesScreen },
    member: { BalanceEntries: BalanceEntriesScreen, Advances: AdvancesScreen },
    admin: { AdminBalances: AdminBalancesScreen, MemberBalances: MemberBalancesScreen },
  },
  prefetch: (queryClient, { orgId, userId, isAdmin }) =>
    Promise.all([
      queryClient.query(getBalancesQuery(orgId, userId)),
      isAdmin && queryClient.infiniteQuery(getDebtorsQuery(orgId, 'amount')),
    ]),
};
