import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanSummary, LoanTotals } from '../../../api';
import { useActiveMembership } from '../../../session';
import {
  ChipGroup,
  FloatingButton,
  Header,
  IconButton,
  IconTile,
  ItemRow,
  PagedList,
  Screen,
  SummaryCard,
  useFormat,
  usePageItems,
} from '../../../ui';
import { MemberAvatar, useDirectory } from '../../organizations';
import { getLoansQuery, getLoanTotalsQuery, type LoanFilter } from '../api';
import { getLoanPill, getLoanTitle, getTermsText } from '../describeLoan';

const FILTERS: LoanFilter[] = ['pending', 'active', 'overdue', 'ended'];

export function LoansScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, isAdmin } = useActiveMembership();
  const [filter, setFilter] = useState<LoanFilter>();
  const loansQuery = useInfiniteQuery(getLoansQuery(orgId, filter));
  const { data: totals, refetch: refetchTotals } = useQuery(getLoanTotalsQuery(orgId));
  const loans = usePageItems(loansQuery.data);
  const audience = isAdmin ? 'admin' : 'member';
  const choices = FILTERS.map(value => {
    const label = t(`loans.filter.${value}`);
    const count = totals?.[`${value}Count`];
    return { value, label: count ? `${label} · ${count}` : label };
  });
  const header = (filter !== undefined || loans.length > 0) && (
    <>
      {totals && totals.outstandingPaise + totals.interestPaidPaise > 0 && <TotalsCard totals={totals} />}
      <ChipGroup<LoanFilter | undefined>
        label={t('loans.filter.label')}
        choices={[{ value: undefined, label: t('common.all') }, ...choices]}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const calculatorButton = (
    <IconButton
      icon="calculator-variant-outline"
      label={t('loans.calculator.title')}
      onPress={() => navigation.navigate('LoanCalculator')}
    />
  );
  return (
    <Screen header={<Header title={t('loans.title')} trailing={calculatorButton} />}>
      <PagedList
        hasFloatingButton
        query={{ ...loansQuery, refetch: () => Promise.all([loansQuery.refetch(), refetchTotals()]) }}
        items={loans}
        getKey={loan => loan.id}
        renderItem={loan => <LoanRow loan={loan} />}
        header={header}
        empty={{
          icon: 'hand-coin-outline',
          title: t(filter ? 'loans.list.noMatchTitle' : 'loans.list.emptyTitle'),
          message: t(filter ? 'loans.list.noMatchMessage' : `loans.list.${audience}.emptyMessage`),
          action: filter && { label: t('common.seeAll'), onPress: () => setFilter(undefined) },
        }}
      />
      <FloatingButton label={t(`loans.list.${audience}.add`)} onPress={() => navigation.navigate('LoanForm')} />
    </Screen>
  );
}

function TotalsCard({ totals }: { totals: LoanTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const audience = useActiveMembership().isAdmin ? 'admin' : 'member';
  return (
    <SummaryCard
      label={t(`loans.list.${audience}.outstanding`)}
      amount={formatMoney(totals.outstandingPaise)}
      figures={[
        { label: t('loans.filter.overdue'), value: formatMoney(totals.overduePaise) },
        { label: t(`loans.list.${audience}.interest`), value: formatMoney(totals.interestPaidPaise) },
      ]}
    />
  );
}

function LoanRow({ loan }: { loan: LoanSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { isAdmin } = useActiveMembership();
  const photo = useDirectory({ isCacheOnly: true }).get(loan.borrowerUserId)?.photo;
  const status = getLoanPill(t, loan);
  const isActive = loan.state === 'active';
  return (
    <ItemRow
      title={isAdmin ? loan.borrowerName : (loan.purpose ?? getLoanTitle(t, loan))}
      subtitle={isActive ? t('loans.list.leftOf', { total: formatMoney(loan.principalPaise) }) : getTermsText(t, loan)}
      leading={
        isAdmin ? (
          <MemberAvatar name={loan.borrowerName} photo={photo} />
        ) : (
          <IconTile name="hand-coin-outline" tone={status.tone} />
        )
      }
      amount={formatMoney(isActive ? loan.outstandingPaise : loan.principalPaise)}
      status={status}
      onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
    />
  );
}
