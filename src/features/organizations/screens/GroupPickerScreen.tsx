import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnMembership } from '../../../api';
import { useSession } from '../../../session';
import {
  EmptyState,
  Header,
  MissingData,
  Notice,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  StaleDataNotice,
  TabHeader,
} from '../../../ui';
import { membershipsQuery } from '../api';
import { AccountMenu } from '../components/AccountMenu';
import { AddGroupButtons } from '../components/AddGroupButtons';
import { MembershipRow } from '../components/MembershipRow';
import { isActiveAdmin, sortMemberships } from '../sortMemberships';

export function GroupPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(membershipsQuery);
  const title = t('organizations.yourGroups');
  // Account deletion opens this screen above another. Otherwise it is the root of its stack.
  const isRoot = useNavigationState(state => state.routes[0]?.name === 'GroupPicker');
  // Not a QueryView, because the account menu must stay reachable when the list cannot load.
  return (
    <Screen header={isRoot ? <TabHeader title={title} /> : <Header title={title} />}>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        {query.data ? (
          <MembershipList
            memberships={query.data}
            onSelected={() => navigation.canGoBack() && navigation.dispatch(StackActions.popToTop())}
          />
        ) : (
          <MissingData query={query} />
        )}
        <AddGroupButtons onOpen={route => navigation.navigate(route)} />
        <Section title={t('organizations.yourAccount')}>
          <AccountMenu />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

interface MembershipListProps {
  memberships: OwnMembership[];
  onSelected(): void;
}

function MembershipList({ memberships, onSelected }: MembershipListProps): ReactElement {
  const { t } = useTranslation();
  const isAdminLogin = useSession(state => state.isAdminLogin);
  return (
    <>
      {isAdminLogin && !memberships.some(isActiveAdmin) && (
        <Notice tone="info" message={t('organizations.noAdminMembership')} />
      )}
      {memberships.length > 0 ? (
        <RowGroup>
          {sortMemberships(memberships, isAdminLogin).map(entry => (
            <MembershipRow key={entry.membership.id} {...entry} onSelected={onSelected} />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon="account-group-outline"
          title={t('organizations.noGroupsTitle')}
          message={t('organizations.noGroupsMessage')}
        />
      )}
    </>
  );
}
