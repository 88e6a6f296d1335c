import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberSummary } from '../../../api';
import { Dialog, Notice, useToast } from '../../../ui';
import { useUpgradeAction } from '../../settings';
import { useApproveMembers } from '../api';
import { findLinkableApplicants } from '../memberRules';
import { useMembers } from '../useMembers';

interface BulkApproveDialogProps {
  applicants: MemberSummary[];
  onApproved(): void;
  onClose(): void;
}

export function BulkApproveDialog({ applicants, onApproved, onClose }: BulkApproveDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const approval = useApproveMembers();
  const getErrorAction = useUpgradeAction(onClose);
  const linkableApplicants = findLinkableApplicants(applicants, useMembers().members);
  const count = applicants.length;

  async function approveApplicants(): Promise<void> {
    await approval.mutateAsync(applicants.map(applicant => applicant.userId));
    toast.showSuccess(t('members.bulk.done', { count }));
    onApproved();
  }

  return (
    <Dialog
      title={t('members.bulk.title', { count })}
      message={joinNames(applicants)}
      confirmLabel={t('members.bulk.action', { count })}
      getErrorAction={getErrorAction}
      onConfirm={approveApplicants}
      onClose={onClose}
    >
      {linkableApplicants.length > 0 && (
        <Notice tone="warning" message={t('members.bulk.linkWarning', { names: joinNames(linkableApplicants) })} />
      )}
    </Dialog>
  );
}

function joinNames(members: MemberSummary[]): string {
  return members.map(member => member.name).join(', ');
}
