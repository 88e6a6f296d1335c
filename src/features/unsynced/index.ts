import type { Feature } from '../../sync';
import { UnsyncedItemsScreen } from './screens/UnsyncedItemsScreen';

export { SyncBadge } from './components/SyncBadge';
export { getSyncPill } from './getSyncPill';

export const unsyncedFeature: Feature = { screens: { signedIn: { UnsyncedItems: UnsyncedItemsScreen } } };
