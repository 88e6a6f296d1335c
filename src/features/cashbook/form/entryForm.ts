import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';
import type { CashEntryCreate, CashEntryKind, CashHead } from '../../../api';
import { createAmountRule, createRequiredTextRule, optionalTextRule, toAmountText } from '../../../ui';
import { ACCOUNTS } from '../entryKinds';

export const createEntrySchema = (t: TFunction, kind: CashEntryKind) =>
  z.object({
    memberUserId: kind === 'opening_savings' ? createRequiredTextRule(t('cashbook.form.memberRequired')) : z.string(),
    amount: createAmountRule(t),
    account: z.enum(ACCOUNTS),
    head: z.custom<CashHead | null>(),
    date: z.string(),
    note: optionalTextRule,
  });

type EntryFormValues = z.input<ReturnType<typeof createEntrySchema>>;
export type ValidEntryForm = z.output<ReturnType<typeof createEntrySchema>>;
export type EntryFormControl = Control<EntryFormValues, unknown, ValidEntryForm>;

export function toEntryBody(id: string, kind: CashEntryKind, form: ValidEntryForm): CashEntryCreate {
  const { amount, memberUserId, account, ...fields } = form;
  return { id, kind, amountPaise: amount, ...fields, ...(kind === 'opening_savings' ? { memberUserId } : { account }) };
}

/** `body` is a refused request, or the known part of a new one. */
export function toFormValues(body: Partial<CashEntryCreate> & Pick<CashEntryCreate, 'date'>): EntryFormValues {
  return {
    memberUserId: body.memberUserId ?? '',
    amount: body.amountPaise ? toAmountText(body.amountPaise) : '',
    account: body.account ?? (body.kind === 'grant' ? 'bank' : 'cash'),
    head: body.head ?? null,
    date: body.date,
    note: body.note ?? '',
  };
}
