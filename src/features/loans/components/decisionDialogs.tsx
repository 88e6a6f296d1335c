import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanDetail } from '../../../api';
import { formatPercent } from '../../../lib/money';
import { useActiveMembership } from '../../../session';
import { Dialog, ReasonDialog, useFormat, useToast, ValueList } from '../../../ui';
import { type ReasonAction, useAcceptLoan, useApproveLoan, useEndLoan } from '../api';
import { getConsentKind, getRateText } from '../describeLoan';

export interface LoanDialogProps {
  loan: LoanDetail;
  onClose(): void;
}

/** Approves a request, or accepts an offer. */
export function ConsentDialog({ action, ...props }: LoanDialogProps & { action: 'approve' | 'accept' }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatMoney } = useFormat();
  const { orgId, userId } = useActiveMembership();
  // The version that the user reviewed: a live update must not change what they consent to.
  const [loan] = useState(props.loan);
  const approveLoan = useApproveLoan(orgId);
  const acceptLoan = useAcceptLoan(orgId, loan);
  const kind = getConsentKind(loan, userId);
  const values = { name: loan.borrowerName, amount: formatMoney(loan.principalPaise) };
  async function confirmLoan(): Promise<void> {
    await (action === 'accept'
      ? acceptLoan.mutateAsync()
      : approveLoan.mutateAsync({ id: loan.id, version: loan.version }));
    toast.showSuccess(t(`loans.${action}.done`));
  }
  return (
    <Dialog
      title={t(`loans.${kind}.title`, values)}
      message={t('loans.approve.message')}
      confirmLabel={t(`loans.${kind}.confirm`, values)}
      onConfirm={confirmLoan}
      onClose={props.onClose}
    >
      <ValueList
        figures={[
          { label: t('loans.form.new.term'), value: String(loan.termMonths) },
          { label: t('loans.form.rate'), value: getRateText(t, loan.annualRateBasisPoints) },
          loan.feePaise > 0 && { label: t('loans.detail.fee'), value: formatMoney(loan.feePaise) },
          { label: t('loans.cost.totalInterest'), value: formatMoney(loan.totalInterestPaise) },
          { label: t('loans.cost.apr'), value: formatPercent(loan.aprBasisPoints) },
        ]}
      />
    </Dialog>
  );
}

export function EndLoanDialog({ loan, action, onClose }: LoanDialogProps & { action: ReasonAction }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatMoney } = useFormat();
  const endLoan = useEndLoan(useActiveMembership().orgId, loan, action);
  const amount = formatMoney(action === 'write_off' ? loan.outstandingPaise : loan.principalPaise);
  return (
    <ReasonDialog
      title={t(`loans.${action}.title`, { name: loan.borrowerName, amount })}
      message={t(`loans.${action}.message`)}
      confirmLabel={t(`loans.${action}.confirm`, { amount })}
      cancelLabel={t('loans.keepLoan')}
      suggestions={[t(`loans.${action}.firstReason`), t(`loans.${action}.secondReason`)]}
      onConfirm={async reason => {
        await endLoan.mutateAsync(reason);
        toast.showSuccess(t(`loans.${action}.done`));
      }}
      onClose={onClose}
    />
  );
}
