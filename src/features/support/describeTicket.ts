import type { TFunction } from 'i18next';
import type { TicketSummary } from '../../api';
import type { PillProps } from '../../ui';
import { getSyncPill } from '../unsynced';
import type { ListedTicket } from './mergeWrites';

export function getTicketPill(t: TFunction, ticket: ListedTicket, isInbox: boolean): PillProps {
  if (ticket.unsentItem) {
    return getSyncPill(t, ticket.unsentItem);
  }
  if (ticket.status === 'closed') {
    return { label: t('support.status.closed'), tone: 'neutral' };
  }
  return ticket.lastAuthor === 'requester'
    ? { label: t(isInbox ? 'support.status.needsReply' : 'support.status.waiting'), tone: 'warning' }
    : { label: t('support.status.answered'), tone: 'success' };
}

export function getCounterpartName(t: TFunction, ticket: TicketSummary, isInbox: boolean): string {
  if (isInbox) {
    return ticket.requesterName;
  }
  return ticket.recipient === 'operator'
    ? t('support.recipient.operator')
    : (ticket.organizationName ?? t('support.recipient.admins'));
}
