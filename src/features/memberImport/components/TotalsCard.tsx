import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberImportPreview } from '../../../api';
import { SummaryCard, useFormat } from '../../../ui';

export function TotalsCard({ label, preview }: { label: string; preview: MemberImportPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { totals, fileSavingsPaise, fileArrearsPaise } = preview;
  const isPartial = totals.savingsPaise !== fileSavingsPaise || totals.arrearsPaise !== fileArrearsPaise;
  const fileTotals = { savings: formatMoney(fileSavingsPaise), arrears: formatMoney(fileArrearsPaise) };
  return (
    <SummaryCard
      label={label}
      amount={formatMoney(totals.savingsPaise)}
      caption={isPartial ? t('memberImport.fileTotals', fileTotals) : undefined}
      figures={[
        { label: t('memberImport.field.arrears'), value: formatMoney(totals.arrearsPaise) },
        { label: t('memberImport.newMembers'), value: String(totals.newCount) },
        { label: t('memberImport.existingMembers'), value: String(totals.updatedCount + totals.unchangedCount) },
      ]}
    />
  );
}
