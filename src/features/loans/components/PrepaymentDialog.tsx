import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { PrepaymentPreview } from '../../../api';
import { parseAmount } from '../../../lib/typedAmount';
import { useActiveMembership } from '../../../session';
import { AmountField, Dialog, PreviewView, useDebouncedValue, useFormat, ValueList } from '../../../ui';
import { getPrepaymentQuery, usePrepayLoan } from '../api';
import { useOpenRepayment } from '../useOpenRepayment';
import type { LoanDialogProps } from './decisionDialogs';

/** Bills a prepayment and opens its payment. A borrower who cannot bill one sees only the preview. */
export function PrepaymentDialog({
  loan,
  action,
  onClose,
}: LoanDialogProps & { action: 'prepay' | 'close' }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { orgId } = useActiveMembership();
  // One id for the life of the dialog, so that a retry cannot bill a second prepayment.
  const [id] = useState(() => createUuid());
  const [canPrepay] = useState(loan.actions.includes('prepay'));
  const [amountText, setAmountText] = useState('');
  const debouncedText = useDebouncedValue(amountText);
  const { paise = null, error } = parseAmount(debouncedText);
  const prepayLoan = usePrepayLoan(orgId, loan.id);
  const openRepayment = useOpenRepayment(loan);
  const hasAmount = action === 'close' || paise !== null;
  // Disabled during the request, whose invalidation would otherwise preview a second prepayment.
  const query = useQuery({ ...getPrepaymentQuery(orgId, loan.id, paise), enabled: hasAmount && !prepayLoan.isPending });
  const preview = debouncedText === amountText && query.isSuccess ? query.data : undefined;

  async function billPrepayment(): Promise<void> {
    if (canPrepay && preview) {
      const { openPaise } = await prepayLoan.mutateAsync({ id, amountPaise: preview.amountPaise });
      if (openPaise > 0) {
        openRepayment(openPaise);
      }
    }
  }

  const billingLabel = preview
    ? t('loans.prepay.confirm', { amount: formatMoney(preview.payablePaise) })
    : t('common.continue');
  return (
    <Dialog
      title={t(`loans.${action}.open`)}
      message={canPrepay ? t(`loans.${action}.message`, { name: loan.borrowerName }) : t('loans.prepay.askAdmin')}
      confirmLabel={canPrepay ? billingLabel : t('common.done')}
      isConfirmDisabled={canPrepay && !preview}
      onConfirm={billPrepayment}
      onClose={onClose}
    >
      {action === 'prepay' && (
        <AmountField
          label={t('loans.prepay.amount')}
          value={amountText}
          error={error && error !== 'empty' ? t(`common.amountError.${error}`) : undefined}
          onChangeText={setAmountText}
        />
      )}
      {hasAmount && <PreviewView query={query}>{data => <PrepaymentFigures preview={data} />}</PreviewView>}
    </Dialog>
  );
}

function PrepaymentFigures({ preview }: { preview: PrepaymentPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const lastInstallment = preview.installments.at(-1);
  return (
    <ValueList
      figures={[
        { label: t('loans.prepay.amount'), value: formatMoney(preview.amountPaise) },
        preview.openPaise > 0 && { label: t('loans.prepay.alreadyDue'), value: formatMoney(preview.openPaise) },
        { label: t('loans.prepay.payable'), value: formatMoney(preview.payablePaise) },
        { label: t('loans.prepay.interestSaved'), value: formatMoney(preview.interestSavedPaise), color: 'success' },
        lastInstallment !== undefined && {
          label: t('loans.prepay.lastInstallment'),
          value: formatDate(lastInstallment.dueDate),
        },
      ]}
    />
  );
}
