import type { Feature } from '../../sync';
import { createTicketOperation, getTicketsQuery, replyToTicketOperation } from './api';
import { NewTicketScreen } from './screens/NewTicketScreen';
import { SupportInboxScreen } from './screens/SupportInboxScreen';
import { SupportScreen } from './screens/SupportScreen';
import { InboxTicketScreen, OwnTicketScreen } from './screens/TicketScreen';

export const supportFeature: Feature = {
  screens: {
    signedIn: { Support: SupportScreen, NewTicket: NewTicketScreen, Ticket: OwnTicketScreen },
    admin: { SupportInbox: SupportInboxScreen, InboxTicket: InboxTicketScreen },
  },
  operations: [createTicketOperation, replyToTicketOperation],
  prefetch: (queryClient, { orgId, isAdmin }) =>
    Promise.all([
      queryClient.infiniteQuery(getTicketsQuery(null)),
      isAdmin && queryClient.infiniteQuery(getTicketsQuery(orgId, 'open')),
    ]),
};
