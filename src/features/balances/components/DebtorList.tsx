import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Debtor } from '../../../api';
import { useActiveMembership } from '../../../session';
import { spacing } from '../../../theme';
import {
  Button,
  ChipGroup,
  Column,
  IconButton,
  ItemRow,
  PagedList,
  Row,
  SummaryCard,
  useFormat,
  usePageItems,
} from '../../../ui';
import { useReminder } from '../../dues';
import { getDashboardQuery } from '../../home';
import { MemberField } from '../../organizations';
import { DEBTOR_SORTS, type DebtorSort, getDebtorsQuery } from '../api';

/** Who owes the organization. */
export function DebtorList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId } = useActiveMembership();
  const { formatMoney } = useFormat();
  const [sort, setSort] = useState<DebtorSort>('amount');
  const query = useInfiniteQuery(getDebtorsQuery(orgId, sort));
  const debtors = usePageItems(query.data);
  const totals = useQuery(getDashboardQuery(orgId)).data?.admin;
  const header = (
    <>
      {totals && (
        <SummaryCard
          label={t('balances.owedToGroup')}
          amount={formatMoney(totals.outstandingPaise)}
          caption={
            totals.overduePaise > 0
              ? t('balances.overdueAmount', { amount: formatMoney(totals.overduePaise) })
              : undefined
          }
          button={
            <Button
              isCompact
              variant="accent"
              label={t('balances.allDues')}
              onPress={() => navigation.navigate('Dues')}
            />
          }
        />
      )}
      <MemberField
        label={t('balances.anyMember')}
        value=""
        isEligible={() => true}
        onChange={userId => navigation.navigate('MemberBalances', { userId })}
      />
      {(!query.data || debtors.length > 0) && (
        <ChipGroup
          label={t('balances.sortLabel')}
          choices={DEBTOR_SORTS.map(value => ({ value, label: t(`balances.sort.${value}`) }))}
          value={sort}
          onChange={setSort}
        />
      )}
    </>
  );
  return (
    <PagedList
      query={query}
      items={debtors}
      getKey={debtor => debtor.userId}
      renderItem={debtor => <DebtorRow debtor={debtor} />}
      header={header}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('balances.noDebtorsTitle'),
        message: t('balances.noDebtorsMessage'),
        action: { label: t('dues.addDue'), onPress: () => navigation.navigate('DueForm') },
      }}
    />
  );
}

function DebtorRow({ debtor }: { debtor: Debtor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const sendReminder = useReminder();
  const { userId, displayName: name, phone, openPaise, overduePaise } = debtor;
  const details = [
    debtor.status === 'deactivated' && t('organizations.status.deactivated'),
    overduePaise > 0
      ? t('balances.overdueAmount', { amount: formatMoney(overduePaise) })
      : t('balances.nothingOverdue'),
  ];
  return (
    <DebtorBody>
      <Column $fill>
        <ItemRow
          title={name}
          subtitle={details.filter(Boolean).join(' · ')}
          amount={formatMoney(openPaise)}
          amountColor={overduePaise > 0 ? 'danger' : 'text'}
          onPress={() => navigation.navigate('MemberBalances', { userId })}
        />
      </Column>
      <IconButton
        icon="bell-outline"
        color="primary"
        label={t('balances.remindMember', { name })}
        onPress={() => sendReminder({ name, phone, amountPaise: openPaise })}
      />
    </DebtorBody>
  );
}

const DebtorBody = styled(Row)`
  padding-right: ${spacing.md}px;
`;
