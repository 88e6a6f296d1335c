import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type MenuAction, MenuSheet } from '../../../ui';
import type { ListedEvent } from '../mergeWrites';
import { CancelDialog } from './CancelDialog';

interface EventMenuProps {
  event: ListedEvent;
  /** The server does not have the event yet. */
  isLocalOnly: boolean;
}

/** The header button that opens an admin's rarer actions on an approved or cancelled event. */
export function EventMenu({ event, isLocalOnly }: EventMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const repeatAction: MenuAction = {
    icon: 'calendar-sync-outline',
    label: t('events.repeat'),
    onPress: () => navigation.navigate('EventForm', { eventId: event.id, isRepeat: true }),
  };
  const cancelAction: MenuAction = {
    icon: 'calendar-remove-outline',
    label: t('events.cancel.action'),
    isDestructive: true,
    onPress: () => setIsCancelling(true),
  };
  const actions = event.status === 'scheduled' && !isLocalOnly ? [repeatAction, cancelAction] : [repeatAction];
  return (
    <>
      <IconButton icon="dots-vertical" label={t('members.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={event.title} actions={actions} onClose={() => setIsOpen(false)} />}
      {isCancelling && <CancelDialog event={event} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
