import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CashBookTotals } from '../../../api';
import { SummaryCard, useFormat } from '../../../ui';
import { ACCOUNTS } from '../entryKinds';

export function AccountBalances({ totals }: { totals: CashBookTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <SummaryCard
      label={t('cashbook.total')}
      amount={formatMoney(totals.cashPaise + totals.bankPaise)}
      figures={ACCOUNTS.map(account => ({
        label: t(`cashbook.balance.${account}`),
        value: formatMoney(totals[`${account}Paise`]),
      }))}
    />
  );
}
