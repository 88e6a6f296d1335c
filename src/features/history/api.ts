import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import qs from 'qs';
import {
  type ExportTransactionsData,
  getTransactionTotals,
  listActivity,
  listTransactions,
  readData,
  toApiUrl,
} from '../../api';
import { AppError } from '../../lib/AppError';
import { useServices } from '../../services';
import { useActiveMembership, useSession } from '../../session';
import { cursorPaging, useOnlineAction } from '../../sync';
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
    meta: { resources: [...LEDGER_RESOURCES, 'organization', 'event'] },
  });

/** Streams the CSV to a file, since it can be too large for memory, and opens the share sheet. */
export function useExportTransactions() {
  const { files, sharing } = useServices();
  const { orgId } = useActiveMembership();
  const token = useSession(state => state.token);
  return useOnlineAction([], async (filter: TransactionFilter) => {
    const query = qs.stringify(filter, { skipNulls: true, addQueryPrefix: true });
    const url = toApiUrl(`/orgs/${orgId}/transactions.csv${query}`);
    const fileName = `${['transactions', filter.from, filter.to].filter(Boolean).join('_')}.csv`;
    const uri = await files.downloadFile(url, 'cache', fileName, { Authorization: `Bearer ${token}` }).catch(error => {
      throw new AppError('export_failed', `The download of ${fileName} failed: ${error}`);
    });
    await sharing.shareFile(uri, 'text/csv');
  });
}
