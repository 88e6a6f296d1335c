import type { Feature } from '../../sync';
import { getDirectoryQuery, getOrganizationQuery } from './api';
import { GroupPickerScreen } from './screens/GroupPickerScreen';

export { getDirectoryQuery, getOrganizationQuery, membershipsQuery } from './api';
export { GroupSwitcher } from './components/GroupSwitcher';
export { MemberAvatar } from './components/MemberAvatar';
export { MemberField } from './components/MemberField';
export { getMembershipPill } from './components/MembershipRow';
export { useDirectory } from './useDirectory';

export const organizationsFeature: Feature = {
  screens: { signedIn: { GroupPicker: GroupPickerScreen } },
  prefetch: (queryClient, { orgId }) =>
    Promise.all([queryClient.query(getDirectoryQuery(orgId)), queryClient.query(getOrganizationQuery(orgId))]),
};
