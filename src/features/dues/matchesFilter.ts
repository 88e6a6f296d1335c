import type { DueSummary } from '../../api';
import type { CalendarDate } from '../../lib/dates';
import type { DueFilter } from './api';
import { getDueState } from './describeDue';

/** Evaluates the server's `DueQuery` locally, for cached dues and those in the Outbox. None has a known batch. */
export function matchesFilter(due: DueSummary, filter: DueFilter, today: CalendarDate): boolean {
  const parties = [due.debtorUserId, due.creditorUserId ?? 'organization'];
  const stateMatches = {
    open: due.openPaise > 0,
    overdue: getDueState(due, today) === 'overdue',
    closed: !due.openPaise,
  };
  return (
    !filter.batchId &&
    [filter.memberUserId, filter.counterparty].every(party => !party || parties.includes(party)) &&
    (['debtorUserId', 'creditorUserId', 'category'] as const).every(key => !filter[key] || filter[key] === due[key]) &&
    (!filter.state || stateMatches[filter.state])
  );
}
