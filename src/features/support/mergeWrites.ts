import type { TicketDetail, TicketReply, TicketSummary } from '../../api';
import type { OutboxItem } from '../../sync';
import type { ReplyPayload, TicketPayload } from './api';

export interface TicketWrites {
  creates: OutboxItem<TicketPayload>[];
  replies: OutboxItem<ReplyPayload>[];
  /** The ids of the items that the server does not have yet. */
  unsentIds: ReadonlySet<string>;
}

export interface ListedTicket extends TicketSummary {
  /** The ticket's oldest unsent write. If it was refused, it blocks the later ones. */
  unsentItem?: OutboxItem;
}

export interface Message extends TicketReply {
  unsentItem?: OutboxItem;
}

/** Puts queued tickets first, newest first, and marks each ticket that has an unsent write. */
export function mergeTickets(tickets: TicketSummary[], { creates, replies, unsentIds }: TicketWrites): ListedTicket[] {
  const queuedTickets = creates.filter(item => !tickets.some(({ id }) => id === item.recordId)).map(toSummary);
  const unsentItems = [...creates, ...replies].filter(({ id }) => unsentIds.has(id));
  return [...queuedTickets.reverse(), ...tickets].map(ticket => ({
    ...ticket,
    unsentItem: unsentItems.find(({ recordId }) => recordId === ticket.id),
  }));
}

/** The ticket's own message, then the stored replies, then the queued ones. */
export function mergeMessages(
  ticket: TicketSummary & Partial<Pick<TicketDetail, 'replies'>>,
  { creates, replies, unsentIds }: TicketWrites,
): Message[] {
  const storedReplies = ticket.replies ?? [];
  const firstMessage: Message = {
    id: ticket.id,
    author: 'requester',
    authorUserId: ticket.userId,
    authorName: ticket.requesterName,
    message: ticket.message,
    createdAt: ticket.createdAt,
    unsentItem: creates.find(item => item.recordId === ticket.id && unsentIds.has(item.id)),
  };
  const queuedReplies = replies
    .filter(item => item.recordId === ticket.id && !storedReplies.some(({ id }) => id === item.payload.body.id))
    .map((item): Message => ({
      ...item.payload.body,
      author: item.payload.orgId ? 'admin' : 'requester',
      authorUserId: item.userId,
      authorName: null,
      createdAt: item.createdAt,
      unsentItem: unsentIds.has(item.id) ? item : undefined,
    }));
  return [firstMessage, ...storedReplies, ...queuedReplies];
}

function toSummary({
  payload: { body, organizationName },
  userId,
  createdAt,
}: OutboxItem<TicketPayload>): TicketSummary {
  return {
    ...body,
    orgId: body.orgId ?? null,
    organizationName,
    userId,
    requesterName: '',
    status: 'open',
    lastAuthor: 'requester',
    createdAt,
    updatedAt: createdAt,
  };
}
