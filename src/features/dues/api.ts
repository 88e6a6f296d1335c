import { infiniteQueryOptions, queryOptions, type UseMutationResult } from '@tanstack/react-query';
import {
  type Advance,
  createDue,
  createDueBatch,
  type DueBatch,
  type DueBatchCreate,
  type DueCreate,
  type DueSummary,
  type DueWaiver,
  getDue,
  listAdvances,
  listContracts,
  listDues,
  type ListDuesData,
  type PageAdvance,
  readData,
  waiveDue,
} from '../../api';
import { cursorPaging, type Operation, type Resource, useOnlineAction } from '../../sync';
import { getDueTitle } from './describeDue';

const MAX_PAGE_SIZE = 200;

/** Payments and dues change each other, and their rows hold members' names and ids, which an edit or a link changes. */
export const LEDGER_RESOURCES: Resource[] = ['payment', 'due', 'membership'];

/** Opening savings are cash entries. */
export const SAVINGS_RESOURCES: Resource[] = [...LEDGER_RESOURCES, 'cash_entry'];

/** A loan or chit can start or end without a change to any due. */
export const CONTRACT_RESOURCES: Resource[] = ['loan', 'chit'];

export type DueFilter = Omit<NonNullable<ListDuesData['query']>, 'cursor'>;

export const getDuesQuery = (orgId: string, filter: DueFilter = {}) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'dues', filter],
    queryFn: ({ pageParam }) => readData(listDues({ path: { orgId }, query: { ...filter, cursor: pageParam } })),
    meta: { resources: LEDGER_RESOURCES },
  });

export const getDueQuery = (orgId: string, id: string) =>
  queryOptions({
    queryKey: [orgId, 'due', id],
    queryFn: () => readData(getDue({ path: { orgId, id } })),
    meta: { resources: LEDGER_RESOURCES },
  });

/** Every advance that the user may read, from all pages, because the due form needs them all and works offline. */
export const getAdvancesQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'advances'],
    async queryFn() {
      const advances: Advance[] = [];
      let cursor: string | null = null;
      do {
        const page: PageAdvance = await readData(
          listAdvances({ path: { orgId }, query: { cursor, limit: MAX_PAGE_SIZE } }),
        );
        advances.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return advances;
    },
    meta: { resources: LEDGER_RESOURCES },
  });

/** The running loans and chit tickets that the user may read, all at once, because the payment form works offline. */
export const getContractsQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'contracts'],
    queryFn: async () => (await readData(listContracts({ path: { orgId } }))).items,
    meta: { resources: [...LEDGER_RESOURCES, ...CONTRACT_RESOURCES] },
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
