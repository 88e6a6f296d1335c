import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemRow, type ItemRowProps, useFormat } from '../../../ui';
import { formatStart, getEventPill, STATUS_TONES } from '../describeEvent';
import type { ListedEvent } from '../mergeWrites';
import { DateTile } from './DateTile';

interface EventRowProps extends Pick<ItemRowProps, 'status' | 'trailing'> {
  event: ListedEvent;
  /** Defaults to true only for a scheduled event. */
  isPlaceShown?: boolean;
}

export function EventRow({
  event,
  isPlaceShown = event.status === 'scheduled',
  ...props
}: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <ItemRow
      title={event.title}
      subtitle={[formatStart(format, event), isPlaceShown && event.place].filter(Boolean).join(' · ')}
      leading={<DateTile date={event.startsAt} tone={STATUS_TONES[event.status]} />}
      status={getEventPill(t, event)}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      {...props}
    />
  );
}
