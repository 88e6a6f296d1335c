import type { Feature } from '../../sync';
import { getSchedulesQuery } from './api';
import { ScheduleDetailScreen } from './screens/ScheduleDetailScreen';
import { ScheduleFormScreen } from './screens/ScheduleFormScreen';
import { SchedulesScreen } from './screens/SchedulesScreen';

export const schedulesFeature: Feature = {
  screens: {
    member: { Schedules: SchedulesScreen, ScheduleDetail: ScheduleDetailScreen },
    admin: { ScheduleForm: ScheduleFormScreen },
  },
  prefetch: (queryClient, { orgId }) => queryClient.infiniteQuery(getSchedulesQuery(orgId)),
};
