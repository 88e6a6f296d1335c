import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoansReport, OutstandingLoan } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { Avatar, ItemRow, PagedList, SummaryCard, Text, useFormat, useIsLargeText, usePageItems } from '../../../ui';
import { getLoansReportQuery } from '../api';
import { AmountChart } from '../components/AmountChart';
import { CutoffFilter } from '../components/CutoffFilter';
import { ReportScreen } from '../components/ReportScreen';
import { formatRiskPercent } from '../figures';
import { getCutoff } from '../reportDates';

export function LoansReportScreen({ route }: ScreenProps<'LoansReport'>): ReactElement {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const [cutoff, setCutoff] = useState(getCutoff(route.params.period, getToday()));
  const query = useInfiniteQuery(getLoansReportQuery(useActiveMembership().orgId, cutoff.date));
  const loans = usePageItems(query.data);
  const report = loans.length > 0 ? query.data?.pages[0] : undefined;
  return (
    <ReportScreen name="loans" dates={{ date: cutoff.date }} canExport={Boolean(report)}>
      <PagedList
        query={query}
        items={loans}
        getKey={loan => loan.loanId}
        getSectionTitle={() => t('reports.loans.list')}
        renderItem={loan => <OutstandingLoanRow loan={loan} />}
        header={
          <>
            <CutoffFilter cutoff={cutoff} onChange={setCutoff} />
            {report && <PortfolioSummary report={report} date={cutoff.date} />}
          </>
        }
        empty={{
          icon: 'hand-coin-outline',
          title: t('reports.loans.emptyTitle'),
          message: t('reports.loans.emptyMessage'),
        }}
      />
    </ReportScreen>
  );
}

function PortfolioSummary({ report, date }: { report: LoansReport; date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { outstandingPaise, latePaise, atRiskPaise } = report;
  return (
    <>
      <SummaryCard
        label={t('reports.term.loans')}
        amount={formatMoney(outstandingPaise)}
        caption={t('reports.loans.caption', { count: report.loanCount, date: formatDate(date) })}
        figures={[
          { label: t('reports.term.atRisk'), value: formatRiskPercent(report) },
          { label: t('reports.term.overdue'), value: formatMoney(report.overduePaise) },
        ]}
      />
      <AmountChart
        title={t('reports.loans.byDelay')}
        lines={[
          { label: t('reports.loans.onTime'), amountPaise: outstandingPaise - latePaise - atRiskPaise },
          { label: t('reports.loans.late'), amountPaise: latePaise, color: 'accent' },
          { label: t('reports.loans.atRisk'), amountPaise: atRiskPaise, color: 'danger' },
        ]}
      />
      <Text variant="secondary" color="secondaryText">
        {t('reports.loans.riskNote')}
      </Text>
    </>
  );
}

function OutstandingLoanRow({ loan }: { loan: OutstandingLoan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { formatMoney } = useFormat();
  const { loanId, displayName, overdueDays } = loan;
  const isLate = overdueDays > 0;
  const delay = t('reports.loans.delay', { count: overdueDays });
  return (
    <ItemRow
      title={displayName}
      subtitle={
        isLate ? t('reports.loans.overdue', { amount: formatMoney(loan.overduePaise) }) : t('reports.loans.onTime')
      }
      leading={!isLargeText && <Avatar name={displayName} />}
      amount={formatMoney(loan.outstandingPaise)}
      status={isLate ? { label: delay, tone: loan.isAtRisk ? 'danger' : 'warning' } : null}
      onPress={() => navigation.navigate('LoanDetail', { loanId })}
    />
  );
}
