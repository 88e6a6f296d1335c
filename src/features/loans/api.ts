import { infiniteQueryOptions, queryOptions, skipToken, type UseMutationResult } from '@tanstack/react-query';
import {
  acceptLoan,
  approveLoan,
  cancelLoan,
  cancelLoanPrepayment,
  createLoan,
  getBorrowerStanding,
  getLoan,
  getLoanTotals,
  listLoans,
  type ListLoansData,
  type LoanApproval,
  type LoanCreate,
  type LoanDetail,
  type LoanDraft,
  type PrepaymentCreate,
  prepayLoan,
  previewLoan,
  previewLoanPrepayment,
  readData,
  rejectLoan,
  writeOffLoan,
} from '../../api';
import { cursorPaging, type Resource, useOnlineAction } from '../../sync';
import { LEDGER_RESOURCES, SAVINGS_RESOURCES } from '../dues';

const LOAN_RESOURCES: Resource[] = ['loan', ...LEDGER_RESOURCES];
const CHANGED_RESOURCES: Resource[] = ['loan', 'due'];

export type LoanFilter = NonNullable<NonNullable<ListLoansData['query']>['state']>;
export type ReasonAction = 'reject' | 'cancel' | 'write_off';
type LoanMutation<Input> = UseMutationResult<LoanDetail, Error, Input>;

export const getLoansQuery = (orgId: string, state?: LoanFilter) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'loans', { state }],
    queryFn: ({ pageParam }) => readData(listLoans({ path: { orgId }, query: { state, cursor: pageParam } })),
    meta: { resources: LOAN_RESOURCES },
  });

export const getLoanTotalsQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'loanTotals'],
    queryFn: () => readData(getLoanTotals({ path: { orgId } })),
    meta: { resources: LOAN_RESOURCES },
  });

export const getLoanQuery = (orgId: string, id: string) =>
  queryOptions({
    queryKey: [orgId, 'loan', id],
    queryFn: () => readData(getLoan({ path: { orgId, id } })),
    meta: { resources: LOAN_RESOURCES },
  });

export const getStandingQuery = (orgId: string, userId: string) =>
  queryOptions({
    queryKey: [orgId, 'borrowerStanding', userId],
    queryFn: () => readData(getBorrowerStanding({ path: { orgId, id: userId } })),
    meta: { resources: ['loan', 'event', ...SAVINGS_RESOURCES] },
  });

export const getPreviewQuery = (orgId: string, body: LoanDraft | undefined) =>
  queryOptions({
    queryKey: [orgId, 'loanPreview', body],
    queryFn: body ? () => readData(previewLoan({ path: { orgId }, body })) : skipToken,
    // The due dates depend on the current date, which no live message announces.
    gcTime: 0,
    meta: { resources: [], isTransient: true },
  });

/** A null `amountPaise` prepays all unbilled principal. */
export const getPrepaymentQuery = (orgId: string, id: string, amountPaise: number | null) =>
  queryOptions({
    queryKey: [orgId, 'loanPrepayment', id, amountPaise],
    queryFn: () => readData(previewLoanPrepayment({ path: { orgId, id }, body: { amountPaise } })),
    gcTime: 0,
    meta: { resources: LOAN_RESOURCES, isTransient: true },
  });

export function useCreateLoan(orgId: string): LoanMutation<LoanCreate> {
  return useOnlineAction(CHANGED_RESOURCES, (body: LoanCreate) => readData(createLoan({ path: { orgId }, body })));
}

export function useApproveLoan(orgId: string): LoanMutation<LoanApproval & { id: string }> {
  return useOnlineAction(CHANGED_RESOURCES, ({ id, ...body }: LoanApproval & { id: string }) =>
    readData(approveLoan({ path: { orgId, id }, body })),
  );
}

export function useAcceptLoan(orgId: string, { id, version }: LoanDetail): LoanMutation<void> {
  return useOnlineAction(CHANGED_RESOURCES, () => readData(acceptLoan({ path: { orgId, id }, body: { version } })));
}

/** The mutation's input is the reason. */
export function useEndLoan(orgId: string, loan: LoanDetail, action: ReasonAction): LoanMutation<string> {
  const { id, version, outstandingPaise } = loan;
  const path = { orgId, id };
  return useOnlineAction(CHANGED_RESOURCES, (reason: string) =>
    action === 'write_off'
      ? readData(writeOffLoan({ path, body: { reason, outstandingPaise } }))
      : readData((action === 'reject' ? rejectLoan : cancelLoan)({ path, body: { reason, version } })),
  );
}

export function usePrepayLoan(orgId: string, id: string): LoanMutation<PrepaymentCreate> {
  return useOnlineAction(CHANGED_RESOURCES, (body: PrepaymentCreate) =>
    readData(prepayLoan({ path: { orgId, id }, body })),
  );
}

export function useCancelPrepayment(orgId: string, id: string): LoanMutation<string> {
  return useOnlineAction(CHANGED_RESOURCES, (prepaymentId: string) =>
    readData(cancelLoanPrepayment({ path: { orgId, id }, body: { prepaymentId } })),
  );
}
