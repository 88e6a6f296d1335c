import { useInfiniteQuery } from '@tanstack/react-query';
import type { DueSummary } from '../../api';
import { useActiveMembership } from '../../session';
import { usePageItems } from '../../ui';
import { getDuesQuery } from '../dues';
import type { Parties } from './parties';

const MAX_DUE_COUNT = 200;

export const getOpenDuesQuery = (orgId: string, memberUserId: string) =>
  getDuesQuery(orgId, { state: 'open', memberUserId, order: 'oldest', limit: MAX_DUE_COUNT });

/** The open dues from the payer to the payee, one of whom is `memberUserId`. Undefined unless all are known. */
export function useOpenDues(memberUserId: string, { payerUserId, payeeUserId }: Parties): DueSummary[] | undefined {
  const { data, hasNextPage } = useInfiniteQuery(getOpenDuesQuery(useActiveMembership().orgId, memberUserId));
  const dues = usePageItems(data);
  return data && !hasNextPage
    ? dues.filter(due => due.debtorUserId === payerUserId && due.creditorUserId === payeeUserId)
    : undefined;
}
