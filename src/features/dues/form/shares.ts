import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { Advance, DueCategory } from '../../../api';

export interface Share {
  userId: string;
  amountPaise: number;
}

/** The dues that the server will create. The shares of a `total` differ by one paisa at most, the larger ones first. */
export function computeShares(debtorUserIds: string[], amountPaise: number, split: 'each' | 'total'): Share[] {
  const divisor = split === 'total' ? debtorUserIds.length : 1;
  return debtorUserIds.map((userId, index) => ({
    userId,
    amountPaise: Math.floor(amountPaise / divisor) + (index < amountPaise % divisor ? 1 : 0),
  }));
}

/** The part of each share that its debtor's advances will settle at once. Omits the shares that none settles. */
export function computeAdvanceSettlements(shares: Share[], category: DueCategory, advances: Advance[]): Share[] {
  const advancesByUserId = groupBy(
    advances.filter(({ allocationTargets: targets }) => targets.length === 0 || targets.includes(category)),
    advance => advance.memberUserId,
  );
  return shares
    .map(({ userId, amountPaise }) => ({
      userId,
      amountPaise: Math.min(
        amountPaise,
        sumBy(advancesByUserId[userId], advance => advance.advancePaise),
      ),
    }))
    .filter(settlement => settlement.amountPaise > 0);
}

export function sumShares(shares: Share[]): number {
  return sumBy(shares, share => share.amountPaise);
}
