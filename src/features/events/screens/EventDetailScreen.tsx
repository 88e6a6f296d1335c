import { useNavigation } from '@react-navigation/native';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendee } from '../../../api';
import { toCalendarDate } from '../../../lib/dates';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  Button,
  Column,
  type EmptyStateProps,
  Header,
  IconButton,
  ItemRow,
  PagedList,
  QueryView,
  Row,
  Screen,
  useFormat,
} from '../../../ui';
import { MemberAvatar, useDirectory } from '../../organizations';
import { EventActions } from '../components/EventActions';
import { EventNotices } from '../components/EventNotices';
import { EventOverview } from '../components/EventOverview';
import { ReplyButton } from '../components/ReplyButton';
import { RequestDecision } from '../components/RequestDecision';
import { isApproved } from '../describeEvent';
import type { ListedEvent } from '../mergeWrites';
import { canEditEvent } from '../permissions';
import { useEvent } from '../useEvents';

const ATTENDEE_SECTIONS = ['present', 'absent', 'joined'] as const;

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useActiveMembership();
  const { timeZone, getToday } = useFormat();
  const directory = useDirectory();
  const { query, now, isLocalOnly } = useEvent(eventId);
  const event = query.data;

  function renderFooter(shownEvent: ListedEvent): ReactElement | false {
    if (isLocalOnly && shownEvent.outboxItem?.isFailed) {
      return (
        <Button label={t('events.form.editTitle')} onPress={() => navigation.navigate('EventForm', { eventId })} />
      );
    }
    if (shownEvent.status === 'requested') {
      return membership.isAdmin && <RequestDecision event={shownEvent} now={now} />;
    }
    const canReply = shownEvent.status === 'scheduled';
    if (membership.isAdmin && isApproved(shownEvent) && toCalendarDate(shownEvent.startsAt, timeZone) <= getToday()) {
      return (
        <Row $gap="md">
          {canReply && <ReplyButton variant="tonal" event={shownEvent} />}
          <Column $fill>
            <Button label={t('events.collect')} onPress={() => navigation.navigate('Collection', { eventId })} />
          </Column>
        </Row>
      );
    }
    return canReply && <ReplyButton variant={shownEvent.joined ? 'tonal' : 'primary'} event={shownEvent} />;
  }

  function getEmptyState({ attendees, status, goingCount, attendedCount }: ListedEvent): EmptyStateProps {
    const icon = 'account-group-outline';
    if (!attendees && goingCount + attendedCount > 0) {
      const title = attendedCount
        ? t('events.presentCount', { count: attendedCount })
        : t('events.goingCount', { count: goingCount });
      return { icon, title, message: t('events.attendees.notLoaded') };
    }
    return status === 'scheduled'
      ? { icon, title: t('events.nobodyGoing'), message: t('events.attendees.emptyScheduled') }
      : { icon, title: t('events.attendees.emptyCompletedTitle'), message: t('events.attendees.emptyCompleted') };
  }

  const editButton = event && canEditEvent(event, membership) && (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('EventForm', { eventId })}
    />
  );
  const summary = event && (
    <>
      <EventNotices event={event} />
      <EventOverview event={event} />
      <EventActions event={event} now={now} isLocalOnly={isLocalOnly} />
    </>
  );
  const sectionSizes = countBy(event?.attendees, getSection);
  return (
    <Screen
      header={<Header title={t('events.detailTitle')} trailing={editButton} />}
      footer={event && renderFooter(event)}
    >
      {event && isApproved(event) ? (
        <PagedList
          query={query}
          items={sortBy(event.attendees, attendee => ATTENDEE_SECTIONS.indexOf(getSection(attendee)))}
          getKey={attendee => attendee.userId}
          getSectionTitle={attendee =>
            t(`events.attendees.${getSection(attendee)}`, { count: sectionSizes[getSection(attendee)] })
          }
          renderItem={({ userId, name }) => (
            <ItemRow title={name} leading={<MemberAvatar name={name} photo={directory.get(userId)?.photo} />} />
          )}
          header={summary}
          empty={getEmptyState(event)}
        />
      ) : (
        <QueryView query={query}>{() => summary}</QueryView>
      )}
    </Screen>
  );
}

function getSection({ attended }: Attendee): (typeof ATTENDEE_SECTIONS)[number] {
  if (attended === null) {
    return 'joined';
  }
  return attended ? 'present' : 'absent';
}
