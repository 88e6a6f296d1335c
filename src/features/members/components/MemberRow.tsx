import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberSummary } from '../../../api';
import { formatPhone } from '../../../lib/phone';
import { ItemRow, type PillProps, useFormat } from '../../../ui';
import { getMembershipPill, MemberAvatar } from '../../organizations';

interface MemberRowProps {
  member: MemberSummary;
  /** Leaves its space to the name, in a list whose rows all have one status. */
  isPillHidden: boolean;
}

export const MemberRow = memo(function MemberRowContent({ member, isPillHidden }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  return (
    <ItemRow
      title={member.name}
      subtitle={describeMember(t, member)}
      leading={<MemberAvatar name={member.name} photo={member.photo} />}
      amount={member.owedPaise > 0 ? formatMoney(member.owedPaise) : undefined}
      status={isPillHidden ? null : getMemberPill(t, member)}
      onPress={() => navigation.navigate('MemberDetail', { userId: member.userId })}
    />
  );
});

export function describeMember(t: TFunction, { memberNumber, role, hasLogin, phone }: MemberSummary): string {
  const facts = [
    memberNumber === null ? phone && formatPhone(phone) : t('members.number', { number: memberNumber }),
    role === 'admin' && t('common.role.admin'),
    !hasLogin && t('members.noLogin'),
  ];
  return facts.filter(Boolean).join(' · ');
}

function getMemberPill(t: TFunction, { status, owedPaise, overduePaise }: MemberSummary): PillProps | null {
  if (status !== 'active') {
    return getMembershipPill(t, status);
  }
  if (overduePaise > 0) {
    return { label: t(overduePaise < owedPaise ? 'members.partlyOverdue' : 'members.overdue'), tone: 'danger' };
  }
  return owedPaise > 0 ? { label: t('members.owes'), tone: 'warning' } : null;
}
