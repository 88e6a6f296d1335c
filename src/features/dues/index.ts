import type { Feature } from '../../sync';
import { createDueBatchOperation, createDueOperation } from './api';

export {
  createDueBatchOperation,
  createDueOperation,
  type DueBatchPayload,
  type DueFilter,
  type DuePayload,
  getDueQuery,
  getDuesQuery,
} from './api';
export { DueRow } from './components/DueRow';
export { CATEGORY_ICONS, getDueDateText, getDueTitle, type ListedDue } from './describeDue';
export { type Reminder, useReminder } from './useReminder';

export const duesFeature: Feature = { screens: {}, operations: [createDueOperation, createDueBatchOperation] };
