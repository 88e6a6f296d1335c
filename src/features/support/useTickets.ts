import { type InfiniteData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { TicketStatus, TicketSummary } from '../../api';
import { type OutboxItem, useCachedImage, usePendingWrites, useQueuedImage, useUnsyncedItems } from '../../sync';
import { usePageItems } from '../../ui';
import {
  createTicketOperation,
  getTicketQuery,
  getTicketsKey,
  getTicketsQuery,
  type InboxId,
  replyToTicketOperation,
} from './api';
import { mergeMessages, mergeTickets, type TicketWrites } from './mergeWrites';

function useTicketWrites(inboxId: InboxId): TicketWrites {
  const creates = usePendingWrites(createTicketOperation, inboxId);
  const replies = usePendingWrites(replyToTicketOperation, inboxId);
  const unsyncedItems = useUnsyncedItems();
  return useMemo(
    () => ({ creates, replies, unsentIds: new Set(unsyncedItems.map(({ id }) => id)) }),
    [creates, replies, unsyncedItems],
  );
}

export function useTickets(inboxId: InboxId, status?: TicketStatus) {
  const query = useInfiniteQuery(getTicketsQuery(inboxId, status));
  const storedTickets = usePageItems(query.data);
  const writes = useTicketWrites(inboxId);
  return { query, tickets: useMemo(() => mergeTickets(storedTickets, writes), [storedTickets, writes]) };
}

/** Until the detail is loaded, the ticket comes from the Outbox or a cached list, without its stored replies. */
export function useConversation(inboxId: InboxId, ticketId: string) {
  const queryClient = useQueryClient();
  const writes = useTicketWrites(inboxId);
  const createItem: OutboxItem | undefined = writes.creates.find(({ recordId }) => recordId === ticketId);
  const isUnsent = createItem !== undefined && writes.unsentIds.has(createItem.id);
  const query = useQuery({ ...getTicketQuery(inboxId, ticketId), enabled: !isUnsent });
  const storedImage = useCachedImage(query.data?.image, 'full');
  const queuedImage = useQueuedImage(createItem);

  const knownTickets = query.data
    ? [query.data]
    : queryClient
        .getQueriesData<InfiniteData<{ items: TicketSummary[] }>>({ queryKey: getTicketsKey(inboxId) })
        .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? []);
  const ticket = mergeTickets(knownTickets, writes).find(({ id }) => id === ticketId);
  return {
    query,
    ticket,
    messages: ticket ? mergeMessages(ticket, writes) : [],
    screenshot: createItem?.image ? queuedImage : query.data?.image ? storedImage : null,
    isComplete: query.data !== undefined || createItem !== undefined,
  };
}
