import type { TFunction } from 'i18next';
import type { MembershipStatus, OwnMembership } from '../../api';
import type { Tone } from '../../theme';
import type { PillProps } from '../../ui';

const STATUS_TONES: Record<MembershipStatus, Tone> = {
  active: 'success',
  pending: 'warning',
  rejected: 'danger',
  deactivated: 'neutral',
};

export function getMembershipPill(t: TFunction, status: MembershipStatus): PillProps {
  return { label: t(`organizations.status.${status}`), tone: STATUS_TONES[status] };
}

export function describeMembership(t: TFunction, { organization, role, status }: OwnMembership): string {
  return [organization.branch, status === 'active' && t(`common.role.${role}`)].filter(Boolean).join(' · ');
}
