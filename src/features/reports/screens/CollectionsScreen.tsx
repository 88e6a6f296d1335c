import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionBucket, CollectionsReport } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { BarChart, Card, EmptyState, Section, SummaryCard, useFormat } from '../../../ui';
import { getCollectionsQuery } from '../api';
import { ComparisonChart } from '../components/ComparisonChart';
import { Glossary } from '../components/Glossary';
import { ReportBody, ReportScreen } from '../components/ReportScreen';
import { formatPercent, getPayablePaise } from '../figures';
import { usePeriod } from '../usePeriod';

const BUCKET_PATTERNS = { day: 'd LLL', week: 'd LLL', month: 'LLL', year: 'yyyy' };

const hasAmounts = ({ totals, categories }: CollectionsReport): boolean =>
  totals.duePaise > 0 || categories.some(category => category.collectedPaise !== 0);

export function CollectionsScreen({ route }: ScreenProps<'CollectionsReport'>): ReactElement {
  const { t } = useTranslation();
  const { range, rangeText, periodFilter } = usePeriod(route.params.period);
  const query = useQuery(getCollectionsQuery(useActiveMembership().orgId, range));
  return (
    <ReportScreen name="collections" dates={range} canExport={Boolean(query.data && hasAmounts(query.data))}>
      <ReportBody query={query} filter={periodFilter}>
        {report =>
          hasAmounts(report) ? (
            <Collections report={report} rangeText={rangeText} />
          ) : (
            <EmptyState
              icon="chart-bar"
              title={t('reports.collections.emptyTitle')}
              message={t('reports.collections.emptyMessage')}
            />
          )
        }
      </ReportBody>
    </ReportScreen>
  );
}

function Collections({ report, rangeText }: { report: CollectionsReport; rangeText: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPattern, formatDate, formatShortDate } = useFormat();
  const { totals, categories, buckets, bucketUnit } = report;
  const formatBucket = ({ startDate, endDate }: CollectionBucket): string =>
    startDate === endDate ? formatDate(startDate) : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
  return (
    <>
      <SummaryCard
        label={t('reports.term.collected')}
        amount={formatMoney(totals.collectedPaise)}
        caption={rangeText}
        figures={[
          { label: t('reports.term.due'), value: formatMoney(totals.duePaise) },
          { label: t('reports.term.paidShare'), value: formatPercent(totals.settledPaise, getPayablePaise(totals)) },
          { label: t('reports.term.unpaid'), value: formatMoney(totals.openPaise) },
          { label: t('reports.term.waived'), value: formatMoney(totals.waivedPaise) },
        ]}
      />
      <Section title={t(`reports.collections.bucketUnit.${bucketUnit}`)}>
        <ComparisonChart
          key={rangeText}
          series={[
            { label: t('reports.term.due'), color: 'chartBar' },
            { label: t('reports.term.collected'), color: 'primary' },
          ]}
          columns={buckets.map(bucket => ({
            key: bucket.startDate,
            label: formatPattern(bucket.startDate, BUCKET_PATTERNS[bucketUnit]),
            title: formatBucket(bucket),
            values: [bucket.duePaise, bucket.collectedPaise],
          }))}
          formatValue={formatMoney}
        />
      </Section>
      <Section title={t('reports.collections.byCategory')}>
        <Card>
          <BarChart
            bars={categories.map(figures => ({
              label: t(`dues.category.${figures.category}`),
              value: figures.collectedPaise,
              maxValue: figures.duePaise,
              valueText: formatMoney(figures.collectedPaise),
              caption: t('reports.collections.categoryCaption', {
                due: formatMoney(figures.duePaise),
                unpaid: formatMoney(figures.openPaise),
              }),
            }))}
          />
        </Card>
      </Section>
      <Glossary terms={['due', 'collected', 'paidShare']} />
    </>
  );
}
