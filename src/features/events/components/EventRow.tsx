import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemRow, type ItemRowProps, useFormat } from '../../../ui';
import { getEventPill, STATUS_TONES, summarizeEvent } from '../describeEvent';
import type { ListedEvent } from '../mergeWrites';
import { DateTile } from './DateTile';

interface EventRowProps extends Pick<ItemRowProps, 'subtitle' | 'status' | 'trailing'> {
  event: ListedEvent;
}

export function EventRow({ event, ...props }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <ItemRow
      title={event.title}
      subtitle={summarizeEvent(format, event)}
      leading={<DateTile date={event.startsAt} tone={STATUS_TONES[event.status]} />}
      status={getEventPill(t, event)}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      {...props}
    />
  );
}
