import { useMemo } from 'react';
import type { DirectoryEntry, DueSummary } from '../../api';
import { toCalendarDate } from '../../lib/dates';
import { useActiveMembership } from '../../session';
import { type OutboxItem, usePendingWrites } from '../../sync';
import { useFormat } from '../../ui';
import { useDirectory } from '../organizations';
import { createDueOperation, type DueFilter, type DuePayload } from './api';
import type { ListedDue } from './describeDue';
import { matchesFilter } from './matchesFilter';

/** Prepends to `dues` the single dues in the Outbox that match `filter`, newest first. */
export function useWithPendingDues(dues: DueSummary[], filter: DueFilter): ListedDue[] {
  const items = usePendingWrites(createDueOperation, useActiveMembership().orgId);
  const directory = useDirectory();
  const { timeZone, getToday } = useFormat();
  const pendingDues = useMemo(() => {
    const loadedIds = new Set(dues.map(due => due.id));
    return items.filter(item => !loadedIds.has(item.recordId)).map(item => toListedDue(item, directory, timeZone));
  }, [dues, items, directory, timeZone]);
  return [...pendingDues.filter(due => matchesFilter(due, filter, getToday())).reverse(), ...dues];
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
    isCancelled: false,
    contractId: null,
    contract: null,
    openPaise: amountPaise,
    note,
    dueDate,
    effectiveDate: dueDate ?? toCalendarDate(item.createdAt, timeZone),
    createdAt: item.createdAt,
    outboxItem: item,
  };
}
