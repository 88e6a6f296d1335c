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
  /** As typed. Null until the member's amount box is opened. */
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

/** Every write of a finished sheet, with its id. Queuing it again after an interruption creates nothing twice. */
export interface Batch {
  meeting: Meeting | null;
  collectedAt: string;
  savedAt: string;
  payments: { id: string; userId: string; name: string; amountPaise: number }[];
  /** Empty when no attendance was taken. */
  attendance: { userId: string; name: string; isPresent: boolean }[];
  fine: { id: string; amountPaise: number; note: string } | null;
}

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

/** An empty box and a zero both mean that nothing was paid. Null means that the text is not an amount. */
export function parseCash(cashText: string | null): number | null {
  const { paise, error } = parseAmount(cashText ?? '');
  return paise ?? (error === 'empty' || error === 'zero' ? 0 : null);
}

export function getTotals({ entries }: Pick<Sheet, 'entries'>): SheetTotals {
  const amounts = Object.values(entries).map(entry => parseCash(entry.cashText));
  return {
    cashPaise: sumBy(amounts, paise => paise ?? 0),
    paymentCount: amounts.filter(Boolean).length,
    presentCount: Object.values(entries).filter(entry => entry.isPresent).length,
    invalidCount: amounts.filter(paise => paise === null).length,
  };
}

/** What is left to collect once the payments that await verification are counted. */
export function getPayablePaise(member: CollectionSheetRow): number {
  return Math.max(0, member.openPaise - member.submittedPaise);
}

/** Whether the sheet is filled in on a later day than its meeting, which then dates the payments. */
export function isBackdated({ meeting, startedAt }: Omit<Sheet, 'entries'>, now: string, timeZone: string): boolean {
  return meeting !== null && toCalendarDate(meeting.endsAt, timeZone) < toCalendarDate(startedAt ?? now, timeZone);
}

interface BatchOptions {
  members: Pick<CollectionSheetRow, 'userId' | 'displayName'>[];
  /** Also names a member who was deactivated after their cash was entered. */
  getName(userId: string): string;
  hasAttendance: boolean;
  /** For each absent member. An amount of zero fines nobody. */
  fine: { amountPaise: number; note: string };
  now: string;
  timeZone: string;
  createId(): string;
}

export function buildBatch(
  sheet: Sheet,
  { members, getName, hasAttendance, fine, now, timeZone, createId }: BatchOptions,
): Batch {
  const payments = Object.entries(sheet.entries).flatMap(([userId, { cashText }]) => {
    const amountPaise = parseCash(cashText);
    return amountPaise ? [{ id: createId(), userId, name: getName(userId), amountPaise }] : [];
  });
  // With nobody marked, attendance was not taken; that does not make everyone absent.
  const attendance =
    hasAttendance && getTotals(sheet).presentCount > 0
      ? members.map(({ userId, displayName }) => ({
          userId,
          name: displayName,
          isPresent: sheet.entries[userId]?.isPresent ?? false,
        }))
      : [];
  return {
    meeting: sheet.meeting,
    collectedAt: sheet.meeting && isBackdated(sheet, now, timeZone) ? sheet.meeting.startsAt : (sheet.startedAt ?? now),
    savedAt: now,
    payments,
    attendance,
    fine: fine.amountPaise > 0 && attendance.some(mark => !mark.isPresent) ? { id: createId(), ...fine } : null,
  };
}
