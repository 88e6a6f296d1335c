import { type QueryClient, queryOptions, skipToken } from '@tanstack/react-query';

/**
 * The members whose attendance mark from this phone lost to a newer one. Only the write's response reports them, so
 * the query is never fetched. In the cache they survive a restart, and are cleared with the user's other data.
 */
export const getSupersededMarksQuery = (orgId: string, eventId: string) =>
  queryOptions<string[]>({ queryKey: [orgId, 'supersededMarks', eventId], queryFn: skipToken });

export function setSupersededMarks(queryClient: QueryClient, orgId: string, eventId: string, userIds: string[]): void {
  queryClient.setQueryData(getSupersededMarksQuery(orgId, eventId).queryKey, userIds);
}
