import { type Query, QueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { ApiError } from '../api';

export type Resource =
  | 'payment'
  | 'due'
  | 'membership'
  | 'organization'
  | 'event'
  | 'ticket'
  | 'loan'
  | 'chit'
  | 'schedule'
  | 'cash_entry'
  | 'profile';

/** The first element of a query key is an organization id, or this for data that belongs to the user. */
export const USER_SCOPE = 'me';
export const MEMBERSHIPS_KEY = [USER_SCOPE, 'memberships'];

// Live updates invalidate what changes, so this only bounds the age of what they do not announce.
const STALE_TIME_MS = 2 * 60_000;
const INVALIDATION_INTERVAL_MS = 500;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A change to one of these makes the query stale. */
      resources: Resource[];
      /** Keeps the query out of the phone's storage. For search results and previews. */
      isTransient?: boolean;
    };
  }
}

/** Spread into `infiniteQueryOptions` for a route that returns `{items, nextCursor}`. */
export const cursorPaging = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function createQueryClient(shouldRefetchOnMount = () => true): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        refetchOnMount: shouldRefetchOnMount,
        // Live updates refresh everything on each of these.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
        // The persisted cache bounds the number of queries.
        gcTime: Infinity,
        retry: (failureCount, error) => error instanceof ApiError && error.isTransient && failureCount < 1,
      },
      // A mutation is an online-only action: it fails at once instead of waiting for a connection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateResources(
  queryClient: QueryClient,
  orgId: string | null,
  resources: Resource[],
): Promise<void> {
  return invalidateChanges(
    queryClient,
    resources.map(resource => ({ orgId, resource })),
  );
}

export interface Change {
  /** Null for a change that shows in every organization. */
  orgId: string | null;
  resource: Resource;
}

function invalidateChanges(queryClient: QueryClient, changes: Change[]): Promise<void> {
  return refreshQueries(queryClient, ({ queryKey: [scope], meta }) =>
    changes.some(
      ({ orgId, resource }) =>
        (orgId === null || scope === orgId || scope === USER_SCOPE) && meta?.resources.includes(resource),
    ),
  );
}

/** Invalidates the matching queries, and resolves after those on screen are fetched again. */
export async function refreshQueries(queryClient: QueryClient, predicate: (query: Query) => boolean): Promise<void> {
  // An invalidation does not restart a query's first load, whose response may predate the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(query => query.state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: query => firstLoads.includes(query) });
}

/** Returns a function that invalidates a change's queries, coalescing bursts, and resolves after the refetch. */
export function createInvalidator(queryClient: QueryClient): (change: Change) => Promise<void> {
  const pending: { change: Change; resolve(refetch: Promise<void>): void }[] = [];
  const flushChanges = throttle(() => {
    const batch = pending.splice(0);
    const refetch = invalidateChanges(
      queryClient,
      batch.map(({ change }) => change),
    );
    batch.forEach(({ resolve }) => resolve(refetch));
  }, INVALIDATION_INTERVAL_MS);
  return change =>
    new Promise(resolve => {
      pending.push({ change, resolve });
      flushChanges();
    });
}
