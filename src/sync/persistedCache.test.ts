import { createMemoryStorage } from '../../dev/services/memoryStorage';
import { persistCache, restoreCache } from './persistedCache';
import { createQueryClient } from './queries';

const DAY_MS = 24 * 60 * 60 * 1000;
const KEY = ['jyoti', 'dashboard'];

let storage;
let queryClient;

beforeEach(() => {
  storage = createMemoryStorage();
  queryClient = createQueryClient();
  persistCache(queryClient, storage, 'sunita', throwError);
});

function throwError(error) {
  throw error;
}

async function restoreAs(userId) {
  const restoredClient = createQueryClient();
  await restoreCache(restoredClient, storage, userId);
  return restoredClient;
}

test('data is restored with its age, and is stale', async () => {
  const updatedAt = Date.now() - 1000;
  queryClient.setQueryData(KEY, { owedByMePaise: 150_000 }, { updatedAt });

  expect((await restoreAs('sunita')).getQueryState(KEY)).toMatchObject({
    data: { owedByMePaise: 150_000 },
    dataUpdatedAt: updatedAt,
    isInvalidated: true,
  });
});

test("another user's data is not restored", async () => {
  queryClient.setQueryData(KEY, 1);

  expect((await restoreAs('rekha')).getQueryData(KEY)).toBeUndefined();
});

test('data older than 30 days is deleted', async () => {
  queryClient.setQueryData(KEY, 1, { updatedAt: Date.now() - 31 * DAY_MS });

  await restoreAs('sunita');

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a removed query leaves the storage', async () => {
  queryClient.setQueryData(KEY, 1);

  queryClient.removeQueries({ queryKey: ['jyoti'] });

  expect(await storage.getAllKeys()).toEqual([]);
});

test('the oldest queries are evicted past 300', async () => {
  for (let index = 0; index < 310; index++) {
    queryClient.setQueryData(['jyoti', index], index, { updatedAt: Date.now() - 1000 + index });
  }

  expect(await storage.getAllKeys()).toHaveLength(300);
  expect(queryClient.getQueryData(['jyoti', 9])).toBeUndefined();
});
