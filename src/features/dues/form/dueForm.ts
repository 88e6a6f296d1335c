import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import type { DirectoryEntry, DueBatchCreate, DueCreate } from '../../../api';
import { createAmountRule, optionalTextRule, toAmountText } from '../../../ui';
import { MANUAL_CATEGORIES } from '../describeDue';

/** `all` and `selected` create dues to the organization; `between` creates one due between two members. */
export const SCOPES = ['all', 'selected', 'between'] as const;
export const SPLITS = ['each', 'total'] as const;

const createFieldsSchema = (t: TFunction) =>
  z.object({
    scope: z.enum(SCOPES),
    selectedUserIds: z.array(z.string()),
    debtorUserId: z.string(),
    creditorUserId: z.string(),
    amount: createAmountRule(t),
    split: z.enum(SPLITS),
    category: z.enum(MANUAL_CATEGORIES),
    dueDate: optionalTextRule,
    note: optionalTextRule,
  });

export type DueFormValues = z.input<ReturnType<typeof createFieldsSchema>>;
export type ValidDueForm = z.output<ReturnType<typeof createFieldsSchema>>;

type Parties = Pick<DueFormValues, 'scope' | 'selectedUserIds' | 'debtorUserId'>;

export function createDueSchema(t: TFunction, members: DirectoryEntry[]) {
  const createCheck = (field: keyof ValidDueForm, message: string, isValid: (form: ValidDueForm) => boolean) =>
    z.refine<ValidDueForm>(isValid, {
      path: [field],
      message,
      // By default an invalid amount would skip the checks of the parties.
      when: ({ issues }) => issues.every(issue => issue.path?.[0] !== field),
    });
  const countDebtors = (form: ValidDueForm): number => listDebtorIds(form, members).length;
  return createFieldsSchema(t).check(
    createCheck(
      'selectedUserIds',
      t('dues.form.membersRequired'),
      form => form.scope === 'between' || countDebtors(form) > 0,
    ),
    createCheck(
      'debtorUserId',
      t('dues.form.memberRequired'),
      form => form.scope !== 'between' || form.debtorUserId !== '',
    ),
    createCheck(
      'creditorUserId',
      t('dues.form.creditorRequired'),
      form => form.scope !== 'between' || !['', form.debtorUserId].includes(form.creditorUserId),
    ),
    createCheck(
      'amount',
      t('dues.errors.split_too_small'),
      form => form.split === 'each' || form.amount >= countDebtors(form),
    ),
  );
}

/** In the order of member numbers, in which the server distributes the remainder of a split. */
export function listDebtorIds({ scope, selectedUserIds, debtorUserId }: Parties, members: DirectoryEntry[]): string[] {
  if (scope === 'between') {
    return debtorUserId ? [debtorUserId] : [];
  }
  const selectedIds = new Set(selectedUserIds);
  return members
    .filter(member => (scope === 'all' ? member.status === 'active' : selectedIds.has(member.userId)))
    .sort((first, second) => (first.memberNumber ?? 0) - (second.memberNumber ?? 0))
    .map(member => member.userId);
}

/** Lists the debtors even for scope `all`, so that a request sent days later creates the dues that the admin confirmed. */
export function toDueBody(id: string, form: ValidDueForm, members: DirectoryEntry[]): DueCreate | DueBatchCreate {
  const { category, split, debtorUserId, creditorUserId } = form;
  const fields = { id, amountPaise: form.amount, dueDate: form.dueDate, note: form.note };
  if (form.scope === 'between') {
    return { ...fields, category: 'other', debtorUserId, creditorUserId };
  }
  const debtorUserIds = listDebtorIds(form, members);
  const [firstUserId] = debtorUserIds;
  return firstUserId && debtorUserIds.length === 1
    ? { ...fields, category, debtorUserId: firstUserId }
    : { ...fields, category, debtorUserIds, split };
}

const EMPTY_DUE_FORM: DueFormValues = {
  scope: 'all',
  selectedUserIds: [],
  debtorUserId: '',
  creditorUserId: '',
  amount: '',
  split: 'each',
  category: 'savings',
  dueDate: '',
  note: '',
};

export function getInitialValues(scope: DueFormValues['scope'], debtorUserId?: string): DueFormValues {
  return {
    ...EMPTY_DUE_FORM,
    scope,
    debtorUserId: debtorUserId ?? '',
    selectedUserIds: debtorUserId ? [debtorUserId] : [],
  };
}

/** The inverse of `toDueBody`, for correcting a refused request. */
export function toFormValues(body: DueCreate | DueBatchCreate): DueFormValues {
  const parties: DueFormValues =
    'debtorUserId' in body
      ? {
          ...getInitialValues(body.creditorUserId ? 'between' : 'selected', body.debtorUserId),
          creditorUserId: body.creditorUserId ?? '',
        }
      : {
          ...getInitialValues(body.debtorUserIds ? 'selected' : 'all'),
          selectedUserIds: body.debtorUserIds ?? [],
          split: body.split ?? 'each',
        };
  return {
    ...parties,
    amount: toAmountText(body.amountPaise),
    category: MANUAL_CATEGORIES.find(category => category === body.category) ?? 'other',
    dueDate: body.dueDate ?? '',
    note: body.note ?? '',
  };
}
