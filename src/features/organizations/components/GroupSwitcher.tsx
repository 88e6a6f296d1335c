import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useSession } from '../../../session';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../theme';
import { Avatar, BottomSheet, Column, Divider, Icon, Row, Text, Touchable } from '../../../ui';
import { membershipsQuery, useSelectedMembership } from '../api';
import { describeMembership } from '../describeMembership';
import { sortMemberships } from '../sortMemberships';
import { AddGroupButtons } from './AddGroupButtons';
import { MembershipRow } from './MembershipRow';

/** Shows the selected group, and opens the sheet that switches it. */
export function GroupSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const membership = useSelectedMembership();
  const [isOpen, setIsOpen] = useState(false);
  if (!membership) {
    return null;
  }
  const { organization } = membership;
  const caption = describeMembership(t, membership);
  return (
    <>
      <Body aria-label={t('organizations.switchGroup', { name: organization.name })} onPress={() => setIsOpen(true)}>
        <Avatar isSolid name={organization.name} />
        <Column $fill>
          <Row $gap="xs">
            <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {organization.name}
            </Text>
            <Icon name="chevron-down" size={18} />
          </Row>
          {caption ? (
            <Text
              variant="secondary"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {caption}
            </Text>
          ) : null}
        </Column>
      </Body>
      {isOpen && <GroupSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function GroupSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: memberships = [] } = useQuery(membershipsQuery);
  const isAdminLogin = useSession(state => state.isAdminLogin);
  return (
    <BottomSheet isFlush title={t('organizations.yourGroups')} onClose={onClose}>
      {sortMemberships(memberships, isAdminLogin).map((entry, index) => (
        <Column key={entry.membership.id}>
          {index > 0 && <Divider />}
          <MembershipRow {...entry} onSelected={onClose} />
        </Column>
      ))}
      <SheetFooter>
        <AddGroupButtons
          onOpen={route => {
            onClose();
            navigation.navigate(route);
          }}
        />
      </SheetFooter>
    </BottomSheet>
  );
}

const Body = styled(Touchable)`
  flex: 1;
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;

const SheetFooter = styled.View`
  padding: ${spacing.md}px ${spacing.lg}px 0px;
`;
