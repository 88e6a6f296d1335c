import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { Attendee, EventSummary } from '../../api';
import type { OutboxItem } from '../../sync';
import type { AttendancePayload, CreatePayload, EditPayload, ReplyPayload } from './operations';
import { deriveStatus } from './schedule';

const GOING_NAME_COUNT = 3;

/** An event with the writes that are still on the phone. */
export interface ListedEvent extends EventSummary {
  /** Absent when only the event's row in a list is cached. */
  attendees?: Attendee[];
  /** The event's oldest refused write, or else its oldest write that the cached data lacks. */
  outboxItem?: OutboxItem;
}

/** Each list is oldest first. */
export interface EventWrites {
  creates: OutboxItem<CreatePayload>[];
  edits: OutboxItem<EditPayload>[];
  replies: OutboxItem<ReplyPayload>[];
  attendanceUpdates: OutboxItem<AttendancePayload>[];
}

interface MergeContext {
  userId: string;
  isAdmin: boolean;
  now: Date;
  getMemberName(userId: string): string;
}

/**
 * Adds the queued creates to `events` and applies the other writes, except refused ones. Of two events with one id,
 * the first is kept. Applying a write that the event already includes changes nothing.
 */
export function mergeWrites(events: ListedEvent[], writes: EventWrites, context: MergeContext): ListedEvent[] {
  const { creates, edits, replies, attendanceUpdates } = writes;
  const allItems = sortBy(
    [...creates, ...edits, ...replies, ...attendanceUpdates],
    [item => !item.isFailed, 'sequence'],
  );
  const createdEvents = creates.map(item => toCreatedEvent(item, context));
  return uniqBy([...events, ...createdEvents], event => event.id).map(storedEvent => {
    const isApplicable = (item: OutboxItem): boolean => item.recordId === storedEvent.id && !item.isFailed;
    let event = edits.filter(isApplicable).reduce((result, item) => applyEdit(result, item.payload), storedEvent);
    event = replies.filter(isApplicable).reduce((result, item) => applyReply(result, item.payload, context), event);
    event = attendanceUpdates
      .filter(isApplicable)
      .reduce((result, item) => applyMarks(result, item.payload, context), event);
    const outboxItem = allItems.find(item => item.recordId === event.id);
    return { ...event, status: deriveStatus(event, context.now), outboxItem };
  });
}

function toCreatedEvent(
  { payload: { body }, createdAt }: OutboxItem<CreatePayload>,
  context: MergeContext,
): ListedEvent {
  return {
    description: null,
    place: null,
    ...body,
    status: context.isAdmin ? 'scheduled' : 'requested',
    createdBy: context.userId,
    createdByName: context.getMemberName(context.userId),
    decidedBy: null,
    reason: null,
    updatedAt: createdAt,
    goingCount: 0,
    goingNames: [],
    attendedCount: 0,
    joined: false,
    attended: null,
    attendees: [],
  };
}

function applyEdit(event: ListedEvent, { body }: EditPayload): ListedEvent {
  return { ...event, ...body, status: event.status };
}

function applyReply(event: ListedEvent, { joined }: ReplyPayload, context: MergeContext): ListedEvent {
  if (event.joined === joined) {
    return event;
  }
  const ownName = context.getMemberName(context.userId);
  return {
    ...event,
    joined,
    goingCount: event.goingCount + (joined ? 1 : -1),
    goingNames: joined
      ? [...event.goingNames, ownName].slice(0, GOING_NAME_COUNT)
      : event.goingNames.filter(name => name !== ownName),
    attendees: event.attendees && updateAttendees(event.attendees, [{ userId: context.userId, joined }], context),
  };
}

function applyMarks(event: ListedEvent, { body: { marks } }: AttendancePayload, context: MergeContext): ListedEvent {
  const attendees = updateAttendees(event.attendees ?? [], marks, context);
  const presentCount = attendees.filter(({ attended }) => attended).length;
  const ownMark = marks.find(mark => mark.userId === context.userId);
  return {
    ...event,
    attended: ownMark ? ownMark.attended : event.attended,
    // Without the stored attendees, the overlap with `marks` is unknown, so the count is a lower bound.
    attendedCount: event.attendees ? presentCount : Math.max(event.attendedCount, presentCount),
    attendees: event.attendees && attendees,
  };
}

function updateAttendees(
  attendees: Attendee[],
  changes: (Pick<Attendee, 'userId'> & Partial<Attendee>)[],
  { getMemberName }: MergeContext,
): Attendee[] {
  const attendeesById = new Map(attendees.map(attendee => [attendee.userId, attendee]));
  for (const change of changes) {
    const newAttendee = { name: getMemberName(change.userId), joined: false, attended: null, markedAt: null };
    attendeesById.set(change.userId, { ...newAttendee, ...attendeesById.get(change.userId), ...change });
  }
  const listedAttendees = [...attendeesById.values()].filter(({ joined, attended }) => joined || attended !== null);
  return sortBy(listedAttendees, ({ name }) => name.toLowerCase());
}
