import type { TFunction } from 'i18next';
import type { MemberSummary } from '../../api';
import { formatPhone } from '../../lib/phone';
import type { PillProps } from '../../ui';
import { getMembershipPill } from '../organizations';

export function describeMember(t: TFunction, { memberNumber, role, hasLogin, phone }: MemberSummary): string {
  const parts = [
    memberNumber === null ? phone && formatPhone(phone) : t('members.number', { number: memberNumber }),
    role === 'admin' && t('common.role.admin'),
    !hasLogin && t('members.noLogin'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function getMemberPill(t: TFunction, { status, owedPaise, overduePaise }: MemberSummary): PillProps | null {
  if (status !== 'active') {
    return getMembershipPill(t, status);
  }
  if (overduePaise > 0) {
    return { label: t(overduePaise < owedPaise ? 'members.partlyOverdue' : 'members.overdue'), tone: 'danger' };
  }
  return owedPaise > 0 ? { label: t('members.owes'), tone: 'warning' } : null;
}
