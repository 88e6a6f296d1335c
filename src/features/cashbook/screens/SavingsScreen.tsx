import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import {
  Avatar,
  Header,
  ItemRow,
  PagedList,
  Screen,
  SearchField,
  SummaryCard,
  useDebouncedValue,
  useFormat,
  useIsLargeText,
  usePageItems,
} from '../../../ui';
import { getSavingsQuery, getTotalsQuery } from '../api';

export function SavingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId } = useActiveMembership();
  const { formatMoney } = useFormat();
  const isLargeText = useIsLargeText();
  const [searchText, setSearchText] = useState('');
  const query = useInfiniteQuery(getSavingsQuery(orgId, useDebouncedValue(searchText.trim()) || undefined));
  const { data: totals, refetch: refetchTotals } = useQuery(getTotalsQuery(orgId));
  const members = usePageItems(query.data);
  return (
    <Screen header={<Header title={t('cashbook.savings.title')} />}>
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchTotals()]) }}
        items={members}
        getKey={member => member.userId}
        renderItem={({ userId, displayName, memberNumber, status, savingsPaise }) => (
          <ItemRow
            title={displayName}
            subtitle={
              status === 'deactivated'
                ? t('organizations.status.deactivated')
                : t('cashbook.savings.memberNumber', { number: memberNumber })
            }
            leading={!isLargeText && <Avatar name={displayName} />}
            amount={formatMoney(savingsPaise)}
            amountColor={savingsPaise < 0 ? 'danger' : 'text'}
            onPress={() => navigation.navigate('MemberSavings', { userId })}
          />
        )}
        header={
          <>
            {totals && (
              <SummaryCard
                label={t('cashbook.savings.total')}
                amount={formatMoney(totals.savingsPaise)}
                caption={t('cashbook.savings.caption')}
              />
            )}
            <SearchField label={t('cashbook.savings.search')} value={searchText} onChangeText={setSearchText} />
          </>
        }
        empty={{
          icon: 'account-search-outline',
          title: t('cashbook.savings.noMatchTitle'),
          message: t('cashbook.savings.noMatchMessage'),
        }}
      />
    </Screen>
  );
}
