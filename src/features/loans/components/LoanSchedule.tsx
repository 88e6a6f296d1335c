import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanDetail } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Dialog, useFormat, useToast } from '../../../ui';
import { useCancelPrepayment } from '../api';
import { InstallmentList } from './InstallmentList';

/** A stored loan's installments, from which an admin can cancel an unpaid prepayment. */
export function LoanSchedule({ loan }: { loan: LoanDetail }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatMoney } = useFormat();
  const { orgId, isAdmin } = useActiveMembership();
  const cancelPrepayment = useCancelPrepayment(orgId, loan.id);
  const [prepayment, setPrepayment] = useState<{ id: string; amountPaise: number } | null>(null);
  return (
    <>
      <InstallmentList rows={loan.schedule} onCancelPrepayment={isAdmin ? setPrepayment : undefined} />
      {prepayment && (
        <Dialog
          isDestructive
          title={t('loans.cancelPrepayment.title', { amount: formatMoney(prepayment.amountPaise) })}
          message={t('loans.cancelPrepayment.message')}
          confirmLabel={t('loans.cancelPrepayment.confirm')}
          cancelLabel={t('loans.keepLoan')}
          onConfirm={async () => {
            await cancelPrepayment.mutateAsync(prepayment.id);
            toast.showSuccess(t('loans.cancelPrepayment.done'));
          }}
          onClose={() => setPrepayment(null)}
        />
      )}
    </>
  );
}
