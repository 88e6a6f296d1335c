import type { CashEntryKind, CashHead, Movement } from '../../api';
import type { Tone } from '../../theme';
import type { IconName } from '../../ui';

export const ACCOUNTS = ['cash', 'bank'] as const;

/** In the order of the Add entry sheet. */
export const ENTRY_KINDS = ['expense', 'income', 'transfer', 'grant', 'opening_balance', 'opening_savings'] as const;

export const HEADS_BY_KIND: Partial<Record<CashEntryKind, CashHead[]>> = {
  income: ['bank_interest', 'sales', 'donation'],
  expense: ['stationery', 'travel', 'meeting', 'bank_charges', 'honorarium'],
};

export const KIND_ICONS: Record<Movement['kind'], { name: IconName; tone: Tone }> = {
  payment: { name: 'arrow-bottom-left', tone: 'success' },
  payout: { name: 'arrow-top-right', tone: 'primary' },
  income: { name: 'cash-plus', tone: 'success' },
  grant: { name: 'hand-coin-outline', tone: 'success' },
  expense: { name: 'receipt-text-outline', tone: 'warning' },
  transfer: { name: 'swap-horizontal', tone: 'info' },
  opening_balance: { name: 'book-open-outline', tone: 'primary' },
  opening_savings: { name: 'piggy-bank-outline', tone: 'success' },
};
