import { useMemo } from 'react';
import type { DirectoryEntry, DueSummary } from '../../api';
import { type CalendarDate, toCalendarDate } from '../../lib/dates';
import { useActiveMembership } from '../../session';
import { type OutboxItem, usePendingWrites } from '../../sync';
import { useFormat } from '../../ui';
import { useDirectory } from '../organizations';
import { createDueOperation, type DueFilter, type DuePayload } from './api';
import { getDueState, type ListedDue } from './describeDue';

/** Puts the single dues that are still on the phone and match `filter` before `dues`, newest first. */
export function useWithPendingDues(dues: DueSummary[], filter: DueFilter): ListedDue[] {
  const items = usePendingWrites(createDueOperation, useActiveMembership().orgId);
  const directory = useDirectory();
  const { timeZone, getToday } = useFormat();
  const unstoredDues = useMemo(() => {
    const storedIds = new Set(dues.map(due => due.id));
    return items.filter(item => !storedIds.has(item.recordId)).map(item => toListedDue(item, directory, timeZone));
  }, [dues, items, directory, timeZone]);
  return [...unstoredDues.filter(due => matchesFilter(due, filter, getToday())).reverse(), ...dues];
}

/** The server's `DueQuery`, for a due that it does not have yet. */
export function matchesFilter(due: DueSummary, filter: DueFilter, today: CalendarDate): boolean {
  const parties = [due.debtorUserId, due.creditorUserId ?? 'organization'];
  const stateMatches = {
    open: due.openPaise > 0,
    overdue: getDueState(due, today) === 'overdue',
    closed: !due.openPaise,
  };
  return (
    [filter.memberUserId, filter.counterparty].every(party => !party || parties.includes(party)) &&
    (['debtorUserId', 'creditorUserId', 'category'] as const).every(key => !filter[key] || filter[key] === due[key]) &&
    (!filter.state || stateMatches[filter.state])
  );
}

function toListedDue(
  item: OutboxItem<DuePayload>,
  directory: Map<string, DirectoryEntry>,
  timeZone: string,
): ListedDue {
  const { id, debtorUserId, amountPaise, ...body } = item.payload.body;
  const { creditorUserId = null, category = 'other', dueDate = null, note = null } = body;
  return {
    id,
    debtorUserId,
    creditorUserId,
    debtorDisplayName: directory.get(debtorUserId)?.name ?? null,
    creditorDisplayName: directory.get(creditorUserId ?? '')?.name ?? null,
    category,
    amountPaise,
    settledPaise: 0,
    waivedPaise: 0,
    settledAt: null,
    openPaise: amountPaise,
    note,
    dueDate,
    effectiveDate: dueDate ?? toCalendarDate(item.createdAt, timeZone),
    createdAt: item.createdAt,
    outboxItem: item,
  };
}
