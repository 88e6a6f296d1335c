import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { type ExportTransactionsData, getTransactionTotals, listActivity, listTransactions, readData } from '../../api';
import { cursorPaging, type Download } from '../../sync';
import { LEDGER_RESOURCES } from '../dues';

export type TransactionFilter = NonNullable<ExportTransactionsData['query']>;

export const getTransactionsQuery = (orgId: string, filter: TransactionFilter = {}) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'transactions', filter],
    queryFn: ({ pageParam }) =>
      readData(listTransactions({ path: { orgId }, query: { ...filter, cursor: pageParam } })),
    meta: { resources: LEDGER_RESOURCES, isTransient: Boolean(filter.search) },
  });

export const getTransactionTotalsQuery = (orgId: string, filter: TransactionFilter = {}) =>
  queryOptions({
    queryKey: [orgId, 'transactionTotals', filter],
    queryFn: () => readData(getTransactionTotals({ path: { orgId }, query: filter })),
    meta: { resources: LEDGER_RESOURCES, isTransient: Boolean(filter.search) },
  });

export const getActivityQuery = (orgId: string, resource: string | null = null) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'activity', resource],
    queryFn: ({ pageParam }) => readData(listActivity({ path: { orgId }, query: { resource, cursor: pageParam } })),
    meta: { resources: [...LEDGER_RESOURCES, 'organization', 'event', 'schedule', 'cash_entry'] },
  });

export const getTransactionsCsv = (filter: TransactionFilter): Download => ({
  path: 'transactions.csv',
  query: filter,
  fileName: `${['transactions', filter.from, filter.to].filter(Boolean).join('_')}.csv`,
  mimeType: 'text/csv',
});
