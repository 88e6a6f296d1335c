import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanDraft, LoanPreview } from '../../../api';
import { formatPercent } from '../../../lib/money';
import { AmountText, Column, Divider, Text, useFormat, ValueList } from '../../../ui';

export function CostSummary({ draft, preview }: { draft: LoanDraft; preview: LoanPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const [first] = preview.installments;
  const last = preview.installments.at(-1);
  return (
    <>
      {first && last && (
        <Column>
          <Text variant="secondary" color="secondaryText">
            {t(draft.isOpening ? 'loans.cost.nextInstallment' : 'loans.cost.firstInstallment')}
          </Text>
          <AmountText variant="title" color="primary">
            {formatMoney(first.principalPaise + first.interestPaise)}
          </AmountText>
          <Text variant="secondary" color="secondaryText">
            {t('loans.cost.lastInstallment', {
              count: preview.installments.length,
              amount: formatMoney(last.principalPaise + last.interestPaise),
              date: formatDate(last.dueDate),
            })}
          </Text>
        </Column>
      )}
      <Divider />
      <ValueList
        figures={[
          Boolean(draft.feePaise) && { label: t('loans.cost.received'), value: formatMoney(preview.disbursementPaise) },
          { label: t('loans.cost.totalInterest'), value: formatMoney(preview.totalInterestPaise) },
          { label: t('loans.cost.totalPayable'), value: formatMoney(preview.totalPayablePaise) },
          { label: t('loans.cost.apr'), value: formatPercent(preview.aprBasisPoints) },
        ]}
      />
      <Text variant="caption" color="secondaryText">
        {t('loans.cost.aprHint')}
      </Text>
    </>
  );
}
