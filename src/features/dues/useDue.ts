import { type InfiniteData, type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import type { DueDetail, DueSummary, PageDueSummary } from '../../api';
import { useActiveMembership } from '../../session';
import type { QueryState } from '../../ui';
import { getDueQuery } from './api';

/** Has only the summary's fields until the detail has loaded. */
export type LoadedDue = DueSummary & Partial<DueDetail>;

/** The due's detail, or while that is loading or unreachable, its most recent row in a cached list. */
export function useDue(dueId: string): QueryState<LoadedDue> {
  const { orgId } = useActiveMembership();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, refetch } = useQuery(getDueQuery(orgId, dueId));
  return { data, dataUpdatedAt, error, refetch, ...(!data && findCachedRow(queryClient, orgId, dueId)) };
}

function findCachedRow(queryClient: QueryClient, orgId: string, dueId: string) {
  const rows = queryClient
    .getQueriesData<InfiniteData<PageDueSummary>>({ queryKey: [orgId, 'dues'] })
    .map(([queryKey, list]) => ({
      data: list?.pages.flatMap(page => page.items).find(due => due.id === dueId),
      dataUpdatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .filter(row => row.data);
  return maxBy(rows, row => row.dataUpdatedAt);
}
