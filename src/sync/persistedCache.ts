import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import type { KeyValueStorage, Unsubscribe } from '../services';

const CACHE_FORMAT_VERSION = 1;
const CACHE_KEY_PREFIX = 'cache:';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_QUERY_COUNT = 300;
const MAX_PAGE_COUNT = 4;
const MAX_ENTRY_LENGTH = 600_000;

interface CacheEntry {
  formatVersion: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function getKeyPrefix(userId: string): string {
  return `${CACHE_KEY_PREFIX}${userId}:`;
}

async function listCacheKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(CACHE_KEY_PREFIX));
}

/** Loads the queries of `userId` as stale data, and deletes expired entries and those of other users. */
export async function restoreCache(queryClient: QueryClient, storage: KeyValueStorage, userId: string): Promise<void> {
  const obsoleteKeys = [];
  for (const [key, value] of Object.entries(await storage.getMany(await listCacheKeys(storage)))) {
    const entry = value && key.startsWith(getKeyPrefix(userId)) ? (JSON.parse(value) as CacheEntry) : null;
    if (entry && entry.formatVersion === CACHE_FORMAT_VERSION && Date.now() - entry.updatedAt < MAX_AGE_MS) {
      queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
    } else {
      obsoleteKeys.push(key);
    }
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await storage.removeMany(obsoleteKeys);
}

/** Mirrors each query into a storage key of its own, so that one change writes one small value. */
export function persistCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
  onError: (error: unknown) => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    const key = getKeyPrefix(userId) + event.query.queryHash;
    if (event.type === 'removed') {
      storage.removeItem(key).catch(onError);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      const value = event.query.meta?.isTransient ? null : serializeQuery(event.query);
      if (value && value.length <= MAX_ENTRY_LENGTH) {
        storage.setItem(key, value).catch(onError);
      }
      evictOldestQueries(queryClient);
    }
  });
}

export async function clearPersistedCache(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany(await listCacheKeys(storage));
}

function serializeQuery({ queryKey, state: { data, dataUpdatedAt } }: Query): string {
  const entry: CacheEntry = {
    formatVersion: CACHE_FORMAT_VERSION,
    queryKey,
    data: isPaged(data)
      ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
      : data,
    updatedAt: dataUpdatedAt,
  };
  return JSON.stringify(entry);
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function evictOldestQueries(queryClient: QueryClient): void {
  const cache = queryClient.getQueryCache();
  const excessCount = cache.getAll().length - MAX_QUERY_COUNT;
  if (excessCount > 0) {
    const unusedQueries = cache.findAll({ fetchStatus: 'idle' }).filter(query => query.getObserversCount() === 0);
    sortBy(unusedQueries, query => (query.meta?.isTransient ? 0 : query.state.dataUpdatedAt))
      .slice(0, excessCount)
      .forEach(query => cache.remove(query));
  }
}
