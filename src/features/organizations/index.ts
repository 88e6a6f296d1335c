import type { Feature } from '../../sync';
import { getDirectoryQuery, getOrganizationQuery } from './api';
import { JoinLinkListener } from './components/JoinLinkListener';
import { CreateGroupScreen } from './screens/CreateGroupScreen';
import { GroupPickerScreen } from './screens/GroupPickerScreen';
import { JoinGroupScreen } from './screens/JoinGroupScreen';
import { MembershipStatusScreen } from './screens/MembershipStatusScreen';

export { getDirectoryQuery, getOrganizationQuery, membershipsQuery } from './api';
export { GroupSwitcher } from './components/GroupSwitcher';
export { MemberAvatar } from './components/MemberAvatar';
export { MemberField } from './components/MemberField';
export { MemberSearchList } from './components/MemberSearchList';
export { getMembershipPill } from './describeMembership';
export { MultiMemberField } from './components/MultiMemberField';
export { useDirectory } from './useDirectory';

export const organizationsFeature: Feature = {
  screens: {
    signedIn: {
      GroupPicker: GroupPickerScreen,
      MembershipStatus: MembershipStatusScreen,
      JoinGroup: JoinGroupScreen,
      CreateGroup: CreateGroupScreen,
    },
  },
  prefetch: (queryClient, { orgId }) =>
    Promise.all([queryClient.query(getDirectoryQuery(orgId)), queryClient.query(getOrganizationQuery(orgId))]),
  Listener: JoinLinkListener,
};
