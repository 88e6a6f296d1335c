import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, QueryView, RowGroup, Screen, TabHeader } from '../../../ui';
import { LogOutDialog } from '../../auth';
import { membershipsQuery } from '../api';
import { MembershipRow } from '../components/MembershipRow';

export function GroupPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(membershipsQuery);
  const [isLoggingOut, setIsLoggingOut] = useState(false);
  const logOutButton = <IconButton icon="logout" label={t('auth.logOut')} onPress={() => setIsLoggingOut(true)} />;
  return (
    <Screen header={<TabHeader title={t('organizations.yourGroups')} trailing={logOutButton} />}>
      <QueryView query={query}>
        {memberships =>
          memberships.length > 0 ? (
            <RowGroup>
              {memberships.map(membership => (
                <MembershipRow key={membership.id} membership={membership} />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('organizations.noGroupsTitle')}
              message={t('organizations.noGroupsMessage')}
            />
          )
        }
      </QueryView>
      {isLoggingOut && <LogOutDialog onClose={() => setIsLoggingOut(false)} />}
    </Screen>
  );
}
