import { IMAGE_URI, SimulatedPhone } from './testing/simulation';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new SimulatedPhone();
  await phone.signIn('sunita');
});

afterEach(() => jest.useRealTimers());

async function runUntilSettled(promise) {
  const [outcome] = await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return outcome;
}

test.each(['dropRequest', 'dropResponse', 'serverError', 'rateLimit', 'unauthorized'])(
  'a write is applied once after %s',
  async fault => {
    phone.server.faults = [undefined, fault];

    await runUntilSettled(phone.enqueue('payment', { hasImage: true }));

    expect(phone.storedIds).toEqual(['payment']);
    expect(phone.items).toEqual([]);
  },
);

test('queued writes survive a restart', async () => {
  phone.setOnline(false);
  await phone.enqueue('first');
  await phone.enqueue('second');

  await phone.restart();
  await runUntilSettled(phone.setOnline(true));

  expect(phone.storedIds).toEqual(['first', 'second']);
});

test('a write that cannot be stored is not reported as saved', async () => {
  phone.storageFaults = [true];

  await expect(phone.submit('payment')).rejects.toMatchObject({ code: 'storage_failed' });
});

test('a queued image outlives the picked file', async () => {
  phone.setOnline(false);
  await phone.enqueue('payment', { hasImage: true });
  phone.fileContents.delete(IMAGE_URI);

  await runUntilSettled(phone.setOnline(true));

  expect(phone.server.records.get('payment').imageKey).toBe('image-1');
});

test('the copy of an image is deleted after its write', async () => {
  await runUntilSettled(phone.enqueue('payment', { hasImage: true }));

  expect([...phone.fileContents.keys()]).toEqual([IMAGE_URI]);
});

test('an expired image key is uploaded again', async () => {
  phone.server.faults = [undefined, 'dropRequest'];
  await phone.enqueue('payment', { hasImage: true });
  await jest.advanceTimersByTimeAsync(100);
  phone.server.imageKeys.clear();

  await jest.runAllTimersAsync();

  expect(phone.storedIds).toEqual(['payment']);
});

test('a refusal holds back its own record and no other', async () => {
  phone.server.faults = ['refusal'];
  await phone.enqueue('create', { recordId: 'event' });
  await phone.enqueue('edit', { recordId: 'event' });

  await runUntilSettled(phone.enqueue('payment'));

  expect(phone.storedIds).toEqual(['payment']);
  expect(phone.items.map(item => item.isFailed)).toEqual([true, false]);
});

test('a correction takes the position of the refused item', async () => {
  phone.server.faults = ['refusal'];
  await phone.enqueue('create', { recordId: 'event' });
  await runUntilSettled(phone.enqueue('edit', { recordId: 'event' }));

  await runUntilSettled(phone.enqueue('corrected', { recordId: 'event', replacedItemId: phone.items[0].id }));

  expect(phone.storedIds).toEqual(['corrected', 'edit']);
});

test('a correction deletes the items that it makes obsolete', async () => {
  phone.server.faults = ['refusal'];
  await phone.enqueue('create', { recordId: 'event' });
  await runUntilSettled(phone.enqueue('edit', { recordId: 'event' }));
  const [replacedItemId, ...obsoleteItemIds] = phone.items.map(item => item.id);

  await runUntilSettled(phone.enqueue('corrected', { recordId: 'event', replacedItemId, obsoleteItemIds }));
  await runUntilSettled(phone.restart());

  expect(phone.storedIds).toEqual(['corrected']);
});

test('an item that may be on the server cannot be discarded', async () => {
  phone.setOnline(false);
  await phone.enqueue('payment');

  await phone.outbox.discard(phone.items[0].id);

  expect(phone.items).toHaveLength(1);
});

test('a form gets the refusal of its first attempt, and no item remains', async () => {
  phone.server.faults = ['refusal'];

  const outcome = await runUntilSettled(phone.submit('payment'));

  expect(outcome.reason).toMatchObject({ code: 'refusal' });
  expect(phone.items).toEqual([]);
});

test('a form stops waiting for an unresponsive server after three seconds', async () => {
  phone.operation.send = () => new Promise(() => {});
  const submission = phone.submit('payment');

  await jest.advanceTimersByTimeAsync(3000);

  await expect(submission).resolves.toEqual({ isSynced: false });
});

test("another user neither sees nor sends a user's items", async () => {
  phone.setOnline(false);
  await phone.enqueue('payment');

  await phone.signIn('rekha');
  await runUntilSettled(phone.setOnline(true));

  expect(phone.items).toEqual([]);
  expect(phone.server.requestCount).toBe(0);
});

test('retries back off', async () => {
  phone.server.faults = Array(100).fill('serverError');
  await phone.enqueue('payment');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.server.requestCount).toBeLessThanOrEqual(7);
});
