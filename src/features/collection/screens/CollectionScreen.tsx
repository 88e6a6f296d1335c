import { useQuery } from '@tanstack/react-query';
import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { EmptyState, Header, Screen } from '../../../ui';
import { useEvent, useTodayEvents } from '../../events';
import { getDashboardQuery } from '../../home';
import { type CollectionStore, useCollectionStore } from '../collectionStore';
import { BatchSummary } from '../components/BatchSummary';
import { SheetForm } from '../components/SheetForm';
import type { Meeting } from '../sheet';

export function CollectionScreen({ route }: ScreenProps<'Collection'>): ReactElement {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const eventId = route.params?.eventId;
  if (!store || store instanceof Error) {
    return (
      <Screen header={<Header title={t('collection.title')} />}>
        {store && (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('common.loadFailed')}
            message={t('collection.unreadable')}
          />
        )}
      </Screen>
    );
  }
  return eventId ? <EventCollection store={store} eventId={eventId} /> : <TodayCollection store={store} />;
}

function EventCollection({ store, eventId }: { store: CollectionStore; eventId: string }): ReactElement {
  const event = useEvent(eventId).query.data;
  return <SheetOrSummary store={store} events={event ? [event] : []} />;
}

function TodayCollection({ store }: { store: CollectionStore }): ReactElement {
  const dashboard = useQuery(getDashboardQuery(useActiveMembership().orgId)).data;
  const events = useTodayEvents(dashboard?.todayEvents ?? []);
  return (
    <SheetOrSummary
      store={store}
      events={events.filter(({ status }) => status === 'scheduled' || status === 'completed')}
    />
  );
}

function SheetOrSummary({ store, events }: { store: CollectionStore; events: Meeting[] }): ReactElement {
  const savedCollection = useStore(store.state, collection => (collection.stage === 'filling' ? null : collection));
  return savedCollection ? (
    <BatchSummary store={store} collection={savedCollection} meetings={events} />
  ) : (
    <SheetForm store={store} meetings={events.map(event => pick(event, 'id', 'title', 'startsAt', 'endsAt'))} />
  );
}
