import type { Feature } from '../../sync';
import { getPassbookQuery } from './api';
import { PassbookScreen } from './screens/PassbookScreen';

export const passbookFeature: Feature = {
  screens: { member: { Passbook: PassbookScreen } },
  prefetch: (queryClient, { orgId, userId }) =>
    queryClient.infiniteQuery(getPassbookQuery(orgId, { memberUserId: userId })),
};
