import { useMemo } from 'react';
import { usePendingWrites, useUnsyncedItems } from '../../sync';
import { createTicketOperation, type InboxId, replyToTicketOperation } from './api';
import type { TicketWrites } from './mergeWrites';

export function useTicketWrites(inboxId: InboxId): TicketWrites {
  const creates = usePendingWrites(createTicketOperation, inboxId);
  const replies = usePendingWrites(replyToTicketOperation, inboxId);
  const unsyncedItems = useUnsyncedItems();
  return useMemo(
    () => ({ creates, replies, unsentIds: new Set(unsyncedItems.map(({ id }) => id)) }),
    [creates, replies, unsyncedItems],
  );
}
