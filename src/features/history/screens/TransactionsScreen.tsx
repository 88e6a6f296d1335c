import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Period } from '../../../lib/periods';
import { useActiveMembership } from '../../../session';
import { useShareDownload } from '../../../sync';
import {
  ChipGroup,
  type EmptyStateProps,
  Header,
  IconButton,
  PagedList,
  PeriodFilter,
  Screen,
  SearchField,
  useDebouncedValue,
  useFormat,
  usePageItems,
  useToast,
} from '../../../ui';
import { getTransactionsCsv, getTransactionsQuery, getTransactionTotalsQuery, type TransactionFilter } from '../api';
import { PeriodTotals } from '../components/PeriodTotals';
import { TransactionRow } from '../components/TransactionRow';

const MEMBER_TYPES = ['sent', 'received', 'reversal'] as const;
const ADMIN_TYPES = ['received', 'sent', 'between_members', 'reversal'] as const;

export function TransactionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const toast = useToast();
  const { orgId, isAdmin } = useActiveMembership();
  const { formatMonth } = useFormat();
  const [period, setPeriod] = useState<Period>({ name: 'all' });
  const [type, setType] = useState<TransactionFilter['type']>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;

  const periodFilter = { from: period.from, to: period.to, search };
  const filter = { ...periodFilter, type };
  const query = useInfiniteQuery(getTransactionsQuery(orgId, filter));
  const totals = useQuery(getTransactionTotalsQuery(orgId, periodFilter));
  const transactions = usePageItems(query.data);
  const csvExport = useShareDownload();

  function clearFilters(): void {
    setPeriod({ name: 'all' });
    setType(undefined);
    setSearchText('');
  }

  const empty: EmptyStateProps = Object.values(filter).some(Boolean)
    ? {
        icon: 'filter-outline',
        title: t('history.noMatchTitle'),
        message: t('history.noMatchMessage'),
        action: { label: t('history.showAll'), onPress: clearFilters },
      }
    : { icon: 'history', title: t('history.emptyTitle'), message: t('history.emptyMessage') };

  const exportButton = csvExport.isPending ? (
    <ActivityIndicator aria-label={t('history.export')} color={colors.primary} />
  ) : (
    <IconButton
      icon="export-variant"
      label={t('history.export')}
      onPress={() => csvExport.mutateAsync(getTransactionsCsv(filter)).catch(toast.showError)}
    />
  );

  return (
    <Screen
      header={
        <Header title={t('history.transactionsTitle')} trailing={isAdmin && transactions.length > 0 && exportButton} />
      }
    >
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), totals.refetch()]) }}
        items={transactions}
        getKey={({ paymentId, isReversal }) => `${paymentId}:${isReversal}`}
        getSectionTitle={transaction => formatMonth(transaction.occurredAt)}
        renderItem={transaction => <TransactionRow transaction={transaction} />}
        header={
          <>
            <SearchField label={t('history.search')} value={searchText} onChangeText={setSearchText} />
            <PeriodFilter period={period} onChange={setPeriod} />
            <PeriodTotals totals={totals.data} range={period} />
            <ChipGroup
              label={t('history.typeLabel')}
              choices={[
                { value: undefined, label: t('common.all') },
                ...(isAdmin ? ADMIN_TYPES : MEMBER_TYPES).map(value => ({ value, label: t(`history.type.${value}`) })),
              ]}
              value={type}
              onChange={setType}
            />
          </>
        }
        empty={empty}
      />
    </Screen>
  );
}
