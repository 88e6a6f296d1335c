import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconTile, ItemRow, useFormat } from '../../../ui';
import { getCounterpartName, getTicketPill } from '../describeTicket';
import type { ListedTicket } from '../mergeWrites';

export function TicketRow({ ticket, isInbox = false }: { ticket: ListedTicket; isInbox?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormat();
  const icon = ticket.recipient === 'operator' ? 'lifebuoy' : 'account-group-outline';
  return (
    <ItemRow
      title={ticket.subject}
      subtitle={`${formatDay(ticket.updatedAt)} · ${getCounterpartName(t, ticket, isInbox)}`}
      leading={isInbox ? <Avatar name={ticket.requesterName} /> : <IconTile name={icon} />}
      status={getTicketPill(t, ticket, isInbox)}
      onPress={() => navigation.navigate(isInbox ? 'InboxTicket' : 'Ticket', { ticketId: ticket.id })}
    />
  );
}
