import type { Feature } from '../../sync';
import { getPlanQuery, getSettingsQuery, redeemReceiptOperation } from './api';
import { GroupSettingsScreen } from './screens/GroupSettingsScreen';
import { InviteScreen } from './screens/InviteScreen';
import { PlansScreen } from './screens/PlansScreen';

export { useUpgradeAction } from './useUpgradeAction';

export const settingsFeature: Feature = {
  screens: { admin: { GroupSettings: GroupSettingsScreen, Invite: InviteScreen, Plans: PlansScreen } },
  operations: [redeemReceiptOperation],
  prefetch: async (queryClient, { orgId, isAdmin }) =>
    isAdmin && Promise.all([queryClient.query(getSettingsQuery(orgId)), queryClient.query(getPlanQuery(orgId))]),
};
