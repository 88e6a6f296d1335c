import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TicketStatus } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Header, PagedList, Screen, SegmentedControl } from '../../../ui';
import { TicketRow } from '../components/TicketRow';
import { useTickets } from '../useTickets';

const STATUSES: TicketStatus[] = ['open', 'closed'];

export function SupportInboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TicketStatus>('open');
  const { query, tickets } = useTickets(useActiveMembership().orgId, status);
  return (
    <Screen header={<Header title={t('support.inbox.title')} />}>
      <PagedList
        query={query}
        items={tickets}
        getKey={ticket => ticket.id}
        renderItem={ticket => <TicketRow isInbox ticket={ticket} />}
        header={
          <SegmentedControl
            label={t('support.inbox.filter')}
            choices={STATUSES.map(value => ({ value, label: t(`support.status.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={{
          icon: 'inbox-outline',
          title: t(`support.inbox.emptyTitle.${status}`),
          message: t(`support.inbox.emptyMessage.${status}`),
        }}
      />
    </Screen>
  );
}
