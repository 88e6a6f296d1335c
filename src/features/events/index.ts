import type { Feature } from '../../sync';
import { prefetchEvents } from './api';
import { createEventOperation, editEventOperation, markAttendanceOperation, replyToEventOperation } from './operations';
import { EventAttendanceScreen } from './screens/EventAttendanceScreen';
import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventFormScreen } from './screens/EventFormScreen';
import { EventRequestsScreen } from './screens/EventRequestsScreen';
import { EventsScreen } from './screens/EventsScreen';
import { ParticipationScreen } from './screens/ParticipationScreen';

export { getParticipationQuery } from './api';
export { EventRow } from './components/EventRow';
export { ParticipationRow } from './components/ParticipationRow';
export { markAttendanceOperation } from './operations';
export { useAttendanceMarks, useEvent, useTodayEvents } from './useEvents';

export const eventsFeature: Feature = {
  screens: {
    tabs: { Events: EventsScreen },
    member: { EventDetail: EventDetailScreen, EventForm: EventFormScreen, Participation: ParticipationScreen },
    admin: { EventAttendance: EventAttendanceScreen, EventRequests: EventRequestsScreen },
  },
  operations: [createEventOperation, editEventOperation, replyToEventOperation, markAttendanceOperation],
  prefetch: prefetchEvents,
};
