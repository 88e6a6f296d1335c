import { QueryObserver } from '@tanstack/react-query';
import { createInvalidator, createQueryClient } from './queries';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observePayments() {
  const queryClient = createQueryClient();
  const queryFn = jest.fn(async () => []);
  const options = { queryKey: ['jyoti', 'payments'], queryFn, initialData: [], meta: { resources: ['payment'] } };
  new QueryObserver(queryClient, options).subscribe(() => {});
  return { queryFn, invalidateChange: createInvalidator(queryClient) };
}

test('a burst of 200 changes in two seconds causes 2 to 5 requests', async () => {
  const { queryFn, invalidateChange } = observePayments();

  for (let index = 0; index < 200; index++) {
    invalidateChange({ orgId: 'jyoti', resource: 'payment' });
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(queryFn.mock.calls.length).toBeGreaterThanOrEqual(2);
  expect(queryFn.mock.calls.length).toBeLessThanOrEqual(5);
});

test.each([
  { orgId: 'sahyadri', resource: 'payment' },
  { orgId: 'jyoti', resource: 'event' },
])('a change of $resource in $orgId refetches nothing', async change => {
  const { queryFn, invalidateChange } = observePayments();

  await invalidateChange(change);

  expect(queryFn).not.toHaveBeenCalled();
});

test('a change during the first load of a query fetches it again', async () => {
  const queryClient = createQueryClient();
  const responses = ['before', 'after'];
  const queryFn = () => new Promise(resolve => setTimeout(resolve, 100, responses.shift()));
  const observer = new QueryObserver(queryClient, { queryKey: ['jyoti'], queryFn, meta: { resources: ['payment'] } });
  observer.subscribe(() => {});

  createInvalidator(queryClient)({ orgId: 'jyoti', resource: 'payment' });
  await jest.advanceTimersByTimeAsync(5000);

  expect(observer.getCurrentResult().data).toBe('after');
});
