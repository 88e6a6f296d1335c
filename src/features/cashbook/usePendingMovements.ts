import type { Movement } from '../../api';
import { useActiveMembership } from '../../session';
import { type OutboxItem, usePendingWrites } from '../../sync';
import { useDirectory } from '../organizations';
import { createEntryOperation, type EntryPayload } from './api';
import { getChangePaise } from './getChangePaise';

export interface ListedMovement extends Movement {
  outboxItem?: OutboxItem<EntryPayload>;
}

/** The entries in the Outbox whose ids are not in `loadedRows`, newest first. */
export function usePendingMovements(loadedRows: { id: string }[]): ListedMovement[] {
  const directory = useDirectory();
  return usePendingWrites(createEntryOperation, useActiveMembership().orgId)
    .filter(item => !loadedRows.some(row => row.id === item.recordId))
    .reverse()
    .map(outboxItem => {
      const { body } = outboxItem.payload;
      return {
        id: body.id,
        kind: body.kind,
        isReversal: false,
        occurredAt: body.date,
        reversedAt: null,
        memberName: directory.get(body.memberUserId ?? '')?.name ?? null,
        amountPaise: body.amountPaise,
        cashPaise: getChangePaise(body, 'cash'),
        bankPaise: getChangePaise(body, 'bank'),
        head: body.head ?? null,
        note: body.note ?? null,
        outboxItem,
      };
    });
}
