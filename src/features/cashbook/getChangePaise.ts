import type { CashAccount, CashEntryCreate } from '../../api';

type Entry = Pick<CashEntryCreate, 'kind' | 'account' | 'amountPaise'>;

/** The signed change that an entry will make to `account` once the server has it. */
export function getChangePaise(entry: Entry, account: CashAccount): number {
  if (entry.account !== account) {
    return entry.kind === 'transfer' ? entry.amountPaise : 0;
  }
  return entry.kind === 'expense' || entry.kind === 'transfer' ? -entry.amountPaise : entry.amountPaise;
}
