import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import type { EventSummary } from '../../api';
import { useActiveMembership } from '../../session';
import { usePendingWrites, useUnsyncedItems } from '../../sync';
import { useFormat, usePageItems } from '../../ui';
import { useDirectory } from '../organizations';
import { EVENT_VIEWS, type EventView, getEventQuery, getEventsQuery } from './api';
import { type EventWrites, type ListedEvent, mergeWrites } from './mergeWrites';
import { createEventOperation, editEventOperation, markAttendanceOperation, replyToEventOperation } from './operations';
import { isOpenRequest, selectView } from './schedule';
import { useNow } from './useNow';

export function useEventWrites(): EventWrites {
  const { orgId } = useActiveMembership();
  return {
    creates: usePendingWrites(createEventOperation, orgId),
    edits: usePendingWrites(editEventOperation, orgId),
    replies: usePendingWrites(replyToEventOperation, orgId),
    attendanceUpdates: usePendingWrites(markAttendanceOperation, orgId),
  };
}

function useMergedEvents(storedEvents: ListedEvent[]): { events: ListedEvent[]; now: Date } {
  const { userId, isAdmin } = useActiveMembership();
  // Only queued writes need these names, so the prefetched copy is enough.
  const directory = useDirectory({ isCacheOnly: true });
  const now = useNow();
  const getMemberName = (memberId: string): string => directory.get(memberId)?.name ?? '';
  return { events: mergeWrites(storedEvents, useEventWrites(), { userId, isAdmin, now, getMemberName }), now };
}

function useViewQuery(view: EventView, enabled = true) {
  const query = useInfiniteQuery({ ...getEventsQuery(useActiveMembership().orgId, view), enabled });
  return { query, events: usePageItems(query.data) };
}

/** Today's events, also when `serverEvents` were cached on an earlier day, with the writes that are still queued. */
export function useTodayEvents(serverEvents: EventSummary[]): ListedEvent[] {
  const { timeZone } = useFormat();
  const cachedUpcomingEvents = useViewQuery('upcoming', false).events;
  const { events, now } = useMergedEvents([...serverEvents, ...cachedUpcomingEvents]);
  return selectView(events, 'today', now, timeZone);
}

export function useEventRequests() {
  const { timeZone } = useFormat();
  const { query, events: storedEvents } = useViewQuery('requests');
  const { events, now } = useMergedEvents(storedEvents);
  return { query, now, requests: selectView(events, 'requests', now, timeZone).filter(isOpenRequest) };
}

/** Every view is selected from all the cached lists, because time and queued edits move an event between them. */
export function useEventViews(isHistoryShown: boolean) {
  const { timeZone } = useFormat();
  const editedIds = new Set(useEventWrites().edits.map(item => item.recordId));
  const history = useViewQuery('history', isHistoryShown);
  const lists = {
    today: useViewQuery('today'),
    upcoming: useViewQuery('upcoming'),
    requests: useViewQuery('requests'),
    // A hidden history is not refreshed, so it only supplies the events that a queued edit may have moved.
    history: { ...history, events: history.events.filter(({ id }) => isHistoryShown || editedIds.has(id)) },
  };
  const newestFirst = orderBy(Object.values(lists), list => list.query.dataUpdatedAt, 'desc');
  const { events, now } = useMergedEvents(newestFirst.flatMap(list => list.events));
  return {
    now,
    getQuery: (view: EventView) => lists[view].query,
    refetchViews: () =>
      Promise.all(
        EVENT_VIEWS.filter(view => view !== 'history' || isHistoryShown).map(view => lists[view].query.refetch()),
      ),
    selectEvents: (view: EventView) => selectView(events, view, now, timeZone),
  };
}

/** One event with its queued writes. Until its detail is cached, it is its row in a cached list. */
export function useEvent(eventId: string | undefined) {
  const { orgId } = useActiveMembership();
  const queryClient = useQueryClient();
  const isLocalOnly = useUnsyncedItems().some(
    item => item.recordId === eventId && item.op === createEventOperation.name,
  );
  const query = useQuery({ ...getEventQuery(orgId, eventId ?? ''), enabled: eventId !== undefined && !isLocalOnly });
  const listedCopies = EVENT_VIEWS.flatMap(view => {
    const state = queryClient.getQueryState(getEventsQuery(orgId, view).queryKey);
    const row = state?.data?.pages.flatMap(page => page.items).find(({ id }) => id === eventId);
    return state && row ? [{ event: row, dataUpdatedAt: state.dataUpdatedAt }] : [];
  });
  const [newestRow] = orderBy(listedCopies, copy => copy.dataUpdatedAt, 'desc');
  // A list can be newer than a detail that was cached earlier and cannot be refreshed offline.
  const storedEvent =
    newestRow && newestRow.dataUpdatedAt > query.dataUpdatedAt ? { ...query.data, ...newestRow.event } : query.data;
  const { events, now } = useMergedEvents(storedEvent ? [storedEvent] : []);
  return {
    now,
    isLocalOnly,
    query: {
      data: events.find(({ id }) => id === eventId),
      error: query.error,
      dataUpdatedAt: query.dataUpdatedAt || (newestRow?.dataUpdatedAt ?? 0),
      isFetching: query.isFetching,
      refetch: isLocalOnly ? () => Promise.resolve() : query.refetch,
    },
  };
}

/** By user id, the event's saved and queued attendance marks. */
export function useAttendanceMarks(eventId: string | undefined): Map<string, boolean | null> {
  const attendees = useEvent(eventId).query.data?.attendees;
  // An event whose attendees are not cached does not include its queued marks.
  const queuedMarks = useEventWrites()
    .attendanceUpdates.filter(item => item.recordId === eventId && !item.isFailed)
    .flatMap(item => item.payload.body.marks);
  return new Map((attendees ?? queuedMarks).map(mark => [mark.userId, mark.attended]));
}
