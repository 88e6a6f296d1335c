import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import truncate from 'lodash/truncate';
import type { ContractLabel, DueCategory, DueSummary } from '../../api';
import type { CalendarDate } from '../../lib/dates';
import type { OutboxItem } from '../../sync';
import type { Tone } from '../../theme';
import type { Format, IconName, PillProps } from '../../ui';
import { getSyncPill } from '../unsynced';

/** A due as a row shows it. `outboxItem` is set until the cached data includes the due. */
export interface ListedDue extends DueSummary {
  outboxItem?: OutboxItem;
}

export type DueState = 'open' | 'partly_paid' | 'overdue' | 'paid' | 'waived' | 'cancelled';

const MAX_CONTRACT_NAME_LENGTH = 40;

const STATE_TONES: Record<DueState, Tone> = {
  open: 'warning',
  partly_paid: 'warning',
  overdue: 'danger',
  paid: 'success',
  waived: 'neutral',
  cancelled: 'neutral',
};

/** The categories of the dues that an admin creates with the form. */
export const MANUAL_CATEGORIES = ['savings', 'fee', 'fine', 'other'] as const;

export const CATEGORY_ICONS: Record<DueCategory, IconName> = {
  savings: 'piggy-bank-outline',
  fee: 'tag-outline',
  fine: 'gavel',
  loan_principal: 'hand-coin-outline',
  loan_interest: 'percent-outline',
  chit_installment: 'ticket-outline',
  other: 'text-box-outline',
  loan_disbursement: 'hand-coin-outline',
  savings_withdrawal: 'cash-minus',
  advance_refund: 'cash-refund',
  chit_prize: 'trophy-outline',
};

export function getContractName(t: TFunction, { kind, name, number }: ContractLabel): string {
  // A loan's purpose can be a paragraph.
  const values = { name: truncate(name ?? '', { length: MAX_CONTRACT_NAME_LENGTH, omission: '…' }), number };
  return t(name ? `dues.contract.name.${kind}` : 'dues.contract.name.numberedLoan', values);
}

type TitledDue = Partial<Pick<DueSummary, 'note' | 'category' | 'contract'>>;

/** For a row that names the contract separately. The note of a contract's due only repeats that name, for exports. */
export function getShortDueTitle(t: TFunction, due: TitledDue): string {
  return (!due.contract && due.note) || t(`dues.category.${due.category ?? 'other'}`);
}

export function getDueTitle(t: TFunction, due: TitledDue): string {
  const title = getShortDueTitle(t, due);
  return due.contract ? `${title} (${getContractName(t, due.contract)})` : title;
}

/** Waiving a refund or a withdrawal also cancels it: the money stays the member's. */
export function getWaivedState(due: DueSummary): 'waived' | 'cancelled' {
  return due.debtorUserId && !due.isCancelled ? 'waived' : 'cancelled';
}

/** "due 15 Jan", or the day on which it was created. */
export function getDueDateText(
  t: TFunction,
  format: Format,
  due: Pick<DueSummary, 'dueDate' | 'effectiveDate'>,
): string {
  const date = format.formatShortDate(due.effectiveDate);
  return due.dueDate ? t('dues.dueOn', { date }) : date;
}

/** 0 unless the due is open after its `dueDate`. */
function countOverdueDays({ dueDate, openPaise }: DueSummary, today: CalendarDate): number {
  return openPaise > 0 && dueDate && dueDate < today ? differenceInCalendarDays(parseISO(today), parseISO(dueDate)) : 0;
}

export function getDueState(due: DueSummary, today: CalendarDate): DueState {
  if (countOverdueDays(due, today) > 0) {
    return 'overdue';
  }
  if (due.openPaise > 0) {
    return due.settledPaise > 0 ? 'partly_paid' : 'open';
  }
  if (due.waivedPaise > 0) {
    return getWaivedState(due);
  }
  return 'paid';
}

export function getDuePill(t: TFunction, due: ListedDue, today: CalendarDate): PillProps {
  const state = getDueState(due, today);
  return due.outboxItem
    ? getSyncPill(t, due.outboxItem)
    : { label: t(`dues.state.${state}`), tone: STATE_TONES[state] };
}

/** "26 days late" for an overdue due, "paid 8 Nov" for a paid one, else its date. */
export function getDueTimingText(t: TFunction, format: Format, due: DueSummary): string {
  if (due.settledAt) {
    return t('dues.paidOn', { date: format.formatShortDate(due.settledAt) });
  }
  const count = countOverdueDays(due, format.getToday());
  return count > 0 ? t('dues.daysLate', { count }) : getDueDateText(t, format, due);
}

/** What is open, or the full amount of a closed due. */
export function getHeadlinePaise(due: DueSummary): number {
  return due.openPaise || due.amountPaise;
}

export function getDueIcon(due: ListedDue, today: CalendarDate): { name: IconName; tone: Tone } {
  const tone = STATE_TONES[getDueState(due, today)];
  return { name: CATEGORY_ICONS[due.category], tone: tone === 'warning' ? 'primary' : tone };
}
