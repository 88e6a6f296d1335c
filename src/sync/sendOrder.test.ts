import { findSendableItem } from './sendOrder';

const OPERATIONS = [{ name: 'create' }, { name: 'edit', refusalScope: 'operation' }, { name: 'mark' }];

function findSendableIndex(items) {
  const recordItems = items.map(item => ({ recordId: 'event', isFailed: false, ...item }));
  return recordItems.indexOf(findSendableItem(recordItems, OPERATIONS, item => item.isAwaitingRetry));
}

test('a refusal with the record scope holds back every operation', () => {
  expect(findSendableIndex([{ op: 'create', isFailed: true }, { op: 'mark' }])).toBe(-1);
});

test('a refusal with the operation scope holds back only its own operation', () => {
  expect(findSendableIndex([{ op: 'edit', isFailed: true }, { op: 'edit' }, { op: 'mark' }])).toBe(2);
});

test('an item that awaits a retry holds back its record, whatever its refusal scope', () => {
  expect(findSendableIndex([{ op: 'edit', isAwaitingRetry: true }, { op: 'mark' }])).toBe(-1);
});
