import { useNavigation } from '@react-navigation/native';
import { isSameWeek } from 'date-fns/isSameWeek';
import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toWallTime } from '../../../lib/dates';
import { useActiveMembership } from '../../../session';
import {
  FloatingButton,
  IconTile,
  ItemRow,
  PagedList,
  RowGroup,
  Screen,
  SegmentedControl,
  TabHeader,
  useFormat,
} from '../../../ui';
import { SyncBadge } from '../../unsynced';
import { EventCard } from '../components/EventCard';
import { EventRow } from '../components/EventRow';
import { ParticipationSummary } from '../components/ParticipationSummary';
import type { ListedEvent } from '../mergeWrites';
import { isOpenRequest } from '../schedule';
import { useEventViews } from '../useEvents';

const TAB_VIEWS = ['today', 'upcoming', 'history'] as const;

type TabView = (typeof TAB_VIEWS)[number];

interface Entry {
  sectionTitle: string;
  event: ListedEvent;
}

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, isAdmin } = useActiveMembership();
  const { formatMonth, formatPattern, timeZone } = useFormat();
  const [selectedView, setSelectedView] = useState<TabView | null>(null);
  const { now, getQuery, selectEvents, refetchViews } = useEventViews(selectedView === 'history');
  const view = selectedView ?? (selectEvents('today').length > 0 ? 'today' : 'upcoming');
  const requests = selectEvents('requests');
  const openRequestCount = requests.filter(isOpenRequest).length;

  function getMonthTitle({ startsAt }: ListedEvent): string {
    return formatMonth(startsAt) === formatMonth(now) ? t('events.laterThisMonth') : formatMonth(startsAt);
  }

  function listEntries(): Entry[] {
    const events = selectEvents(view);
    if (view !== 'upcoming') {
      return events.map(event => ({
        event,
        sectionTitle: view === 'history' ? formatPattern(event.startsAt, 'yyyy') : '',
      }));
    }
    const [eventsThisWeek, laterEvents] = partition(events, event =>
      isSameWeek(toWallTime(event.startsAt, timeZone), toWallTime(now, timeZone)),
    );
    const ownRequests = requests.filter(event => event.createdBy === userId);
    return [
      ...eventsThisWeek.map(event => ({ event, sectionTitle: t('events.thisWeek') })),
      ...ownRequests.map(event => ({ event, sectionTitle: t('events.yourRequests') })),
      ...laterEvents.map(event => ({ event, sectionTitle: getMonthTitle(event) })),
    ];
  }

  const header = (
    <>
      <SegmentedControl
        label={t('events.viewLabel')}
        choices={TAB_VIEWS.map(value => ({ value, label: t(`events.view.${value}`) }))}
        value={view}
        onChange={setSelectedView}
      />
      {view === 'history' && <ParticipationSummary />}
      {view !== 'history' && isAdmin && openRequestCount > 0 && (
        <RowGroup>
          <ItemRow
            title={t('events.requests.title')}
            subtitle={t('events.requests.waiting', { count: openRequestCount })}
            leading={<IconTile name="calendar-question-outline" tone="warning" />}
            onPress={() => navigation.navigate('EventRequests')}
          />
        </RowGroup>
      )}
    </>
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.Events')} trailing={<SyncBadge />} />}>
      <PagedList
        hasFloatingButton
        hasSeparateCards={view !== 'history'}
        query={{ ...getQuery(view), refetch: refetchViews }}
        items={listEntries()}
        getKey={({ event }) => event.id}
        getSectionTitle={entry => entry.sectionTitle}
        renderItem={({ event }) =>
          event.status === 'scheduled' ? <EventCard event={event} /> : <EventRow event={event} />
        }
        header={header}
        empty={{
          icon: view === 'history' ? 'history' : 'calendar-blank-outline',
          title: t(`events.empty.${view}.title`),
          message: t(`events.empty.${view}.${isAdmin ? 'adminMessage' : 'message'}`),
          action:
            view === 'today'
              ? { label: t('events.seeUpcoming'), onPress: () => setSelectedView('upcoming') }
              : undefined,
        }}
      />
      <FloatingButton
        label={t(isAdmin ? 'events.newEvent' : 'events.requestEvent')}
        onPress={() => navigation.navigate('EventForm')}
      />
    </Screen>
  );
}
