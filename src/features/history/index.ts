import type { Feature } from '../../sync';
import { getActivityQuery, getTransactionsQuery, getTransactionTotalsQuery } from './api';
import { ActivityScreen } from './screens/ActivityScreen';
import { TransactionsScreen } from './screens/TransactionsScreen';

export const historyFeature: Feature = {
  screens: { member: { Transactions: TransactionsScreen }, admin: { Activity: ActivityScreen } },
  prefetch: (queryClient, { orgId, isAdmin }) =>
    Promise.all([
      queryClient.infiniteQuery(getTransactionsQuery(orgId)),
      queryClient.query(getTransactionTotalsQuery(orgId)),
      isAdmin && queryClient.infiniteQuery(getActivityQuery(orgId)),
    ]),
};
