import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MembershipStatus, OwnMembership, Role } from '../../../api';
import { useServices } from '../../../services';
import { selectOrganization, useSession } from '../../../session';
import type { Tone } from '../../../theme';
import { Avatar, Icon, ItemRow, type PillProps, Row } from '../../../ui';

const STATUS_TONES: Record<MembershipStatus, Tone> = {
  active: 'success',
  pending: 'warning',
  rejected: 'danger',
  deactivated: 'neutral',
};

export function getMembershipPill(t: TFunction, status: MembershipStatus): PillProps {
  return { label: t(`organizations.status.${status}`), tone: STATUS_TONES[status] };
}

export function describeMembership(t: TFunction, branch: string | null, role: Role): string {
  return [branch, t(`common.role.${role}`)].filter(Boolean).join(' · ');
}

interface MembershipRowProps {
  membership: OwnMembership;
  /** Indents the row under its parent group's. */
  isNested: boolean;
  onSelected(): void;
}

export function MembershipRow({ membership, isNested, onSelected }: MembershipRowProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { orgId, organization, role, status } = membership;
  const isActive = useSession(state => state.activeOrgId === orgId);
  return (
    <ItemRow
      title={organization.name}
      subtitle={describeMembership(t, organization.branch, role)}
      leading={
        <Row $gap="sm">
          {isNested && <Icon name="subdirectory-arrow-right" size={20} color="secondaryText" />}
          <Avatar name={organization.name} isSolid={isActive} />
        </Row>
      }
      status={isActive && status === 'active' ? null : getMembershipPill(t, status)}
      trailing={isActive && <Icon name="check-circle" color="primary" />}
      onPress={() => {
        onSelected();
        void selectOrganization(services, orgId);
      }}
    />
  );
}
