import type { Feature } from '../../sync';
import { getMembersQuery } from './api';
import { AddMemberScreen } from './screens/AddMemberScreen';
import { EditMemberScreen } from './screens/EditMemberScreen';
import { MemberDetailScreen } from './screens/MemberDetailScreen';
import { MembersScreen } from './screens/MembersScreen';

export const membersFeature: Feature = {
  screens: {
    tabs: { Members: MembersScreen },
    admin: { MemberDetail: MemberDetailScreen, AddMember: AddMemberScreen, EditMember: EditMemberScreen },
  },
  prefetch: async (queryClient, { orgId, isAdmin }) => isAdmin && queryClient.infiniteQuery(getMembersQuery(orgId)),
};
