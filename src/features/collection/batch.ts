import sumBy from 'lodash/sumBy';
import type { CollectionSheetRow } from '../../api';
import { getTotals, isBackdated, type Meeting, parseCash, type Sheet } from './sheet';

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
    const amountPaise = parseCash(cashText).paise;
    return amountPaise ? [{ id: createId(), userId, name: getName(userId), amountPaise }] : [];
  });
  const attendance = hasAttendance ? listAttendance(sheet, members) : [];
  return {
    meeting: sheet.meeting,
    collectedAt: sheet.meeting && isBackdated(sheet, now, timeZone) ? sheet.meeting.startsAt : (sheet.startedAt ?? now),
    savedAt: now,
    payments,
    attendance,
    fine: fine.amountPaise > 0 && listAbsentees(attendance).length > 0 ? { id: createId(), ...fine } : null,
  };
}

/** Empty when nobody is marked present, which means that attendance was not taken, not that everyone is absent. */
export function listAttendance(sheet: Sheet, members: BatchOptions['members']): Batch['attendance'] {
  if (getTotals(sheet).presentCount === 0) {
    return [];
  }
  return members.map(({ userId, displayName }) => ({
    userId,
    name: displayName,
    isPresent: sheet.entries[userId]?.isPresent ?? false,
  }));
}

export function listAbsentees(attendance: Batch['attendance']): Batch['attendance'] {
  return attendance.filter(mark => !mark.isPresent);
}

export function getCollectedPaise(batch: Batch): number {
  return sumBy(batch.payments, payment => payment.amountPaise);
}
