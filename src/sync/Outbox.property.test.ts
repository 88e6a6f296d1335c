import fc from 'fast-check';
import { SimulatedPhone } from './testing/simulation';

const USER_IDS = ['sunita', 'rekha'];
const FAULTS = ['none', 'dropRequest', 'dropResponse', 'serverError', 'rateLimit', 'unauthorized', 'refusal'];

const writeStep = fc.record({
  kind: fc.constant('write'),
  recordId: fc.constantFrom('a', 'b', 'c'),
  orgId: fc.constantFrom('jyoti', 'sahyadri'),
  hasImage: fc.boolean(),
});
const step = fc.oneof(
  { weight: 4, arbitrary: writeStep },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('wait'), delayMs: fc.constantFrom(5, 10, 15, 25, 3000) }) },
  fc.record({ kind: fc.constant('signIn'), userId: fc.constantFrom(...USER_IDS) }),
  fc.record({ kind: fc.constant('setOnline'), isOnline: fc.boolean() }),
  fc.record({ kind: fc.constant('restart') }),
  fc.record({ kind: fc.constant('expireImages') }),
);
const scenario = fc.record({
  steps: fc.array(step, { minLength: 5, maxLength: 25, size: 'max' }),
  serverFaults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 20, size: 'max' }),
  storageFaults: fc.array(fc.constantFrom(false, false, false, true), { maxLength: 30, size: 'max' }),
});

/** Resolves with the payloads of the writes that the Outbox reported as saved. */
async function runSteps(phone, steps) {
  const acceptedPayloads = [];
  for (const [index, { kind, ...options }] of steps.entries()) {
    const actions = {
      write: () =>
        phone.enqueue(index, options).then(
          () => acceptedPayloads.push(phone.buildWrite(index, options).payload),
          error => expect(error.code).toBe('storage_failed'),
        ),
      wait: () => jest.advanceTimersByTimeAsync(options.delayMs),
      signIn: () => phone.signIn(options.userId),
      setOnline: () => phone.setOnline(options.isOnline),
      restart: () => phone.restart(),
      expireImages: () => phone.server.imageKeys.clear(),
    };
    await actions[kind]();
  }
  return acceptedPayloads;
}

/** Lets each user sync until nothing more can be sent, and resolves with the items that they then see. */
async function drainOutboxes(phone, { shouldRetry }) {
  const visibleItems = [];
  phone.isOnline = true;
  for (const userId of USER_IDS) {
    await phone.signIn(userId);
    for (const item of shouldRetry ? phone.items : []) {
      await phone.outbox.retry(item.id);
    }
    await jest.runAllTimersAsync();
    visibleItems.push(...phone.items.map(item => ({ ...item, viewerUserId: userId })));
  }
  return visibleItems;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

test('each accepted write is applied exactly once, in order and as its owner, or stays visible to its owner', async () => {
  const property = fc.asyncProperty(scenario, async ({ steps, serverFaults, storageFaults }) => {
    const phone = new SimulatedPhone();
    phone.server.faults = [...serverFaults];
    phone.storageFaults = [...storageFaults];
    await phone.signIn('sunita');
    const acceptedPayloads = await runSteps(phone, steps);

    const visibleItems = await drainOutboxes(phone, { shouldRetry: false });
    const isVisible = ({ id, ownerUserId }) =>
      visibleItems.some(item => item.payload.id === id && item.viewerUserId === ownerUserId);
    expect(acceptedPayloads.filter(payload => !phone.server.records.has(payload.id) && !isVisible(payload))).toEqual(
      [],
    );
    expect(visibleItems.filter(item => item.viewerUserId !== item.payload.ownerUserId)).toEqual([]);

    // With no more faults, a retry of what was refused must complete it, and conflict with nothing.
    phone.server.faults = [];
    phone.storageFaults = [];
    expect(await drainOutboxes(phone, { shouldRetry: true })).toEqual([]);
    const groupByRecord = writes =>
      [...writes].sort((a, b) => (a.ownerUserId + a.recordId).localeCompare(b.ownerUserId + b.recordId));
    expect(groupByRecord([...phone.server.records.values()])).toMatchObject(
      groupByRecord(acceptedPayloads.map(payload => ({ ...payload, senderUserId: payload.ownerUserId }))),
    );
  });

  await fc.assert(property, { seed: 20270110, numRuns: 1200 });
}, 300_000);
