import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CashAccount } from '../../../api';
import { useActiveMembership } from '../../../session';
import { FloatingButton, MenuSheet, Notice, PagedList, SegmentedControl, useFormat, usePageItems } from '../../../ui';
import { getMovementsQuery, getTotalsQuery } from '../api';
import { ACCOUNTS, ENTRY_KINDS, KIND_ICONS } from '../entryKinds';
import { type ListedMovement, usePendingMovements } from '../usePendingMovements';
import { AccountBalances } from './AccountBalances';
import { MovementRow } from './MovementRow';

/** Both balances, then every movement of cash and bank. */
export function Register(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId } = useActiveMembership();
  const { formatMonth } = useFormat();
  const [account, setAccount] = useState<CashAccount>();
  const [isAdding, setIsAdding] = useState(false);
  const { data: totals, refetch: refetchTotals } = useQuery(getTotalsQuery(orgId));
  const query = useInfiniteQuery(getMovementsQuery(orgId, account));
  const movements = usePageItems(query.data);
  const pendingMovements = usePendingMovements(movements).filter(item => !account || item[`${account}Paise`] !== 0);
  const header = (
    <>
      {totals && <AccountBalances totals={totals} />}
      {totals && Math.min(totals.cashPaise, totals.bankPaise) < 0 && (
        <Notice tone="warning" message={t('cashbook.belowZero')} />
      )}
      <SegmentedControl
        label={t('cashbook.accountLabel')}
        choices={[
          { value: undefined, label: t('common.all') },
          ...ACCOUNTS.map(value => ({ value, label: t(`cashbook.account.${value}`) })),
        ]}
        value={account}
        onChange={setAccount}
      />
    </>
  );
  return (
    <>
      <PagedList<ListedMovement>
        hasFloatingButton
        query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchTotals()]) }}
        items={[...pendingMovements, ...movements]}
        getKey={({ id, kind, isReversal }) => `${kind}:${id}:${isReversal}`}
        getSectionTitle={item => (item.outboxItem ? t('cashbook.pendingSection') : formatMonth(item.occurredAt))}
        renderItem={movement => <MovementRow movement={movement} account={account} />}
        header={header}
        empty={{ icon: 'book-open-outline', title: t('cashbook.emptyTitle'), message: t('cashbook.emptyMessage') }}
      />
      <FloatingButton icon="plus" label={t('cashbook.addEntry')} onPress={() => setIsAdding(true)} />
      {isAdding && (
        <MenuSheet
          title={t('cashbook.addEntry')}
          actions={ENTRY_KINDS.map(kind => ({
            icon: KIND_ICONS[kind].name,
            label: t(`cashbook.kind.${kind}`),
            subtitle: t(`cashbook.kindHint.${kind}`),
            onPress: () => navigation.navigate('CashEntryForm', { kind }),
          }))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
