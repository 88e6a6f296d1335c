import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeadAmount } from '../../../api';
import type { ColorName } from '../../../theme';
import { AmountText, BarChart, Card, Divider, Row, Section, Text, useFormat } from '../../../ui';

export interface AmountLine {
  label: string;
  amountPaise: number;
  caption?: string;
  color?: ColorName;
}

interface AmountChartProps {
  title: string;
  lines: AmountLine[];
  totalPaise?: number;
  totalLabel?: string;
}

/** A titled card with a bar for each amount, above their total. */
export function AmountChart({ title, lines, totalPaise, totalLabel }: AmountChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const bars = lines.map(({ amountPaise, ...line }) => ({
    ...line,
    value: amountPaise,
    valueText: formatMoney(amountPaise),
  }));
  return (
    <Section title={title}>
      <Card $gap="lg">
        {bars.length > 0 ? <BarChart bars={bars} /> : <Text color="secondaryText">{t('reports.noAmounts')}</Text>}
        {totalPaise !== undefined && bars.length > 0 && (
          <>
            <Divider />
            <Row accessible $wrap $justify="space-between" $gap="xs">
              <Text variant="strong">{totalLabel ?? t('reports.total')}</Text>
              <AmountText variant="section">{formatMoney(totalPaise)}</AmountText>
            </Row>
          </>
        )}
      </Card>
    </Section>
  );
}

export function useHeadLines(): (heads: HeadAmount[], color?: ColorName) => AmountLine[] {
  const { t } = useTranslation();
  return (heads, color) =>
    heads.map(({ head, amountPaise }) => ({ label: t(`reports.head.${head}`), amountPaise, color }));
}
