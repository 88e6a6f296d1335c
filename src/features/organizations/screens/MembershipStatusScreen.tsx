import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { OwnMembership } from '../../../api';
import { spacing } from '../../../theme';
import {
  Button,
  Card,
  Column,
  HeaderBar,
  IconTile,
  Notice,
  Pill,
  QueryView,
  Screen,
  Section,
  Text,
  useFormat,
} from '../../../ui';
import { membershipsQuery, useSelectedMembership } from '../api';
import { AccountMenu } from '../components/AccountMenu';
import { GroupSwitcher } from '../components/GroupSwitcher';
import { getMembershipPill } from '../describeMembership';

const STATUS_ICONS = {
  pending: 'account-clock-outline',
  rejected: 'account-cancel-outline',
  deactivated: 'account-lock-outline',
} as const;

/** All that a pending, rejected or deactivated member sees of a group. The navigator replaces it on activation. */
export function MembershipStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(membershipsQuery);
  const membership = useSelectedMembership();
  const header = (
    <HeaderBar>
      <GroupSwitcher />
    </HeaderBar>
  );
  return (
    <Screen header={header}>
      <QueryView query={query}>
        {() => (
          <>
            {membership && <StatusCard membership={membership} />}
            <Section title={t('organizations.yourAccount')}>
              <AccountMenu />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function StatusCard({ membership }: { membership: OwnMembership }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { status, rejectReason, organization, joinedAt } = membership;
  if (status === 'active') {
    return null;
  }
  const pill = getMembershipPill(t, status);
  return (
    <Card $gap="md">
      <Summary $align="center" $gap="md" aria-live="polite">
        <IconTile isRound name={STATUS_ICONS[status]} tone={pill.tone} size={80} />
        <Pill {...pill} />
        <Column $gap="xs">
          <Text variant="heading" align="center" role="heading">
            {t(`organizations.statusScreen.${status}.title`)}
          </Text>
          <Text color="secondaryText" align="center">
            {t(`organizations.statusScreen.${status}.message`, { name: organization.name })}
          </Text>
        </Column>
        {status === 'pending' && (
          <Text variant="secondary" color="secondaryText" align="center">
            {t('organizations.statusScreen.requestedAt', { time: formatDateTime(joinedAt) })}
          </Text>
        )}
      </Summary>
      {status === 'rejected' && (
        <>
          {rejectReason ? <Notice tone="danger" title={t('common.reason')} message={rejectReason} /> : null}
          <Button label={t('organizations.statusScreen.applyAgain')} onPress={() => navigation.navigate('JoinGroup')} />
        </>
      )}
    </Card>
  );
}

const Summary = styled(Column)`
  padding: ${spacing.md}px ${spacing.sm}px;
`;
