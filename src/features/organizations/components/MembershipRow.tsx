import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnMembership } from '../../../api';
import { useServices } from '../../../services';
import { selectOrganization, useSession } from '../../../session';
import { Avatar, Icon, ItemRow, Row } from '../../../ui';
import { describeMembership, getMembershipPill } from '../describeMembership';

interface MembershipRowProps {
  membership: OwnMembership;
  /** Indents the row under its parent group's. */
  isNested: boolean;
  onSelected(): void;
}

export function MembershipRow({ membership, isNested, onSelected }: MembershipRowProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { orgId, organization, status } = membership;
  const isSelected = useSession(state => state.activeOrgId === orgId);
  return (
    <ItemRow
      title={organization.name}
      subtitle={describeMembership(t, membership)}
      leading={
        <Row $gap="sm">
          {isNested && <Icon name="subdirectory-arrow-right" size={20} color="secondaryText" />}
          <Avatar name={organization.name} isSolid={isSelected} />
        </Row>
      }
      status={isSelected && status === 'active' ? null : getMembershipPill(t, status)}
      trailing={
        isSelected ? <Icon name="check-circle" color="primary" /> : <Icon name="chevron-right" color="secondaryText" />
      }
      onPress={() => {
        onSelected();
        void selectOrganization(services, orgId);
      }}
    />
  );
}
