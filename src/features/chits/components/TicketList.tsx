import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitDetail } from '../../../api';
import { EmptyState, RowGroup } from '../../../ui';
import { TicketRow } from './TicketRow';

/** Lists the tickets with open installments first. */
export function TicketList({ chit }: { chit: ChitDetail }): ReactElement {
  const { t } = useTranslation();
  const tickets = partition(chit.tickets, ticket => ticket.openPaise > 0).flat();
  return tickets.length === 0 ? (
    <EmptyState icon="ticket-outline" title={t('chits.ticket.emptyTitle')} message={t('chits.ticket.emptyMessage')} />
  ) : (
    <RowGroup>
      {tickets.map(ticket => (
        <TicketRow key={ticket.id} ticket={ticket} isDraft={chit.status === 'draft'} />
      ))}
    </RowGroup>
  );
}
