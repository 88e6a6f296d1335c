import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectoryEntry } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Dialog, ErrorNotice, Notice, RowGroup, useToast } from '../../../ui';
import { useUpgradeAction } from '../../settings';
import { getMemberQuery, useApproveMember } from '../api';
import { CheckRow } from './CheckRow';

interface ApproveDialogProps {
  member: DirectoryEntry;
  /** A member without a login whom the admin has already chosen. It replaces the server's suggestions. */
  linkTarget?: DirectoryEntry;
  onClose(): void;
}

export function ApproveDialog({ member, linkTarget, onClose }: ApproveDialogProps): ReactElement {
  const { name, userId } = member;
  const { t } = useTranslation();
  const toast = useToast();
  const detailQuery = useQuery(getMemberQuery(useActiveMembership().orgId, userId));
  const [link, setLink] = useState(linkTarget ?? null);
  const approval = useApproveMember(userId, link?.userId ?? null);
  const getErrorAction = useUpgradeAction(onClose);
  const suggestions = linkTarget ? [] : (detailQuery.data?.linkSuggestions ?? []);
  // An approved member cannot be linked later, so the admin must see current suggestions first.
  const isLoadingSuggestions = !linkTarget && detailQuery.isFetching && !detailQuery.isFetchedAfterMount;
  const suggestionError = linkTarget || detailQuery.data ? null : detailQuery.error;

  async function approveApplicant(): Promise<void> {
    await approval.mutateAsync();
    toast.showSuccess(t('members.approve.done', { name }));
  }

  const unlinkedLabel = t(suggestions.length > 0 ? 'members.link.approveAsNew' : 'members.approve.action');
  return (
    <Dialog
      title={t('members.approve.title', { name })}
      message={
        link
          ? t('members.link.message', { name, target: link.name, number: link.memberNumber })
          : t('members.approve.message')
      }
      confirmLabel={link ? t('members.link.confirm') : unlinkedLabel}
      isConfirmDisabled={isLoadingSuggestions || suggestionError !== null}
      getErrorAction={getErrorAction}
      onConfirm={approveApplicant}
      onClose={onClose}
    >
      <ErrorNotice error={suggestionError} action={{ label: t('common.retry'), onPress: detailQuery.refetch }} />
      {suggestions.length > 0 && (
        <>
          <Notice tone="info" icon="link-variant" message={t('members.link.suggestion')} />
          <RowGroup>
            {suggestions.map(suggestion => (
              <CheckRow
                key={suggestion.userId}
                member={suggestion}
                subtitle={t('members.number', { number: suggestion.memberNumber })}
                isChecked={suggestion.userId === link?.userId}
                onPress={() => setLink(suggestion.userId === link?.userId ? null : suggestion)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Dialog>
  );
}
