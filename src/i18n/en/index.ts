import account from './account.json';
import auth from './auth.json';
import balances from './balances.json';
import bankMatching from './bankMatching.json';
import cashbook from './cashbook.json';
import chits from './chits.json';
import collection from './collection.json';
import common from './common.json';
import dues from './dues.json';
import events from './events.json';
import files from './files.json';
import history from './history.json';
import home from './home.json';
import loans from './loans.json';
import memberImport from './memberImport.json';
import members from './members.json';
import more from './more.json';
import organizations from './organizations.json';
import passbook from './passbook.json';
import payments from './payments.json';
import reports from './reports.json';
import schedules from './schedules.json';
import settings from './settings.json';
import support from './support.json';
import unsynced from './unsynced.json';
import verification from './verification.json';

export const en = {
  account,
  auth,
  balances,
  bankMatching,
  cashbook,
  chits,
  collection,
  common,
  dues,
  events,
  files,
  history,
  home,
  loans,
  memberImport,
  members,
  more,
  organizations,
  passbook,
  payments,
  reports,
  schedules,
  settings,
  support,
  unsynced,
  verification,
};
