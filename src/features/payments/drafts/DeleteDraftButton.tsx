import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, IconButton } from '../../../ui';
import { useDraftStore } from './usePaymentDrafts';

export function DeleteDraftButton({ draftId, onDeleted }: { draftId: string; onDeleted(): void }): ReactElement {
  const { t } = useTranslation();
  const draftStore = useDraftStore();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="trash-can-outline" label={t('payments.draft.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t('payments.draft.deleteTitle')}
          message={t('payments.draft.deleteMessage')}
          confirmLabel={t('payments.draft.delete')}
          onConfirm={() => draftStore.deleteDraft(draftId).then(onDeleted)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
