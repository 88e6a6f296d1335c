import type { TFunction } from 'i18next';
import type { DueCategory, DueSummary } from '../../api';
import type { Format, IconName } from '../../ui';

export const CATEGORY_ICONS: Record<DueCategory, IconName> = {
  savings: 'piggy-bank-outline',
  fee: 'tag-outline',
  fine: 'gavel',
  loan_principal: 'hand-coin-outline',
  loan_interest: 'percent-outline',
  chit_installment: 'ticket-outline',
  other: 'text-box-outline',
  loan_disbursement: 'hand-coin-outline',
  savings_withdrawal: 'piggy-bank-outline',
  advance_refund: 'cash-refund',
  chit_prize: 'trophy-outline',
};

export function getDueTitle(t: TFunction, due: Pick<DueSummary, 'note' | 'category'>): string {
  return due.note || t(`dues.category.${due.category}`);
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
