import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import orderBy from 'lodash/orderBy';
import type { EventSummary } from '../../api';
import { toCalendarDate, toInstant, toWallTime } from '../../lib/dates';
import type { EventView } from './api';

type Schedule = Pick<EventSummary, 'id' | 'status' | 'startsAt' | 'endsAt'>;

/** Whether the event takes place or took place. */
export function isApproved({ status }: Schedule): boolean {
  return status === 'scheduled' || status === 'completed';
}

/** Whether the event is an open or a rejected request, which only its author and the admins see. */
export function isRequest({ status }: Schedule): boolean {
  return status === 'requested' || status === 'rejected';
}

export function isOpenRequest({ status }: Schedule): boolean {
  return status === 'requested';
}

export function hasStarted(event: Pick<Schedule, 'startsAt'>, now: Date): boolean {
  return Date.parse(event.startsAt) <= now.getTime();
}

function hasEnded(event: Pick<Schedule, 'endsAt'>, now: Date): boolean {
  return Date.parse(event.endsAt) <= now.getTime();
}

/** A cached status can be older than the event's end, and a queued edit can move that end. */
export function deriveStatus(event: Schedule, now: Date): EventSummary['status'] {
  if (!isApproved(event)) {
    return event.status;
  }
  return hasEnded(event, now) ? 'completed' : 'scheduled';
}

/** Applies the server's rule for `view` at `now`, so that lists that were cached on an earlier day stay correct. */
export function selectView<Event extends Schedule>(
  events: Event[],
  view: EventView,
  now: Date,
  timeZone: string,
): Event[] {
  const todayStart = toInstant(toCalendarDate(now, timeZone), '00:00', timeZone);
  const tomorrowStart = toInstant(format(addDays(toWallTime(now, timeZone), 1), 'yyyy-MM-dd'), '00:00', timeZone);
  const startsAfterToday = (event: Event): boolean => Date.parse(event.startsAt) >= tomorrowStart.getTime();
  const predicates: Record<EventView, (event: Event) => boolean> = {
    today: event => !isRequest(event) && !startsAfterToday(event) && !hasEnded(event, todayStart),
    upcoming: event => !isRequest(event) && startsAfterToday(event),
    history: event => !isOpenRequest(event) && hasEnded(event, now),
    requests: event => isOpenRequest(event) || (event.status === 'rejected' && !hasEnded(event, now)),
  };
  const order = view === 'history' ? 'desc' : 'asc';
  return orderBy(events.filter(predicates[view]), [event => Date.parse(event.startsAt), 'id'], [order, order]);
}
