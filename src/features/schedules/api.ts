import { infiniteQueryOptions, queryOptions, type UseMutationResult } from '@tanstack/react-query';
import {
  createSchedule,
  endSchedule,
  getSchedule,
  listSchedulePeriods,
  listSchedules,
  pauseSchedule,
  previewSchedule,
  previewScheduleUpdate,
  readData,
  resumeSchedule,
  type ScheduleDetail,
  type ScheduleDraft,
  type ScheduleUpdate,
  updateSchedule,
} from '../../api';
import { cursorPaging, type Resource, useOnlineAction } from '../../sync';
import { LEDGER_RESOURCES } from '../dues';

const PERIOD_PAGE_SIZE = 12;
const CHANGED_RESOURCES: Resource[] = ['schedule', 'due'];
const STATUS_REQUESTS = { pause: pauseSchedule, resume: resumeSchedule, end: endSchedule };

export type StatusAction = keyof typeof STATUS_REQUESTS;

/** The terms of a new schedule, or the changed terms of `scheduleId`. */
export type ScheduleTerms = { scheduleId: null; body: ScheduleDraft } | { scheduleId: string; body: ScheduleUpdate };

export const getSchedulesQuery = (orgId: string) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'schedules'],
    queryFn: ({ pageParam }) => readData(listSchedules({ path: { orgId }, query: { cursor: pageParam } })),
    meta: { resources: ['schedule'] },
  });

export const getScheduleQuery = (orgId: string, id: string) =>
  queryOptions({
    queryKey: [orgId, 'schedule', id],
    queryFn: () => readData(getSchedule({ path: { orgId, id } })),
    meta: { resources: ['schedule'] },
  });

export const getPeriodsQuery = (orgId: string, id: string) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'schedulePeriods', id],
    queryFn: ({ pageParam }) =>
      readData(listSchedulePeriods({ path: { orgId, id }, query: { cursor: pageParam, limit: PERIOD_PAGE_SIZE } })),
    meta: { resources: ['schedule', ...LEDGER_RESOURCES] },
  });

export const getPreviewQuery = (orgId: string, terms: ScheduleTerms) =>
  queryOptions({
    queryKey: [orgId, 'schedulePreview', terms],
    queryFn: () =>
      terms.scheduleId === null
        ? readData(previewSchedule({ path: { orgId }, body: terms.body }))
        : readData(previewScheduleUpdate({ path: { orgId, id: terms.scheduleId }, body: terms.body })),
    // The result depends on the date, which no live message announces.
    gcTime: 0,
    meta: { resources: LEDGER_RESOURCES, isTransient: true },
  });

/** `newId` identifies the schedule if one is created. */
export function useSaveSchedule(orgId: string, newId: string): UseMutationResult<ScheduleDetail, Error, ScheduleTerms> {
  return useOnlineAction(CHANGED_RESOURCES, (terms: ScheduleTerms) =>
    terms.scheduleId === null
      ? readData(createSchedule({ path: { orgId }, body: { ...terms.body, id: newId } }))
      : readData(updateSchedule({ path: { orgId, id: terms.scheduleId }, body: terms.body })),
  );
}

export function useChangeStatus(orgId: string, id: string): UseMutationResult<ScheduleDetail, Error, StatusAction> {
  return useOnlineAction(CHANGED_RESOURCES, (action: StatusAction) =>
    readData(STATUS_REQUESTS[action]({ path: { orgId, id } })),
  );
}
