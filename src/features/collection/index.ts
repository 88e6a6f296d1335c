import type { Feature } from '../../sync';
import { getCollectionSheetQuery } from './api';
import { CollectionScreen } from './screens/CollectionScreen';

export const collectionFeature: Feature = {
  screens: { admin: { Collection: CollectionScreen } },
  prefetch: async (queryClient, { orgId, isAdmin }) => isAdmin && queryClient.query(getCollectionSheetQuery(orgId)),
};
