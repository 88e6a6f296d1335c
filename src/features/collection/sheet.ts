import sumBy from 'lodash/sumBy';
import type { CollectionSheetRow } from '../../api';
import { toCalendarDate } from '../../lib/dates';
import { parseAmount } from '../../lib/typedAmount';

export interface Meeting {
  id: string;
  title: string;
  startsAt: string;
  endsAt: string;
}

export interface Entry {
  isPresent: boolean;
  /** As typed. Null until the member's amount field is shown. */
  cashText: string | null;
}

/** What the treasurer has filled in so far. */
export interface Sheet {
  meeting: Meeting | null;
  /** The time of the first entry. Null while the sheet is untouched. */
  startedAt: string | null;
  entries: Record<string, Entry>;
}

export const EMPTY_ENTRY: Entry = { isPresent: false, cashText: null };
export const EMPTY_SHEET: Sheet = { meeting: null, startedAt: null, entries: {} };

export interface SheetTotals {
  cashPaise: number;
  paymentCount: number;
  presentCount: number;
  invalidCount: number;
}

/** A sheet that keeps `presentUserIds` present, so that a later collection at one meeting does not mark them absent. */
export function createSheet(meeting: Meeting | null, presentUserIds: string[]): Sheet {
  const entries = Object.fromEntries(presentUserIds.map(userId => [userId, { ...EMPTY_ENTRY, isPresent: true }]));
  return { ...EMPTY_SHEET, meeting, entries };
}

/** With the first member who is marked present, `recorderUserId` is too, unless that user already has an entry. */
export function updateEntries(
  entries: Sheet['entries'],
  userId: string,
  changes: Partial<Entry>,
  recorderUserId: string | null,
): Sheet['entries'] {
  const isFirstMark = changes.isPresent && getTotals({ entries }).presentCount === 0;
  return {
    ...(isFirstMark && recorderUserId ? { [recorderUserId]: { ...EMPTY_ENTRY, isPresent: true } } : {}),
    ...entries,
    [userId]: { ...EMPTY_ENTRY, ...entries[userId], ...changes },
  };
}

/** Like `parseAmount`, except that empty text and zero are valid: both mean that nothing was paid. */
export function parseCash(cashText: string | null): ReturnType<typeof parseAmount> {
  const result = parseAmount(cashText ?? '');
  return result.error === 'empty' || result.error === 'zero' ? { paise: 0 } : result;
}

export function getTotals({ entries }: Pick<Sheet, 'entries'>): SheetTotals {
  const amounts = Object.values(entries).map(entry => parseCash(entry.cashText));
  return {
    cashPaise: sumBy(amounts, ({ paise }) => paise ?? 0),
    paymentCount: amounts.filter(({ paise }) => paise).length,
    presentCount: Object.values(entries).filter(entry => entry.isPresent).length,
    invalidCount: amounts.filter(({ error }) => error).length,
  };
}

/** What is left to collect once the payments that await verification are counted. */
export function getPayablePaise(member: CollectionSheetRow): number {
  return Math.max(0, member.openPaise - member.coveredPaise);
}

interface DebtPart {
  kind: 'savings' | 'loan' | 'chit' | 'other';
  amountPaise: number;
}

/** What `openPaise` consists of. Empty if it is one ordinary kind of due, or nothing is left to collect. */
export function listDebtParts(member: CollectionSheetRow): DebtPart[] {
  // A sheet that an earlier version of the app cached has only `openPaise`.
  const { openPaise, savingsPaise = 0, loanPaise = 0, chitPaise = 0 } = member;
  const allParts: DebtPart[] = [
    { kind: 'savings', amountPaise: savingsPaise },
    { kind: 'loan', amountPaise: loanPaise },
    { kind: 'chit', amountPaise: chitPaise },
    { kind: 'other', amountPaise: openPaise - savingsPaise - loanPaise - chitPaise },
  ];
  const parts = allParts.filter(part => part.amountPaise > 0);
  return getPayablePaise(member) > 0 && (parts.length > 1 || loanPaise + chitPaise > 0) ? parts : [];
}

/** Whether the sheet is filled in on a later day than its meeting, which then dates the payments. */
export function isBackdated({ meeting, startedAt }: Omit<Sheet, 'entries'>, now: string, timeZone: string): boolean {
  return meeting !== null && toCalendarDate(meeting.endsAt, timeZone) < toCalendarDate(startedAt ?? now, timeZone);
}
