import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../../theme';
import { AmountText, Card, type ChartColumn, Column, ColumnChart, Row, Text } from '../../../ui';

interface ComparisonChartProps {
  series: { label: string; color: ColorName }[];
  /** Oldest first. `title` is the column's label in full. */
  columns: (Omit<ChartColumn, 'description'> & { title: string })[];
  formatValue(value: number): string;
}

/** Columns of several series. The legend gives the values of the selected column, at first the latest non-zero one. */
export function ComparisonChart({ series, columns, formatValue }: ComparisonChartProps): ReactElement | null {
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedColumn =
    columns.find(column => column.key === selectedKey) ??
    columns.filter(column => column.values.some(Boolean)).at(-1) ??
    columns[0];
  if (!selectedColumn) {
    return null;
  }
  const describeValues = (values: number[]): string[] =>
    series.map(({ label }, index) => `${label} ${formatValue(values[index] ?? 0)}`);
  return (
    <Card $gap="md">
      <Text variant="strong">{selectedColumn.title}</Text>
      <Row $wrap $gap="lg">
        {series.map(({ label, color }, index) => (
          <Column key={label} accessible>
            <Row $gap="xs">
              <Swatch $color={color} />
              <Text variant="caption" color="secondaryText">
                {label}
              </Text>
            </Row>
            <AmountText variant="section">{formatValue(selectedColumn.values[index] ?? 0)}</AmountText>
          </Column>
        ))}
      </Row>
      <ColumnChart
        columns={columns.map(column => ({
          ...column,
          description: [column.title, ...describeValues(column.values)].join(', '),
        }))}
        colors={series.map(({ color }) => color)}
        selectedKey={selectedColumn.key}
        onSelect={setSelectedKey}
      />
    </Card>
  );
}

const Swatch = styled.View<{ $color: ColorName }>`
  width: 10px;
  height: 10px;
  border-radius: 3px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
