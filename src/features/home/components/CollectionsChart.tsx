import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { MonthlyCollection } from '../../../api';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../theme';
import { Card, Column, FigureRow, Row, Text, useFormat } from '../../../ui';
import { useMaskedMoney } from './amountPrivacy';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;

export function CollectionsChart({ collections }: { collections: MonthlyCollection[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatPattern } = useFormat();
  const formatAmount = useMaskedMoney();
  const maxPaise = Math.max(1, ...collections.map(({ amountPaise }) => amountPaise));
  const figures = [
    {
      label: t('home.monthsTotal', { monthCount: collections.length }),
      value: formatAmount(sumBy(collections, 'amountPaise')),
    },
    { label: t('history.period.thisMonth'), value: formatAmount(collections.at(-1)?.amountPaise ?? 0) },
  ];
  return (
    <Card $gap="md">
      <FigureRow figures={figures} />
      <Row $align="flex-end" $gap="md">
        {collections.map(({ month, amountPaise }, index) => {
          const isCurrent = index === collections.length - 1;
          return (
            <Column
              key={month}
              accessible
              $fill
              role="img"
              aria-label={`${formatMonth(month)} ${formatAmount(amountPaise)}`}
            >
              <Bar
                $isCurrent={isCurrent}
                $height={Math.max(MIN_BAR_HEIGHT, (amountPaise / maxPaise) * MAX_BAR_HEIGHT)}
              />
              <Text
                variant={isCurrent ? 'pill' : 'caption'}
                color={isCurrent ? 'text' : 'secondaryText'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatPattern(month, 'LLL')}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const Bar = styled.View<{ $isCurrent: boolean; $height: number }>`
  height: ${({ $height }) => $height}px;
  margin-bottom: ${spacing.xs}px;
  border-radius: ${spacing.sm}px;
  background-color: ${({ theme, $isCurrent }) => ($isCurrent ? theme.colors.primary : theme.colors.chartBar)};
`;
