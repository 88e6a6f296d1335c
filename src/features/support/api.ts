import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import {
  closeInboxTicket,
  closeOwnTicket,
  createTicket,
  getInboxTicket,
  getOwnTicket,
  listInboxTickets,
  listOwnTickets,
  readData,
  replyToInboxTicket,
  replyToOwnTicket,
  type TicketCreate,
  type TicketReplyCreate,
  type TicketStatus,
} from '../../api';
import { cursorPaging, type Operation, USER_SCOPE, useOnlineAction } from '../../sync';

export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 2000;

/** The id of the organization whose admin inbox is used, or null for the user's own tickets. */
export type InboxId = string | null;

export const getTicketsKey = (inboxId: InboxId): string[] => [inboxId ?? USER_SCOPE, 'tickets'];

export const getTicketsQuery = (orgId: InboxId, status?: TicketStatus) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [...getTicketsKey(orgId), status ?? 'all'],
    queryFn({ pageParam: cursor }) {
      const query = { cursor, status };
      return readData(orgId ? listInboxTickets({ path: { orgId }, query }) : listOwnTickets({ query }));
    },
    meta: { resources: ['ticket'] },
  });

export const getTicketQuery = (orgId: InboxId, ticketId: string) =>
  queryOptions({
    queryKey: [orgId ?? USER_SCOPE, 'ticket', ticketId],
    queryFn: () =>
      readData(orgId ? getInboxTicket({ path: { orgId, ticketId } }) : getOwnTicket({ path: { ticketId } })),
    meta: { resources: ['ticket'] },
  });

export const useCloseTicket = (orgId: InboxId) =>
  useOnlineAction(['ticket'], (ticketId: string) =>
    readData(orgId ? closeInboxTicket({ path: { orgId, ticketId } }) : closeOwnTicket({ path: { ticketId } })),
  );

// Every write's `recordId` is the ticket's id, so that a reply is sent after the queued creation of its ticket.

export interface TicketPayload {
  body: Omit<TicketCreate, 'imageKey'>;
  /** For display until the server has the ticket. */
  organizationName: string | null;
}

export interface ReplyPayload {
  orgId: InboxId;
  ticketId: string;
  /** The ticket's subject, for the list of unsynced items. */
  subject: string;
  body: TicketReplyCreate;
}

export const createTicketOperation: Operation<TicketPayload> = {
  name: 'ticket.create',
  resources: ['ticket'],
  send: ({ body }, imageKey) => readData(createTicket({ body: { ...body, imageKey } })),
  describe: ({ body: { subject } }, t) => ({ title: t('support.unsynced.ticket', { subject }) }),
  openEditor: (navigation, item) => navigation.navigate('NewTicket', { refusedItemId: item.id }),
};

export const replyToTicketOperation: Operation<ReplyPayload> = {
  name: 'ticket.reply',
  resources: ['ticket'],
  send: ({ orgId, ticketId, body }) =>
    readData(
      orgId ? replyToInboxTicket({ path: { orgId, ticketId }, body }) : replyToOwnTicket({ path: { ticketId }, body }),
    ),
  describe: ({ subject }, t) => ({ title: t('support.unsynced.reply', { subject }) }),
};
