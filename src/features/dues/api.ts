import { infiniteQueryOptions, queryOptions, type UseMutationResult } from '@tanstack/react-query';
import {
  createDue,
  createDueBatch,
  type DueBatch,
  type DueBatchCreate,
  type DueCreate,
  type DueSummary,
  type DueWaiver,
  getDue,
  listDues,
  type ListDuesData,
  readData,
  waiveDue,
} from '../../api';
import { cursorPaging, type Operation, useOnlineAction } from '../../sync';
import { getDueTitle } from './describeDue';

export type DueFilter = Omit<NonNullable<ListDuesData['query']>, 'cursor'>;

export const getDuesQuery = (orgId: string, filter: DueFilter = {}) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'dues', filter],
    queryFn: ({ pageParam }) => readData(listDues({ path: { orgId }, query: { ...filter, cursor: pageParam } })),
    meta: { resources: ['due', 'payment'] },
  });

export const getDueQuery = (orgId: string, id: string) =>
  queryOptions({
    queryKey: [orgId, 'due', id],
    queryFn: () => readData(getDue({ path: { orgId, id } })),
    meta: { resources: ['due', 'payment'] },
  });

export function useWaiveDue(orgId: string, id: string): UseMutationResult<DueSummary, Error, DueWaiver> {
  return useOnlineAction(['due'], (body: DueWaiver) => readData(waiveDue({ path: { orgId, id }, body })));
}

export interface DuePayload {
  orgId: string;
  body: DueCreate;
}

export interface DueBatchPayload {
  orgId: string;
  body: DueBatchCreate;
}

/** Its `recordId` is `body.id`. */
export const createDueOperation: Operation<DuePayload, DueSummary> = {
  name: 'due.create',
  resources: ['due'],
  send: ({ orgId, body }) => readData(createDue({ path: { orgId }, body })),
  describe: ({ body }, t) => ({
    title: t('dues.unsyncedDue', { title: getDueTitle(t, body) }),
    amountPaise: body.amountPaise,
  }),
  openEditor: (navigation, item) => navigation.navigate('DueForm', { failedItemId: item.id }),
};

/** Creates dues to the organization for several members, or all. Its `recordId` is `body.id`. */
export const createDueBatchOperation: Operation<DueBatchPayload, DueBatch> = {
  name: 'due.createBatch',
  resources: ['due'],
  send: ({ orgId, body }) => readData(createDueBatch({ path: { orgId }, body })),
  describe: ({ body }, t) => ({
    title: t('dues.unsyncedBatch', { title: getDueTitle(t, body) }),
    amountPaise: body.amountPaise,
  }),
  openEditor: (navigation, item) => navigation.navigate('DueForm', { failedItemId: item.id }),
};
