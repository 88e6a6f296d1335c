import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PassbookSummary } from '../../../api';
import { SummaryCard, useFormat } from '../../../ui';

export function PassbookTotals({ summary }: { summary: PassbookSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { fromDate, openingSavingsPaise, openDuesPaise, closingLoanPaise } = summary;
  const loanFigure = { label: t('passbook.loanBalance'), value: formatMoney(closingLoanPaise) };
  return (
    <SummaryCard
      label={t('passbook.savingsOn', { date: formatDate(summary.toDate) })}
      amount={formatMoney(summary.closingSavingsPaise)}
      caption={
        fromDate
          ? t('passbook.openingSavings', { amount: formatMoney(openingSavingsPaise), date: formatDate(fromDate) })
          : undefined
      }
      figures={[
        { label: t('passbook.paidIn'), value: formatMoney(summary.paidInPaise) },
        { label: t('passbook.paidOut'), value: formatMoney(summary.paidOutPaise) },
        { label: t('balances.advance'), value: formatMoney(summary.closingAdvancePaise) },
        { label: t('passbook.openDues'), value: formatMoney(openDuesPaise) },
        ...(closingLoanPaise > 0 ? [loanFigure] : []),
      ]}
    />
  );
}
