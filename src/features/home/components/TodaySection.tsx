import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventSummary } from '../../../api';
import { IconTile, ItemRow, RowGroup, Section } from '../../../ui';
import { EventRow, useTodayEvents } from '../../events';

export function TodaySection({ serverEvents }: { serverEvents: EventSummary[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = useTodayEvents(serverEvents);
  const openEvents = (): void => navigation.navigate('Tabs', { screen: 'Events' });
  return (
    <Section title={t('common.today')} action={{ label: t('common.seeAll'), onPress: openEvents }}>
      <RowGroup>
        {events.map(event => (
          <EventRow key={event.id} event={event} />
        ))}
        {events.length === 0 && (
          <ItemRow
            title={t('home.noEventsToday')}
            subtitle={t('home.noEventsTodayHint')}
            leading={<IconTile name="calendar-blank-outline" tone="neutral" />}
            onPress={openEvents}
          />
        )}
      </RowGroup>
    </Section>
  );
}
