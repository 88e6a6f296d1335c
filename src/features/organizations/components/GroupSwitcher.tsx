import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useActiveMembership } from '../../../session';
import { sizes, spacing } from '../../../theme';
import { Avatar, BottomSheet, Column, Icon, Row, Text, Touchable } from '../../../ui';
import { membershipsQuery } from '../api';
import { describeMembership, MembershipRow } from './MembershipRow';

/** Shows the active group, and opens the sheet that switches it. */
export function GroupSwitcher(): ReactElement {
  const { t } = useTranslation();
  const { organization, isAdmin } = useActiveMembership();
  const { data: memberships = [] } = useQuery(membershipsQuery);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Body aria-label={t('organizations.switchGroup', { name: organization.name })} onPress={() => setIsOpen(true)}>
        <Avatar isSolid name={organization.name} />
        <Column $fill>
          <Row $gap="xs">
            <Text variant="strong" numberOfLines={1}>
              {organization.name}
            </Text>
            <Icon name="chevron-down" size={18} />
          </Row>
          <Text variant="secondary" color="secondaryText" numberOfLines={1}>
            {describeMembership(t, organization.branch, isAdmin ? 'admin' : 'member')}
          </Text>
        </Column>
      </Body>
      {isOpen && (
        <BottomSheet isFlush title={t('organizations.yourGroups')} onClose={() => setIsOpen(false)}>
          {memberships.map(membership => (
            <MembershipRow key={membership.id} membership={membership} onSelected={() => setIsOpen(false)} />
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const Body = styled(Touchable)`
  flex: 1;
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
