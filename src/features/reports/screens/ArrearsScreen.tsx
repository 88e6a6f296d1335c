import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArrearsReport } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { Avatar, ItemRow, PagedList, SummaryCard, useFormat, useIsLargeText, usePageItems } from '../../../ui';
import { getArrearsQuery } from '../api';
import { AmountChart } from '../components/AmountChart';
import { CutoffFilter } from '../components/CutoffFilter';
import { ReportScreen } from '../components/ReportScreen';
import { getCutoff } from '../reportDates';

export function ArrearsScreen({ route }: ScreenProps<'ArrearsReport'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { formatMoney, getToday } = useFormat();
  const [cutoff, setCutoff] = useState(getCutoff(route.params.period, getToday()));
  const query = useInfiniteQuery(getArrearsQuery(useActiveMembership().orgId, cutoff.date));
  const members = usePageItems(query.data);
  const report = members.length > 0 ? query.data?.pages[0] : undefined;
  return (
    <ReportScreen name="arrears" dates={{ date: cutoff.date }} canExport={Boolean(report)}>
      <PagedList
        query={query}
        items={members}
        getKey={member => member.userId}
        getSectionTitle={() => t('reports.arrears.members')}
        renderItem={({ userId, displayName, amountPaise, overdueDays }) => (
          <ItemRow
            title={displayName}
            subtitle={t('reports.arrears.oldestDue', { count: overdueDays })}
            leading={!isLargeText && <Avatar name={displayName} />}
            amount={formatMoney(amountPaise)}
            onPress={() => navigation.navigate('MemberBalances', { userId })}
          />
        )}
        header={
          <>
            <CutoffFilter cutoff={cutoff} onChange={setCutoff} />
            {report && <ArrearsSummary report={report} date={cutoff.date} />}
          </>
        }
        empty={{
          icon: 'check-circle-outline',
          tone: 'success',
          title: t('reports.arrears.emptyTitle'),
          message: t('reports.arrears.emptyMessage'),
        }}
      />
    </ReportScreen>
  );
}

function ArrearsSummary({ report, date }: { report: ArrearsReport; date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  return (
    <>
      <SummaryCard
        label={t('reports.term.overdue')}
        amount={formatMoney(report.totalPaise)}
        caption={t('reports.arrears.caption', { count: report.memberCount, date: formatDate(date) })}
      />
      <AmountChart
        title={t('reports.arrears.byAge')}
        lines={report.buckets.map(({ minDays, maxDays, amountPaise, memberCount }, index) => ({
          label: t(maxDays === null ? 'reports.arrears.oldestAge' : 'reports.arrears.age', { minDays, maxDays }),
          amountPaise,
          caption: memberCount > 0 ? t('dues.memberCount', { count: memberCount }) : undefined,
          color: index === 0 ? 'accent' : 'danger',
        }))}
      />
    </>
  );
}
