import type { Balances, CounterpartyBalance } from '../../api';

export type NetDirection = 'payable' | 'receivable' | 'settled';

export function getNetDirection(netPaise: number): NetDirection {
  return netPaise === 0 ? 'settled' : netPaise < 0 ? 'payable' : 'receivable';
}

/** The server lists only counterparties with open dues, so any other has a zero balance. Null is the organization. */
export function getCounterpartyBalance(balances: Balances, userId: string | null): CounterpartyBalance {
  return (
    balances.counterparties.find(counterparty => counterparty.userId === userId) ?? {
      userId,
      displayName: null,
      owedByMePaise: 0,
      owedToMePaise: 0,
      netPaise: 0,
      overdueByMePaise: 0,
      overdueToMePaise: 0,
      openDueCount: 0,
    }
  );
}

/** The overdue amount in the direction of the net amount. */
export function getCounterpartyOverduePaise(balance: CounterpartyBalance): number {
  return balance.netPaise > 0 ? balance.overdueToMePaise : balance.overdueByMePaise;
}
