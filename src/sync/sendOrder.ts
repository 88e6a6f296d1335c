import type { Operation, OutboxItem } from './operations';

/**
 * The oldest item that can be sent. An item holds back the later items of its record, and of no other. With
 * `refusalScope: 'operation'`, a refused item and those behind it hold back only that operation's items.
 */
export function findSendableItem(
  items: OutboxItem[],
  operations: Operation[],
  isAwaitingRetry: (item: OutboxItem) => boolean,
): OutboxItem | undefined {
  const blockedRecordIds = new Set<string>();
  const refusedKeys = new Set<string>();
  return items.find(item => {
    const key = `${item.recordId}:${item.op}`;
    const isBlockedByRefusal = item.isFailed || refusedKeys.has(key);
    const isSendable = !isBlockedByRefusal && !isAwaitingRetry(item) && !blockedRecordIds.has(item.recordId);
    if (isBlockedByRefusal && operations.find(({ name }) => name === item.op)?.refusalScope === 'operation') {
      refusedKeys.add(key);
    } else {
      blockedRecordIds.add(item.recordId);
    }
    return isSendable;
  });
}
