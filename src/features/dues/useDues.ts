import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useActiveMembership } from '../../session';
import { type PagedListProps, useFormat, usePageItems } from '../../ui';
import { type DueFilter, getDuesQuery } from './api';
import type { ListedDue } from './describeDue';
import { matchesFilter } from './matchesFilter';
import { useWithPendingDues } from './useWithPendingDues';

/**
 * The dues that match `filter`, with those in the Outbox, as props for `PagedList`. Until its own first page has
 * loaded, a list of open or overdue dues is taken from the prefetched open dues, if those are complete.
 */
export function useDues(filter: DueFilter): Pick<PagedListProps<ListedDue>, 'query' | 'items'> {
  const { orgId } = useActiveMembership();
  const today = useFormat().getToday();
  const query = useInfiniteQuery(getDuesQuery(orgId, filter));
  const openList = useQueryClient().getQueryState(getDuesQuery(orgId, { state: 'open' }).queryKey);
  const isSubset = !filter.batchId && (filter.state === 'open' || filter.state === 'overdue');
  const isComplete = openList?.data?.pages.at(-1)?.nextCursor === null;
  const fallback = !query.data &&
    isSubset &&
    isComplete && { data: openList.data, dataUpdatedAt: openList.dataUpdatedAt };

  const loadedDues = usePageItems(fallback ? fallback.data : query.data);
  const dues = fallback ? loadedDues.filter(due => matchesFilter(due, filter, today)) : loadedDues;
  const items = useWithPendingDues(fallback && filter.order === 'oldest' ? dues.reverse() : dues, filter);
  return { query: { ...query, ...fallback }, items };
}
