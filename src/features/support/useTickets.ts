import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { TicketStatus } from '../../api';
import { usePageItems } from '../../ui';
import { getTicketsQuery, type InboxId } from './api';
import { mergeTickets } from './mergeWrites';
import { useTicketWrites } from './useTicketWrites';

export function useTickets(inboxId: InboxId, status?: TicketStatus) {
  const query = useInfiniteQuery(getTicketsQuery(inboxId, status));
  const storedTickets = usePageItems(query.data);
  const writes = useTicketWrites(inboxId);
  return { query, tickets: useMemo(() => mergeTickets(storedTickets, writes), [storedTickets, writes]) };
}
