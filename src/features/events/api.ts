import { infiniteQueryOptions, type QueryClient, queryOptions } from '@tanstack/react-query';
import { approveEvent, cancelEvent, getEvent, getParticipation, listEvents, readData, rejectEvent } from '../../api';
import { type ActiveMembership, useActiveMembership } from '../../session';
import { cursorPaging, useOnlineAction } from '../../sync';

export const EVENT_VIEWS = ['today', 'upcoming', 'history', 'requests'] as const;
const PREFETCHED_DETAIL_COUNT = 2;

export type EventView = (typeof EVENT_VIEWS)[number];

export const getEventsQuery = (orgId: string, view: EventView) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'events', view],
    queryFn: ({ pageParam }) => readData(listEvents({ path: { orgId }, query: { view, cursor: pageParam } })),
    meta: { resources: ['event'] },
  });

export const getEventQuery = (orgId: string, id: string) =>
  queryOptions({
    queryKey: [orgId, 'event', id],
    queryFn: () => readData(getEvent({ path: { orgId, id } })),
    meta: { resources: ['event'] },
  });

/** Every page carries `attendedCount` and `markedCount`. */
export const getParticipationQuery = (orgId: string, userId: string) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'participation', userId],
    queryFn: ({ pageParam }) => readData(getParticipation({ path: { orgId, userId }, query: { cursor: pageParam } })),
    meta: { resources: ['event'] },
  });

/** An admin also gets the attendees of the next events, to mark attendance offline. */
export async function prefetchEvents(queryClient: QueryClient, membership: ActiveMembership): Promise<void> {
  const { orgId, userId, isAdmin } = membership;
  const fetchView = (view: EventView) => queryClient.infiniteQuery(getEventsQuery(orgId, view));
  const [today, upcoming] = await Promise.all([
    fetchView('today'),
    fetchView('upcoming'),
    fetchView('history'),
    fetchView('requests'),
    queryClient.infiniteQuery(getParticipationQuery(orgId, userId)),
  ]);
  if (isAdmin) {
    const nextEvents = [...today.pages, ...upcoming.pages]
      .flatMap(page => page.items)
      .slice(0, PREFETCHED_DETAIL_COUNT);
    await Promise.all(nextEvents.map(({ id }) => queryClient.query(getEventQuery(orgId, id))));
  }
}

export function useApproveEvent(id: string) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['event'], (_input: void) => readData(approveEvent({ path: { orgId, id } })));
}

export function useRejectEvent(id: string) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['event'], (reason: string) =>
    readData(rejectEvent({ path: { orgId, id }, body: { reason } })),
  );
}

export function useCancelEvent(id: string) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['event'], (reason: string | null) =>
    readData(cancelEvent({ path: { orgId, id }, body: { reason } })),
  );
}
