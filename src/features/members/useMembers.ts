import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useActiveMembership } from '../../session';
import { useIsOnline } from '../../sync';
import { type QueryState, usePageItems } from '../../ui';
import { getMemberQuery, getMembersQuery, type MemberFilter } from './api';
import { filterMembers } from './filterMembers';
import type { Member } from './memberRules';

/** Filters the cached list on the phone, and asks the server only when that list has more pages. */
export function useMembers({ status, search }: MemberFilter = {}) {
  const { orgId } = useActiveMembership();
  const unfilteredQuery = useInfiniteQuery(getMembersQuery(orgId));
  const isFilteredByServer = useIsOnline() && unfilteredQuery.hasNextPage;
  const query = useInfiniteQuery(getMembersQuery(orgId, isFilteredByServer ? { status, search } : {}));
  const items = usePageItems(query.data);
  const members = useMemo(
    () => (isFilteredByServer ? items : filterMembers(items, { status, search })),
    [isFilteredByServer, items, status, search],
  );
  return { query, members };
}

/** Falls back on the member's row in the cached list, so that a member who was never opened shows offline. */
export function useMember(userId: string): QueryState<Member> {
  const { orgId } = useActiveMembership();
  const { data, dataUpdatedAt, error, refetch } = useQuery(getMemberQuery(orgId, userId));
  const listQuery = useInfiniteQuery({ ...getMembersQuery(orgId), enabled: false });
  const row = usePageItems(listQuery.data).find(member => member.userId === userId);
  return { data: data ?? row, dataUpdatedAt: data ? dataUpdatedAt : listQuery.dataUpdatedAt, error, refetch };
}
