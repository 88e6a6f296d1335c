import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import type { ChitDetail, ChitTerms } from '../../../api';
import type { CalendarDate } from '../../../lib/dates';
import { formatFigure } from '../../../lib/money';
import {
  createAmountRule,
  createCountRule,
  createDecimalRule,
  createRequiredTextRule,
  toAmountText,
} from '../../../ui';

const DEFAULT_COMMISSION_BASIS_POINTS = 500;
const DEFAULT_CEILING_BASIS_POINTS = 3000;

/** The field under which each refusal of the terms is shown. The server owns the limits. */
export const FIELD_NAMES_BY_ERROR_CODE: Partial<Record<string, keyof ChitTerms>> = {
  chit_installment_too_small: 'baseInstallmentPaise',
  chit_gross_too_large: 'baseInstallmentPaise',
  chit_term_invalid: 'ticketCount',
  chit_commission_too_high: 'commissionBasisPoints',
  chit_ceiling_too_high: 'ceilingBasisPoints',
  chit_ceiling_too_low: 'ceilingBasisPoints',
};

export const createTermsSchema = (t: TFunction) =>
  z.object({
    baseInstallmentPaise: createAmountRule(t),
    ticketCount: createCountRule(t('chits.form.ticketCountInvalid')),
    commissionBasisPoints: createDecimalRule(t('chits.form.percentInvalid')),
    ceilingBasisPoints: createDecimalRule(t('chits.form.percentInvalid')),
    firstDueDate: z.string(),
  });

export const createChitSchema = (t: TFunction) =>
  z.extend(createTermsSchema(t), { name: createRequiredTextRule(t('chits.form.nameRequired')) });

export function getInitialValues(today: CalendarDate, chit?: ChitDetail): z.input<ReturnType<typeof createChitSchema>> {
  return {
    name: chit?.name ?? '',
    baseInstallmentPaise: toAmountText(chit?.baseInstallmentPaise),
    ticketCount: String(chit?.ticketCount ?? ''),
    commissionBasisPoints: formatFigure(chit?.commissionBasisPoints ?? DEFAULT_COMMISSION_BASIS_POINTS),
    ceilingBasisPoints: formatFigure(chit?.ceilingBasisPoints ?? DEFAULT_CEILING_BASIS_POINTS),
    firstDueDate: chit?.firstDueDate ?? today,
  };
}
