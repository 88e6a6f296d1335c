import type { Feature } from '../../sync';
import { prefetchEvents } from './api';
import { createEventOperation, editEventOperation, markAttendanceOperation, replyToEventOperation } from './operations';

export { getEventQuery, getEventsQuery, getParticipationQuery } from './api';
export { EventRow } from './components/EventRow';
export { ParticipationRow } from './components/ParticipationRow';
export type { ListedEvent } from './mergeWrites';
export { markAttendanceOperation } from './operations';
export { useEvent, useTodayEvents } from './useEvents';

export const eventsFeature: Feature = {
  screens: {},
  operations: [createEventOperation, editEventOperation, replyToEventOperation, markAttendanceOperation],
  prefetch: prefetchEvents,
};
