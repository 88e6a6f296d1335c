import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Dialog, Notice, useToast } from '../../../ui';
import { useUnlinkMember } from '../api';
import type { Member } from '../memberRules';

export function UnlinkDialog({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
  const { name, accountName } = member;
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const isSelf = useActiveMembership().userId === member.userId;
  const unlinking = useUnlinkMember(member.userId);

  async function undoLink(): Promise<void> {
    const { userId } = await unlinking.mutateAsync();
    toast.showSuccess(t('members.unlink.done'));
    // The member now has another `userId`. An admin who unlinked their own login has lost this screen.
    if (!isSelf) {
      navigation.navigate('MemberDetail', { userId });
    }
  }

  return (
    <Dialog
      isDestructive
      title={t('members.unlink.title', { name })}
      message={t('members.unlink.message', { name, accountName })}
      confirmLabel={t('members.unlink.action')}
      onConfirm={undoLink}
      onClose={onClose}
    >
      {isSelf && <Notice tone="warning" message={t('members.selfWarning')} />}
    </Dialog>
  );
}
