import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectoryEntry } from '../../../api';
import { ReasonDialog, useToast } from '../../../ui';
import { useRejectMember } from '../api';

const REJECT_REASONS = ['unknown', 'full', 'duplicate'] as const;

export function RejectDialog({ member, onClose }: { member: DirectoryEntry; onClose(): void }): ReactElement {
  const { name, userId } = member;
  const { t } = useTranslation();
  const toast = useToast();
  const rejection = useRejectMember(userId);

  async function rejectApplicant(reason: string): Promise<void> {
    await rejection.mutateAsync(reason);
    toast.showSuccess(t('members.reject.done', { name }));
  }

  return (
    <ReasonDialog
      title={t('members.reject.title', { name })}
      message={t('members.reject.message')}
      confirmLabel={t('members.reject.action')}
      suggestions={REJECT_REASONS.map(key => t(`members.reject.reason.${key}`))}
      onConfirm={rejectApplicant}
      onClose={onClose}
    />
  );
}
