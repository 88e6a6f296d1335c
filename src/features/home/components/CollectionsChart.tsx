import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthlyCollection } from '../../../api';
import { Card, ColumnChart, FigureRow, useFormat } from '../../../ui';
import { useMaskedMoney } from './amountPrivacy';

export function CollectionsChart({ collections }: { collections: MonthlyCollection[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatPattern } = useFormat();
  const formatAmount = useMaskedMoney();
  const figures = [
    {
      label: t('home.monthsTotal', { monthCount: collections.length }),
      value: formatAmount(sumBy(collections, 'amountPaise')),
    },
    { label: t('common.period.thisMonth'), value: formatAmount(collections.at(-1)?.amountPaise ?? 0) },
  ];
  return (
    <Card $gap="md">
      <FigureRow figures={figures} />
      <ColumnChart
        columns={collections.map(({ month, amountPaise }) => ({
          key: month,
          label: formatPattern(month, 'LLL'),
          description: `${formatMonth(month)} ${formatAmount(amountPaise)}`,
          values: [amountPaise],
        }))}
        selectedKey={collections.at(-1)?.month}
      />
    </Card>
  );
}
