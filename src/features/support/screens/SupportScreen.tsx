import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton, Header, PagedList, Screen } from '../../../ui';
import { TicketRow } from '../components/TicketRow';
import { useTickets } from '../useTickets';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, tickets } = useTickets(null);
  return (
    <Screen header={<Header title={t('support.title')} />}>
      <PagedList
        hasFloatingButton
        query={query}
        items={tickets}
        getKey={ticket => ticket.id}
        getSectionTitle={() => t('support.yourTickets')}
        renderItem={ticket => <TicketRow ticket={ticket} />}
        empty={{ icon: 'lifebuoy', title: t('support.emptyTitle'), message: t('support.emptyMessage') }}
      />
      <FloatingButton label={t('support.newTicket')} onPress={() => navigation.navigate('NewTicket')} />
    </Screen>
  );
}
