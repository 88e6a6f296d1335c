import { accountFeature } from '../features/account';
import { authFeature } from '../features/auth';
import { balancesFeature } from '../features/balances';
import { bankMatchingFeature } from '../features/bankMatching';
import { cashbookFeature } from '../features/cashbook';
import { chitsFeature } from '../features/chits';
import { collectionFeature } from '../features/collection';
import { duesFeature } from '../features/dues';
import { eventsFeature } from '../features/events';
import { historyFeature } from '../features/history';
import { homeFeature } from '../features/home';
import { loansFeature } from '../features/loans';
import { memberImportFeature } from '../features/memberImport';
import { membersFeature } from '../features/members';
import { moreFeature } from '../features/more';
import { organizationsFeature } from '../features/organizations';
import { passbookFeature } from '../features/passbook';
import { paymentsFeature } from '../features/payments';
import { reportsFeature } from '../features/reports';
import { schedulesFeature } from '../features/schedules';
import { settingsFeature } from '../features/settings';
import { supportFeature } from '../features/support';
import { unsyncedFeature } from '../features/unsynced';
import { verificationFeature } from '../features/verification';
import type { Feature, Operation } from '../sync';

export const features: Feature[] = [
  accountFeature,
  authFeature,
  balancesFeature,
  bankMatchingFeature,
  cashbookFeature,
  chitsFeature,
  collectionFeature,
  duesFeature,
  eventsFeature,
  historyFeature,
  homeFeature,
  loansFeature,
  memberImportFeature,
  membersFeature,
  moreFeature,
  organizationsFeature,
  passbookFeature,
  paymentsFeature,
  reportsFeature,
  schedulesFeature,
  settingsFeature,
  supportFeature,
  unsyncedFeature,
  verificationFeature,
];

export const operations: Operation[] = features.flatMap(feature => feature.operations ?? []);
