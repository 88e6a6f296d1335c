import type { Feature } from '../../sync';
import { createDueBatchOperation, createDueOperation, getAdvancesQuery, getContractsQuery, getDuesQuery } from './api';
import { DueDetailScreen } from './screens/DueDetailScreen';
import { DueFormScreen } from './screens/DueFormScreen';
import { DuesScreen } from './screens/DuesScreen';

export { type AllocationTarget, isCategory, matchesTargets } from './allocationTargets';
export {
  CONTRACT_RESOURCES,
  createDueBatchOperation,
  getAdvancesQuery,
  getContractsQuery,
  getDueQuery,
  getDuesQuery,
  LEDGER_RESOURCES,
  SAVINGS_RESOURCES,
} from './api';
export { ContractRow } from './components/ContractRow';
export { ContractsSection } from './components/ContractsSection';
export { DueRow } from './components/DueRow';
export { TargetChips } from './components/TargetChips';
export {
  CATEGORY_ICONS,
  getContractName,
  getDueDateText,
  getDueTitle,
  getShortDueTitle,
  MANUAL_CATEGORIES,
} from './describeDue';
export { describeTargets } from './describeTargets';
export { useContracts } from './useContracts';
export { useDues } from './useDues';
export { useReminder } from './useReminder';

export const duesFeature: Feature = {
  screens: { member: { Dues: DuesScreen, DueDetail: DueDetailScreen, DueForm: DueFormScreen } },
  operations: [createDueOperation, createDueBatchOperation],
  prefetch: (queryClient, { orgId }) =>
    Promise.all([
      queryClient.infiniteQuery(getDuesQuery(orgId, { state: 'open' })),
      queryClient.query(getAdvancesQuery(orgId)),
      queryClient.query(getContractsQuery(orgId)),
    ]),
};
