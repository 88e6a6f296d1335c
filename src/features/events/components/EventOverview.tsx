import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Icon, type IconName, Pill, Row, Text, useFormat } from '../../../ui';
import { getSyncPill } from '../../unsynced';
import { formatTimeRange, getStatusPill, STATUS_TONES } from '../describeEvent';
import type { ListedEvent } from '../mergeWrites';
import { isRequest } from '../schedule';
import { DateTile } from './DateTile';

interface EventOverviewProps {
  event: ListedEvent;
  /** For an event that the server refused to create. */
  isStatusHidden: boolean;
}

export function EventOverview({ event, isStatusHidden }: EventOverviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card $gap="md">
      <Row $gap="md" $align="flex-start">
        <DateTile date={event.startsAt} tone={STATUS_TONES[event.status]} />
        <Column $fill $gap="xs">
          <Text variant="heading" role="heading">
            {event.title}
          </Text>
          <Row $wrap $gap="xs">
            {!isStatusHidden && <Pill {...getStatusPill(t, event.status)} />}
            {event.status === 'scheduled' && event.joined && <Pill label={t('events.going')} tone="success" />}
            {event.outboxItem && <Pill {...getSyncPill(t, event.outboxItem)} />}
          </Row>
        </Column>
      </Row>
      <Divider />
      <IconLine icon="calendar-blank-outline" text={format.formatPattern(event.startsAt, 'EEEE, d MMMM yyyy')} />
      <IconLine icon="clock-outline" text={formatTimeRange(format, event)} />
      {event.place ? <IconLine icon="map-marker-outline" text={event.place} /> : null}
      <IconLine
        icon="account-outline"
        text={t(isRequest(event) ? 'events.requestedBy' : 'events.plannedBy', { name: event.createdByName })}
      />
      {event.description ? (
        <>
          <Divider />
          <Text selectable>{event.description}</Text>
        </>
      ) : null}
    </Card>
  );
}

function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row $gap="md">
      <Icon name={icon} size={20} color="primary" />
      <Text>{text}</Text>
    </Row>
  );
}
