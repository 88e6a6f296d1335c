import {
  type AttendanceResult,
  type AttendanceUpdate,
  createEvent,
  editEvent,
  type EventCreate,
  type EventDetail,
  type EventEdit,
  joinEvent,
  leaveEvent,
  markAttendance,
  readData,
} from '../../api';
import type { Operation } from '../../sync';
import { getEventQuery } from './api';
import { setSupersededMarks } from './supersededMarks';

// Every write's `recordId` is the event's id, so that it is sent after a queued create of that event.

export interface CreatePayload {
  orgId: string;
  body: EventCreate;
}

export interface EditPayload {
  orgId: string;
  eventId: string;
  body: EventEdit;
}

export interface ReplyPayload {
  orgId: string;
  eventId: string;
  /** The event's title, for the list of unsynced items. */
  title: string;
  joined: boolean;
  updatedAt: string;
}

export interface AttendancePayload extends Pick<ReplyPayload, 'orgId' | 'eventId' | 'title'> {
  body: AttendanceUpdate;
}

export const createEventOperation: Operation<CreatePayload, EventDetail> = {
  name: 'event.create',
  resources: ['event'],
  send: ({ orgId, body }) => readData(createEvent({ path: { orgId }, body })),
  // The open detail screen would otherwise have no event between the queued create and its first fetch.
  cacheResult: (queryClient, { orgId }, event) =>
    queryClient.setQueryData(getEventQuery(orgId, event.id).queryKey, event),
  describe: ({ body }, t) => ({ title: t('events.unsynced.create', { title: body.title }) }),
  openEditor: (navigation, item) => navigation.navigate('EventForm', { eventId: item.recordId }),
};

export const editEventOperation: Operation<EditPayload> = {
  name: 'event.edit',
  resources: ['event'],
  refusalScope: 'operation',
  send: ({ orgId, eventId, body }) => readData(editEvent({ path: { orgId, id: eventId }, body })),
  describe: ({ body }, t) => ({ title: t('events.unsynced.edit', { title: body.title }) }),
  openEditor: (navigation, item) => navigation.navigate('EventForm', { eventId: item.recordId }),
};

export const replyToEventOperation: Operation<ReplyPayload> = {
  name: 'event.reply',
  resources: ['event'],
  refusalScope: 'operation',
  send: ({ orgId, eventId, joined, updatedAt }) =>
    readData((joined ? joinEvent : leaveEvent)({ path: { orgId, id: eventId }, body: { updatedAt } })),
  describe: ({ title, joined }, t) => ({ title: t(joined ? 'events.joinTitled' : 'events.leaveTitled', { title }) }),
};

export const markAttendanceOperation: Operation<AttendancePayload, AttendanceResult> = {
  name: 'event.attendance',
  resources: ['event'],
  refusalScope: 'operation',
  send: ({ orgId, eventId, body }) => readData(markAttendance({ path: { orgId, id: eventId }, body })),
  cacheResult(queryClient, { orgId, eventId }, { supersededUserIds }) {
    if (supersededUserIds.length > 0) {
      setSupersededMarks(queryClient, orgId, eventId, supersededUserIds);
    }
  },
  describe: ({ title }, t) => ({ title: t('events.unsynced.attendance', { title }) }),
};
