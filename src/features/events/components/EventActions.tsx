import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Dialog, IconTile, ItemRow, type MenuAction, RowGroup, TextField, useToast } from '../../../ui';
import { useCancelEvent } from '../api';
import { isApproved } from '../describeEvent';
import type { ListedEvent } from '../mergeWrites';
import { hasStarted } from '../schedule';
import { useAddToCalendar } from '../useAddToCalendar';

const MAX_REASON_LENGTH = 500;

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

function CancelDialog({ event, onClose }: { event: ListedEvent; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: cancelEvent } = useCancelEvent(event.id);
  const [reason, setReason] = useState('');

  async function confirmCancellation(): Promise<void> {
    await cancelEvent(reason.trim() || null);
    toast.showSuccess(t('events.cancel.done'));
  }

  return (
    <Dialog
      isDestructive
      title={t('events.cancel.title', { title: event.title })}
      message={t('events.cancel.message')}
      confirmLabel={t('events.cancel.action')}
      cancelLabel={t('events.cancel.keep')}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      <TextField
        label={t('events.cancel.reason')}
        value={reason}
        maxLength={MAX_REASON_LENGTH}
        onChangeText={setReason}
      />
    </Dialog>
  );
}
