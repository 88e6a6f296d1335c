import type { Feature } from '../../sync';
import { createDueBatchOperation, createDueOperation, getAdvancesQuery, getDuesQuery } from './api';
import { DueDetailScreen } from './screens/DueDetailScreen';
import { DueFormScreen } from './screens/DueFormScreen';
import { DuesScreen } from './screens/DuesScreen';

export {
  createDueBatchOperation,
  getAdvancesQuery,
  getDueQuery,
  getDuesQuery,
  LEDGER_RESOURCES,
  SAVINGS_RESOURCES,
} from './api';
export { DueRow } from './components/DueRow';
export { CATEGORY_ICONS, getDueDateText, getDueTitle, MANUAL_CATEGORIES } from './describeDue';
export { useDues } from './useDues';
export { useReminder } from './useReminder';

export const duesFeature: Feature = {
  screens: { member: { Dues: DuesScreen, DueDetail: DueDetailScreen, DueForm: DueFormScreen } },
  operations: [createDueOperation, createDueBatchOperation],
  prefetch: (queryClient, { orgId }) =>
    Promise.all([
      queryClient.infiniteQuery(getDuesQuery(orgId, { state: 'open' })),
      queryClient.query(getAdvancesQuery(orgId)),
    ]),
};
