import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueSummary } from '../../../api';
import { Avatar, ItemRow, RowGroup, useFormat } from '../../../ui';
import { ContractRow, getShortDueTitle } from '../../dues';

export function PayoutCard({ due }: { due: DueSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const name = due.creditorDisplayName ?? '';
  return (
    <RowGroup>
      <ItemRow
        title={t('payments.payoutOwed', { name })}
        subtitle={getShortDueTitle(t, due)}
        leading={<Avatar name={name} />}
        amount={formatMoney(due.openPaise)}
      />
      {due.contract && <ContractRow contract={due.contract} />}
    </RowGroup>
  );
}
