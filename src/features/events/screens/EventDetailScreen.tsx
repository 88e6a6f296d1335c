import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../lib/dates';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { Button, Column, Header, IconButton, QueryView, Row, Screen, useFormat } from '../../../ui';
import { AttendeeList } from '../components/AttendeeList';
import { EventActions } from '../components/EventActions';
import { EventMenu } from '../components/EventMenu';
import { EventNotices } from '../components/EventNotices';
import { EventOverview } from '../components/EventOverview';
import { ReplyButton } from '../components/ReplyButton';
import { RequestDecision } from '../components/RequestDecision';
import type { ListedEvent } from '../mergeWrites';
import { canEditEvent } from '../permissions';
import { isApproved, isRequest } from '../schedule';
import { useEvent } from '../useEvents';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useActiveMembership();
  const { timeZone, getToday } = useFormat();
  const { query, now, isLocalOnly } = useEvent(eventId);
  const event = query.data;

  const isCreateRefused = isLocalOnly && event?.outboxItem?.isFailed === true;
  const openEditForm = (): void => navigation.navigate('EventForm', { eventId });

  function renderFooter(shownEvent: ListedEvent): ReactElement | false {
    if (isCreateRefused) {
      return <Button label={t('events.form.editTitle')} onPress={openEditForm} />;
    }
    if (shownEvent.status === 'requested') {
      return membership.isAdmin && <RequestDecision event={shownEvent} now={now} />;
    }
    if (shownEvent.status === 'rejected' && !membership.isAdmin) {
      return (
        <Button variant="tonal" label={t('events.requestAnother')} onPress={() => navigation.navigate('EventForm')} />
      );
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

  const headerButtons = event && (
    <>
      {canEditEvent(event, membership) && (
        <IconButton icon="pencil-outline" label={t('common.edit')} onPress={openEditForm} />
      )}
      {membership.isAdmin && !isRequest(event) && !isCreateRefused && (
        <EventMenu event={event} isLocalOnly={isLocalOnly} />
      )}
    </>
  );
  const summary = event && (
    <>
      <EventNotices event={event} />
      <EventOverview event={event} isStatusHidden={isCreateRefused} />
      {!isCreateRefused && <EventActions event={event} now={now} />}
    </>
  );
  return (
    <Screen
      header={<Header title={t('events.detailTitle')} trailing={headerButtons} />}
      footer={event && renderFooter(event)}
    >
      {event && isApproved(event) && !isCreateRefused ? (
        <AttendeeList event={event} query={query} header={summary} />
      ) : (
        <QueryView query={query}>{() => summary}</QueryView>
      )}
    </Screen>
  );
}
