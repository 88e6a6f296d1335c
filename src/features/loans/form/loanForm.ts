import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';
import type { LoanDraft, LoanTerms } from '../../../api';
import { createAmountRule, createCountRule, createDecimalRule, optionalTextRule, toAmountText } from '../../../ui';
import { MONTHS_PER_YEAR } from '../describeLoan';

export const METHODS = ['reducing_balance', 'emi', 'flat'] as const;
export const RATE_PERIODS = ['month', 'year'] as const;

const MAX_TERM_MONTHS = 360;
const MAX_ANNUAL_RATE_BASIS_POINTS = 120_00;

function toAnnualRate({ rate, ratePeriod }: { rate: number; ratePeriod: (typeof RATE_PERIODS)[number] }): number {
  return ratePeriod === 'month' ? rate * MONTHS_PER_YEAR : rate;
}

export function createLoanSchema(t: TFunction, { isBorrowerRequired = false } = {}) {
  const optionalAmountRule = z.pipe(
    z.pipe(
      z.string(),
      z.transform(text => text.trim() || '0'),
    ),
    createDecimalRule(t('common.amountError.malformed')),
  );
  const termMessage = t('loans.form.termInvalid', { max: MAX_TERM_MONTHS });
  return z
    .object({
      isOpening: z.boolean(),
      borrowerUserId: z.string().check(z.refine(id => id !== '' || !isBorrowerRequired, t('loans.form.noBorrower'))),
      principal: createAmountRule(t),
      originalPrincipal: optionalAmountRule,
      rate: createDecimalRule(t('loans.form.rateInvalid')),
      ratePeriod: z.enum(RATE_PERIODS),
      term: z.pipe(
        createCountRule(termMessage),
        z.number().check(z.gte(1, termMessage), z.lte(MAX_TERM_MONTHS, termMessage)),
      ),
      method: z.enum(METHODS),
      fee: optionalAmountRule,
      firstDueDate: z.string(),
      purpose: optionalTextRule,
      isAcceptedInPerson: z.boolean(),
    })
    .check(
      z.refine(form => toAnnualRate(form) <= MAX_ANNUAL_RATE_BASIS_POINTS, {
        path: ['rate'],
        message: t('loans.form.rateTooHigh'),
      }),
      z.refine(form => !form.isOpening || form.firstDueDate !== '', {
        path: ['firstDueDate'],
        message: t('loans.form.noNextDueDate'),
      }),
      z.refine(form => !needsOriginalPrincipal(form) || form.originalPrincipal >= form.principal, {
        path: ['originalPrincipal'],
        message: t('loans.form.originalPrincipalInvalid'),
      }),
    );
}

export type LoanFormValues = z.input<ReturnType<typeof createLoanSchema>>;
export type ValidLoanForm = z.output<ReturnType<typeof createLoanSchema>>;
export type LoanFormControl = Control<LoanFormValues, unknown, ValidLoanForm>;

/** A running flat loan charges interest on the amount first lent, not on what remains. */
export function needsOriginalPrincipal({ isOpening, method }: { isOpening: boolean; method: string }): boolean {
  return isOpening && method === 'flat';
}

export function getInitialValues(terms?: LoanTerms, borrowerUserId = ''): LoanFormValues {
  const annualRate = terms?.annualRateBasisPoints ?? 0;
  const isMonthly = annualRate % MONTHS_PER_YEAR === 0;
  return {
    isOpening: false,
    borrowerUserId,
    principal: toAmountText(terms?.principalPaise),
    originalPrincipal: '',
    rate: terms ? String((isMonthly ? annualRate / MONTHS_PER_YEAR : annualRate) / 100) : '',
    ratePeriod: isMonthly ? 'month' : 'year',
    term: String(terms?.termMonths ?? ''),
    method: terms?.method ?? 'reducing_balance',
    fee: toAmountText(terms?.feePaise),
    firstDueDate: terms?.firstDueDate ?? '',
    purpose: '',
    isAcceptedInPerson: false,
  };
}

export function toTerms(form: ValidLoanForm): LoanTerms {
  return {
    method: form.method,
    principalPaise: form.principal,
    annualRateBasisPoints: toAnnualRate(form),
    termMonths: form.term,
    feePaise: form.isOpening ? 0 : form.fee,
    firstDueDate: form.firstDueDate || null,
  };
}

export function toDraft(form: ValidLoanForm): LoanDraft {
  const originalPrincipalPaise = needsOriginalPrincipal(form) ? form.originalPrincipal : null;
  return { ...toTerms(form), isOpening: form.isOpening, originalPrincipalPaise };
}
