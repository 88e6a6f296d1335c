import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useActiveMembership } from '../../../session';
import { HeaderBar, QueryView, Screen } from '../../../ui';
import { GroupSwitcher } from '../../organizations';
import { SyncBadge } from '../../unsynced';
import { getDashboardQuery } from '../api';
import { AdminHome } from '../components/AdminHome';
import { MemberHome } from '../components/MemberHome';

export function HomeScreen(): ReactElement {
  const { orgId, isAdmin } = useActiveMembership();
  const query = useQuery(getDashboardQuery(orgId));
  const header = (
    <HeaderBar>
      <GroupSwitcher />
      <SyncBadge />
    </HeaderBar>
  );
  return (
    <Screen header={header}>
      <QueryView query={query}>
        {dashboard =>
          isAdmin && dashboard.admin ? (
            <AdminHome dashboard={dashboard} group={dashboard.admin} />
          ) : (
            <MemberHome dashboard={dashboard} />
          )
        }
      </QueryView>
    </Screen>
  );
}
