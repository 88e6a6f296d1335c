import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, Notice, QueryView, RowGroup, useFormat } from '../../../ui';
import { getTotalsQuery } from '../api';
import { KIND_ICONS } from '../entryKinds';
import { AccountBalances } from './AccountBalances';

/** What a member may see of the cash book. */
export function GroupTotals(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  // A member gets no live update about other members' payments or the group's entries.
  const query = useQuery({ ...getTotalsQuery(useActiveMembership().orgId), staleTime: 0 });
  return (
    <QueryView query={query}>
      {totals => (
        <>
          <AccountBalances totals={totals} />
          <RowGroup>
            <ItemRow
              title={t('cashbook.savings.total')}
              leading={<IconTile {...KIND_ICONS.opening_savings} />}
              amount={formatMoney(totals.savingsPaise)}
            />
          </RowGroup>
          <Notice tone="neutral" icon="lock-outline" message={t('cashbook.memberExplanation')} />
        </>
      )}
    </QueryView>
  );
}
