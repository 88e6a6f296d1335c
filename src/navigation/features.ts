import { accountFeature } from '../features/account';
import { authFeature } from '../features/auth';
import { balancesFeature } from '../features/balances';
import { collectionFeature } from '../features/collection';
import { duesFeature } from '../features/dues';
import { eventsFeature } from '../features/events';
import { historyFeature } from '../features/history';
import { homeFeature } from '../features/home';
import { membersFeature } from '../features/members';
import { moreFeature } from '../features/more';
import { organizationsFeature } from '../features/organizations';
import { paymentsFeature } from '../features/payments';
import { settingsFeature } from '../features/settings';
import { supportFeature } from '../features/support';
import { unsyncedFeature } from '../features/unsynced';
import { verificationFeature } from '../features/verification';
import type { Feature, Operation } from '../sync';

export const features: Feature[] = [
  accountFeature,
  authFeature,
  balancesFeature,
  collectionFeature,
  duesFeature,
  eventsFeature,
  historyFeature,
  homeFeature,
  membersFeature,
  moreFeature,
  organizationsFeature,
  paymentsFeature,
  settingsFeature,
  supportFeature,
  unsyncedFeature,
  verificationFeature,
];

export const operations: Operation[] = features.flatMap(feature => feature.operations ?? []);
