import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, RowGroup } from '../../../ui';
import type { ListedEvent } from '../mergeWrites';
import { hasStarted, isApproved } from '../schedule';
import { useAddToCalendar } from '../useAddToCalendar';

export function EventActions({ event, now }: { event: ListedEvent; now: Date }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useActiveMembership();
  const addToCalendar = useAddToCalendar(event);
  const canMarkAttendance = isAdmin && isApproved(event) && hasStarted(event, now);
  const canAddToCalendar = event.status === 'scheduled' && addToCalendar !== null;
  const hasMarks = event.attendedCount > 0 || event.attendees?.some(({ attended }) => attended !== null);
  if (!canMarkAttendance && !canAddToCalendar) {
    return null;
  }
  return (
    <RowGroup>
      {canMarkAttendance && (
        <ItemRow
          title={t(hasMarks ? 'events.attendance.edit' : 'events.attendance.title')}
          leading={<IconTile name="account-check-outline" />}
          onPress={() => navigation.navigate('EventAttendance', { eventId: event.id })}
        />
      )}
      {canAddToCalendar && (
        <ItemRow
          title={t('events.addToCalendar')}
          leading={<IconTile name="calendar-import-outline" />}
          onPress={addToCalendar}
        />
      )}
    </RowGroup>
  );
}
