import type { Feature } from '../../sync';
import { createEntryOperation, getMovementsQuery, getTotalsQuery } from './api';
import { CashBookScreen } from './screens/CashBookScreen';
import { CashEntryFormScreen } from './screens/CashEntryFormScreen';
import { CashEntryScreen } from './screens/CashEntryScreen';
import { MemberSavingsScreen } from './screens/MemberSavingsScreen';
import { SavingsScreen } from './screens/SavingsScreen';

export { createEntryOperation } from './api';

export const cashbookFeature: Feature = {
  screens: {
    member: { CashBook: CashBookScreen },
    admin: {
      CashEntry: CashEntryScreen,
      CashEntryForm: CashEntryFormScreen,
      Savings: SavingsScreen,
      MemberSavings: MemberSavingsScreen,
    },
  },
  operations: [createEntryOperation],
  prefetch: async (queryClient, { orgId, isAdmin }) =>
    isAdmin &&
    Promise.all([queryClient.query(getTotalsQuery(orgId)), queryClient.infiniteQuery(getMovementsQuery(orgId))]),
};
