import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { spacing } from '../../../theme';
import { Column, Header, PagedList, Screen, Text } from '../../../ui';
import { EventRow } from '../components/EventRow';
import { RequestDecision } from '../components/RequestDecision';
import { useEventRequests } from '../useEvents';

export function EventRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, requests, now } = useEventRequests();
  return (
    <Screen header={<Header title={t('events.requests.title')} />}>
      <PagedList
        hasSeparateCards
        query={query}
        items={requests}
        getKey={event => event.id}
        renderItem={event => (
          <Column key={event.id}>
            <EventRow isPlaceShown event={event} {...(!event.outboxItem && { status: null })} />
            <Body $gap="md">
              <Column $gap="xs">
                {event.description ? <Text numberOfLines={3}>{event.description}</Text> : null}
                <Text variant="secondary" color="secondaryText">
                  {t('events.requestedBy', { name: event.createdByName })}
                </Text>
              </Column>
              <RequestDecision isCompact event={event} now={now} />
            </Body>
          </Column>
        )}
        empty={{
          icon: 'calendar-check-outline',
          tone: 'success',
          title: t('events.requests.emptyTitle'),
          message: t('events.requests.emptyMessage'),
        }}
      />
    </Screen>
  );
}

const Body = styled(Column)`
  padding: 0px ${spacing.lg}px ${spacing.lg}px;
`;
