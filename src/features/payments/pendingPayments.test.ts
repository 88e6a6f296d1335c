import { mergePendingPayments } from './pendingPayments';

const DIRECTORY = new Map([['sunita', { name: 'Sunita Devi' }]]);
const REJECTED = { id: 'payment', status: 'rejected', amountPaise: 500_00, reason: 'Wrong amount' };

function createItem(body, isFailed = false) {
  return { recordId: 'payment', userId: 'asha', isFailed, payload: { body: { direction: 'to_org', ...body } } };
}

test.each([
  ['to_org', { payerUserId: 'sunita', payerDisplayName: 'Sunita Devi', payeeUserId: null }],
  ['from_org', { payerUserId: null, payeeUserId: 'sunita', payeeDisplayName: 'Sunita Devi' }],
])("an admin's queued %s entry belongs to the member", (direction, expected) => {
  const item = createItem({ direction, memberUserId: 'sunita' });
  expect(mergePendingPayments([], [item], [], DIRECTORY)).toMatchObject([expected]);
});

test('a queued payment that the server already lists appears once', () => {
  expect(mergePendingPayments([REJECTED], [createItem({})], [], DIRECTORY)).toEqual([REJECTED]);
});

test('the latest queued edit replaces the values of its row', () => {
  const edits = [createItem({ amountPaise: 600_00 }), createItem({ amountPaise: 700_00 })];
  expect(mergePendingPayments([REJECTED], [], edits, DIRECTORY)).toMatchObject([
    { id: 'payment', status: 'submitted', amountPaise: 700_00, reason: null, outboxItem: edits[1] },
  ]);
});

test.each([
  ['a refused edit', REJECTED, true],
  ['an edit of a verified payment', { ...REJECTED, status: 'verified' }, false],
])('%s leaves the stored values', (_, payment, isFailed) => {
  const edit = createItem({ amountPaise: 700_00 }, isFailed);
  expect(mergePendingPayments([payment], [], [edit], DIRECTORY)).toEqual([payment]);
});
