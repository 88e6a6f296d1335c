import { infiniteQueryOptions, queryOptions, type UseMutationResult } from '@tanstack/react-query';
import {
  type Advance,
  type AdvanceRefund,
  createWithdrawal,
  type DueSummary,
  getBalances,
  listDebtors,
  readData,
  refundAdvance,
  updateAdvanceTargets,
  type WithdrawalCreate,
} from '../../api';
import { cursorPaging, useOnlineAction } from '../../sync';
import { type AllocationTarget, LEDGER_RESOURCES, SAVINGS_RESOURCES } from '../dues';

export const DEBTOR_SORTS = ['amount', 'overdue', 'name'] as const;

export type DebtorSort = (typeof DEBTOR_SORTS)[number];

export const getBalancesQuery = (orgId: string, memberUserId: string) =>
  queryOptions({
    queryKey: [orgId, 'balances', memberUserId],
    queryFn: () => readData(getBalances({ path: { orgId }, query: { memberUserId } })),
    meta: { resources: SAVINGS_RESOURCES },
  });

export const getDebtorsQuery = (orgId: string, sort: DebtorSort) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'debtors', sort],
    queryFn: ({ pageParam }) => readData(listDebtors({ path: { orgId }, query: { sort, cursor: pageParam } })),
    meta: { resources: LEDGER_RESOURCES },
  });

export function useUpdateAdvanceTargets(
  orgId: string,
  id: string,
): UseMutationResult<Advance, Error, AllocationTarget[]> {
  return useOnlineAction(['due', 'payment'], (allocationTargets: AllocationTarget[]) =>
    readData(updateAdvanceTargets({ path: { orgId, id }, body: { allocationTargets } })),
  );
}

export function useRefundAdvance(orgId: string, id: string): UseMutationResult<DueSummary, Error, AdvanceRefund> {
  return useOnlineAction(['due', 'payment'], (body: AdvanceRefund) =>
    readData(refundAdvance({ path: { orgId, id }, body })),
  );
}

export function useCreateWithdrawal(orgId: string): UseMutationResult<DueSummary, Error, WithdrawalCreate> {
  return useOnlineAction(['due'], (body: WithdrawalCreate) => readData(createWithdrawal({ path: { orgId }, body })));
}
