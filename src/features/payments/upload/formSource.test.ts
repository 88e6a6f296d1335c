import { createItemSource } from './formSource';

const FIELDS = { direction: 'to_org', amountPaise: 500_00, paidAt: '2027-01-09T06:30:00.000Z' };
const SEEN = { status: 'submitted', version: 1, updatedAt: '2027-01-09T07:00:00.000Z' };
const CURRENT = { status: 'rejected', version: 2, updatedAt: '2027-01-09T08:00:00.000Z' };

function createSource(body, isFailed, payment?) {
  const item = { recordId: 'payment', userId: 'sunita', isFailed, createdAt: SEEN.updatedAt, payload: { body } };
  return createItemSource(item, payment, 'Asia/Kolkata');
}

test('a refused payment is created again under its id', () => {
  const source = createSource(FIELDS, true);
  expect(source).toMatchObject({ paymentId: 'payment', failedItem: { recordId: 'payment' } });
  expect(source.editBase).toBeUndefined();
});

test('a payment that may be on the server already is edited, not replaced', () => {
  expect(createSource(FIELDS, false)).toMatchObject({ failedItem: undefined, editBase: { status: 'submitted' } });
});

test("a refused edit keeps its values and builds on the server's current version", () => {
  const source = createSource({ ...FIELDS, ...SEEN, amountPaise: 700_00 }, true, { ...FIELDS, ...CURRENT });
  expect(source).toMatchObject({ values: { amount: '700' }, editBase: CURRENT });
});

test('the correction of a refused payment starts from its queued edit, and drops that edit', () => {
  const body = { direction: 'to_org', method: 'cash', amountPaise: 50_000, paidAt: '2027-01-09T06:30:00Z' };
  const refusedCreate = { id: 'create', userId: 'sunita', isFailed: true, payload: { body } };
  const queuedEdit = { id: 'edit', userId: 'sunita', payload: { body: { ...body, amountPaise: 70_000 } } };

  const source = createItemSource(refusedCreate, undefined, 'Asia/Kolkata', [queuedEdit]);

  expect(source).toMatchObject({
    values: { amount: '700' },
    correction: { replacedItemId: 'create', obsoleteItemIds: ['edit'] },
  });
});
