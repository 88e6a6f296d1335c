import type { TFunction } from 'i18next';
import type { LoanState, LoanSummary } from '../../api';
import { formatPercent } from '../../lib/money';
import type { Tone } from '../../theme';
import type { PillProps } from '../../ui';

export const MONTHS_PER_YEAR = 12;

const STATE_TONES: Record<LoanState, Tone> = {
  requested: 'warning',
  offered: 'warning',
  approved: 'info',
  active: 'success',
  closed: 'neutral',
  written_off: 'neutral',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function getLoanPill(t: TFunction, { state, overduePaise }: LoanSummary): PillProps {
  return state === 'active' && overduePaise > 0
    ? { label: t('loans.filter.overdue'), tone: 'danger' }
    : { label: t(`loans.state.${state}`), tone: STATE_TONES[state] };
}

export function getLoanTitle(t: TFunction, loan?: LoanSummary): string {
  return loan?.number ? t('dues.contract.name.numberedLoan', { number: loan.number }) : t('loans.detail.title');
}

export function isPending({ state }: LoanSummary): boolean {
  return state === 'requested' || state === 'offered' || state === 'approved';
}

export function hasStarted({ state }: LoanSummary): boolean {
  return state === 'active' || state === 'closed' || state === 'written_off';
}

/** "2% a month" if the monthly rate is a whole number of basis points, and otherwise "10% a year". */
export function getRateText(t: TFunction, annualRateBasisPoints: number): string {
  if (annualRateBasisPoints === 0) {
    return t('loans.rate.zero');
  }
  return annualRateBasisPoints % MONTHS_PER_YEAR === 0
    ? t('loans.rate.month', { rate: formatPercent(annualRateBasisPoints / MONTHS_PER_YEAR) })
    : t('loans.rate.year', { rate: formatPercent(annualRateBasisPoints) });
}

export function getTermsText(t: TFunction, loan: Pick<LoanSummary, 'termMonths' | 'annualRateBasisPoints'>): string {
  return `${t('loans.months', { count: loan.termMonths })} · ${getRateText(t, loan.annualRateBasisPoints)}`;
}

/** An admin who accepts an offer records the borrower's consent in person. */
export function getConsentKind(loan: LoanSummary, userId: string): 'approve' | 'accept' | 'acceptInPerson' {
  if (loan.state === 'requested') {
    return 'approve';
  }
  return loan.borrowerUserId === userId ? 'accept' : 'acceptInPerson';
}
