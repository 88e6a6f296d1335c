import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, type MenuAction, RowGroup } from '../../../ui';
import type { ListedEvent } from '../mergeWrites';
import { hasStarted, isApproved } from '../schedule';
import { useAddToCalendar } from '../useAddToCalendar';
import { CancelDialog } from './CancelDialog';

interface EventActionsProps {
  event: ListedEvent;
  now: Date;
  /** The server does not have the event yet. */
  isLocalOnly: boolean;
}

export function EventActions({ event, now, isLocalOnly }: EventActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useActiveMembership();
  const addToCalendar = useAddToCalendar(event);
  const [isCancelling, setIsCancelling] = useState(false);
  const { id: eventId, status } = event;

  const actions: MenuAction[] = [];
  if (isAdmin && isApproved(event) && hasStarted(event, now)) {
    const onPress = (): void => navigation.navigate('EventAttendance', { eventId });
    actions.push({ icon: 'account-check-outline', label: t('events.attendance.title'), onPress });
  }
  if (status === 'scheduled' && addToCalendar) {
    actions.push({ icon: 'calendar-import-outline', label: t('events.addToCalendar'), onPress: addToCalendar });
  }
  if (isAdmin && (isApproved(event) || status === 'cancelled')) {
    const onPress = (): void => navigation.navigate('EventForm', { eventId, isRepeat: true });
    actions.push({ icon: 'calendar-sync-outline', label: t('events.repeat'), onPress });
  }
  if (isAdmin && status === 'scheduled' && !isLocalOnly) {
    const onPress = (): void => setIsCancelling(true);
    actions.push({ icon: 'calendar-remove-outline', label: t('events.cancel.action'), isDestructive: true, onPress });
  }

  return (
    <>
      {actions.length > 0 && (
        <RowGroup>
          {actions.map(({ icon, label, isDestructive, onPress }) => (
            <ItemRow
              key={label}
              title={label}
              leading={<IconTile name={icon} tone={isDestructive ? 'danger' : 'primary'} size={36} />}
              onPress={onPress}
            />
          ))}
        </RowGroup>
      )}
      {isCancelling && <CancelDialog event={event} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
