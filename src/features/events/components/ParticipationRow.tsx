import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ParticipationEntry } from '../../../api';
import { ItemRow, useFormat } from '../../../ui';
import { getAttendancePill } from '../describeEvent';
import { DateTile } from './DateTile';

export function ParticipationRow({ entry }: { entry: ParticipationEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  return (
    <ItemRow
      title={entry.title}
      subtitle={formatDate(entry.startsAt)}
      leading={<DateTile date={entry.startsAt} tone="neutral" />}
      status={getAttendancePill(t, entry.attended)}
      onPress={() => navigation.navigate('EventDetail', { eventId: entry.eventId })}
    />
  );
}
