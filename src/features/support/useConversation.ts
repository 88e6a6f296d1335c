import { type InfiniteData, useQuery, useQueryClient } from '@tanstack/react-query';
import type { TicketSummary } from '../../api';
import { type OutboxItem, useCachedImage, useQueuedImage } from '../../sync';
import { getTicketQuery, getTicketsKey, type InboxId } from './api';
import { mergeMessages, mergeTickets } from './mergeWrites';
import { useTicketWrites } from './useTicketWrites';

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
