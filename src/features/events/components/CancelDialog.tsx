import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, TextField, useToast } from '../../../ui';
import { useCancelEvent } from '../api';
import type { ListedEvent } from '../mergeWrites';

const MAX_REASON_LENGTH = 500;

export function CancelDialog({ event, onClose }: { event: ListedEvent; onClose(): void }): ReactElement {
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
