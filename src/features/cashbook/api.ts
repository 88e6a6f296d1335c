import { infiniteQueryOptions, queryOptions, type UseMutationResult } from '@tanstack/react-query';
import {
  type CashAccount,
  type CashEntryCreate,
  type CashEntryDetail,
  createCashEntry,
  getCashBookTotals,
  getCashEntry,
  listMemberSavings,
  listMovements,
  listOpeningSavings,
  readData,
  reverseCashEntry,
} from '../../api';
import { cursorPaging, type Operation, type Resource, useOnlineAction } from '../../sync';
import { SAVINGS_RESOURCES } from '../dues';

const ENTRY_RESOURCES: Resource[] = ['cash_entry', 'membership'];

export const getTotalsQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'cashBook'],
    queryFn: () => readData(getCashBookTotals({ path: { orgId } })),
    meta: { resources: SAVINGS_RESOURCES },
  });

export const getMovementsQuery = (orgId: string, account?: CashAccount) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'movements', { account }],
    queryFn: ({ pageParam }) => readData(listMovements({ path: { orgId }, query: { account, cursor: pageParam } })),
    meta: { resources: [...ENTRY_RESOURCES, 'payment'] },
  });

export const getEntryQuery = (orgId: string, id: string) =>
  queryOptions({
    queryKey: [orgId, 'cashEntry', id],
    queryFn: () => readData(getCashEntry({ path: { orgId, id } })),
    meta: { resources: ENTRY_RESOURCES },
  });

export const getSavingsQuery = (orgId: string, search?: string) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'savings', { search }],
    queryFn: ({ pageParam }) => readData(listMemberSavings({ path: { orgId }, query: { search, cursor: pageParam } })),
    meta: { resources: SAVINGS_RESOURCES, isTransient: search !== undefined },
  });

/** Only the first page: a member has one such entry, or a few after a correction. */
export const getOpeningSavingsQuery = (orgId: string, memberUserId: string) =>
  queryOptions({
    queryKey: [orgId, 'openingSavings', memberUserId],
    queryFn: () => readData(listOpeningSavings({ path: { orgId }, query: { memberUserId } })),
    meta: { resources: ENTRY_RESOURCES },
  });

export function useReverseEntry(orgId: string, id: string): UseMutationResult<CashEntryDetail, Error, string> {
  return useOnlineAction(['cash_entry'], (reason: string) =>
    readData(reverseCashEntry({ path: { orgId, id }, body: { reason } })),
  );
}

export interface EntryPayload {
  orgId: string;
  body: CashEntryCreate;
}

/** Its `recordId` is `body.id`. */
export const createEntryOperation: Operation<EntryPayload, CashEntryDetail> = {
  name: 'cashEntry.create',
  resources: ['cash_entry'],
  send: ({ orgId, body }) => readData(createCashEntry({ path: { orgId }, body })),
  describe: ({ body }, t) => ({
    title: `${t('cashbook.title')}: ${t(`cashbook.kind.${body.kind}`)}`,
    amountPaise: body.amountPaise,
  }),
  openEditor: (navigation, { id, payload }) =>
    navigation.navigate('CashEntryForm', { kind: payload.body.kind, failedItemId: id }),
};
