import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type MenuAction, MenuSheet } from '../../../ui';
import { hasJoined, listTransitions, type Member } from '../memberRules';
import type { MemberAction } from './MemberDialog';

const ACTION_ICONS = {
  promote: 'shield-account-outline',
  demote: 'shield-off-outline',
  deactivate: 'account-off-outline',
  reactivate: 'account-check-outline',
  unlink: 'link-variant-off',
} as const;

interface MemberMenuProps {
  member: Member;
  onSelect(action: MemberAction): void;
  onClose(): void;
}

export function MemberMenu({ member, onSelect, onClose }: MemberMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editAction: MenuAction = {
    icon: 'pencil-outline',
    label: t('members.edit.action'),
    onPress: () => navigation.navigate('EditMember', { userId: member.userId }),
  };
  const balancesAction: MenuAction = {
    icon: 'wallet-outline',
    label: t('common.tabs.Balances'),
    onPress: () => navigation.navigate('MemberBalances', { userId: member.userId }),
  };
  const passbookAction: MenuAction = {
    icon: 'book-account-outline',
    label: t('passbook.title'),
    onPress: () => navigation.navigate('Passbook', { userId: member.userId }),
  };
  const dialogActions = [...(member.canUnlink ? (['unlink'] as const) : []), ...listTransitions(member)].map(
    action => ({
      icon: ACTION_ICONS[action],
      label: t(`members.${action}.action`),
      isDestructive: action === 'deactivate',
      onPress: () => onSelect(action),
    }),
  );
  const actions = [editAction, ...(hasJoined(member) ? [balancesAction, passbookAction] : []), ...dialogActions];
  return <MenuSheet title={member.name} actions={actions} onClose={onClose} />;
}
