import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresetRange } from '../../../lib/periods';
import { useActiveMembership } from '../../../session';
import {
  Header,
  IconTile,
  ItemRow,
  MissingData,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  StaleDataNotice,
  SummaryCard,
  useFormat,
} from '../../../ui';
import { getReceiptsQuery } from '../api';
import { AnnualStatementRow } from '../components/AnnualStatementRow';
import { Glossary } from '../components/Glossary';
import { HeadlineTiles } from '../components/HeadlineTiles';
import { useHasLoans } from '../useHasLoans';
import { usePeriod } from '../usePeriod';

const REPORTS = [
  { name: 'collections', route: 'CollectionsReport', icon: 'chart-bar', isAdminOnly: true },
  { name: 'arrears', route: 'ArrearsReport', icon: 'clock-alert-outline', isAdminOnly: true },
  { name: 'loans', route: 'LoansReport', icon: 'hand-coin-outline', isAdminOnly: true },
  { name: 'receipts-and-payments', route: 'ReceiptsReport', icon: 'swap-vertical', isAdminOnly: false },
  { name: 'balance-sheet', route: 'BalanceSheet', icon: 'scale-balance', isAdminOnly: false },
  { name: 'attendance', route: 'AttendanceReport', icon: 'account-check-outline', isAdminOnly: true },
] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { formatMoney, getToday } = useFormat();
  const { orgId, isAdmin } = useActiveMembership();
  const { period, range, rangeText, periodFilter } = usePeriod({
    name: 'thisYear',
    ...getPresetRange('thisYear', getToday()),
  });
  // The tiles have queries of their own.
  const refetch = (): Promise<void> => queryClient.refetchQueries({ queryKey: [orgId], type: 'active' });
  const query = { ...useQuery(getReceiptsQuery(orgId, range)), refetch };
  const report = query.data;
  const hasLoans = useHasLoans();
  const reports = REPORTS.filter(({ name, isAdminOnly }) => (name === 'loans' ? hasLoans : isAdmin || !isAdminOnly));
  return (
    <Screen header={<Header title={t('reports.title')} />}>
      <ScrollContent onRefresh={refetch}>
        <StaleDataNotice query={query} />
        {periodFilter}
        {report ? (
          <SummaryCard
            label={t('reports.funds')}
            amount={formatMoney(report.closing.totalPaise)}
            caption={rangeText}
            figures={[
              { label: t('reports.term.receipts'), value: formatMoney(report.receiptsPaise) },
              { label: t('reports.term.payments'), value: formatMoney(report.paymentsPaise) },
            ]}
          />
        ) : (
          <MissingData query={query} skeletonRowCount={3} />
        )}
        <HeadlineTiles period={period} range={range} />
        <Section title={t('reports.details')}>
          <RowGroup>
            {reports.map(({ name, route, icon }) => (
              <ItemRow
                key={name}
                title={t(`reports.${name}.title`)}
                subtitle={t(`reports.${name}.subtitle`)}
                leading={<IconTile name={icon} />}
                onPress={() => navigation.navigate(route, { period })}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('reports.documents')}>
          <RowGroup>
            <AnnualStatementRow />
            <ItemRow
              title={t('reports.passbook.title')}
              subtitle={t('reports.passbook.subtitle')}
              leading={<IconTile name="book-account-outline" />}
              onPress={() => navigation.navigate('Passbook')}
            />
          </RowGroup>
        </Section>
        <Glossary terms={['savings', 'surplus']} />
      </ScrollContent>
    </Screen>
  );
}
