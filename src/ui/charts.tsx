import { type ComponentRef, type ReactElement, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { type ColorName, getColor, MAX_BAR_FONT_SCALE, sizes, spacing } from '../theme';
import { AmountText, Text } from './Text';
import { Touchable } from './Touchable';
import { Column, Row } from './layout';

const MAX_COLUMN_HEIGHT = 84;
const MIN_COLUMN_HEIGHT = 4;
const BAR_HEIGHT = 10;
const GROWING_CONTENT = { flexGrow: 1 };

export interface ChartColumn {
  key: string;
  label: string;
  /** The full label and the values, for a screen reader. */
  description: string;
  /** One for each series. A negative value is drawn as 0. */
  values: number[];
}

interface ColumnChartProps {
  columns: ChartColumn[];
  /** One for each series. Without it, only the selected column has the primary colour. */
  colors?: ColorName[];
  selectedKey?: string;
  /** Makes the columns pressable, and the chart scroll when they do not fit. */
  onSelect?(key: string): void;
}

export function ColumnChart({ columns, colors, selectedKey, onSelect }: ColumnChartProps): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const windowWidth = useWindowDimensions().width;
  const maxValue = Math.max(1, ...columns.flatMap(column => column.values));
  const cells = columns.map(({ key, label, description, values }) => {
    const isSelected = key === selectedKey;
    const content = (
      <>
        <Plot>
          {values.map((value, index) => (
            <VerticalBar
              key={index}
              $color={value > 0 ? (colors?.[index] ?? (isSelected ? 'primary' : 'chartBar')) : 'inset'}
              style={{ height: Math.max(MIN_COLUMN_HEIGHT, (value / maxValue) * MAX_COLUMN_HEIGHT) }}
            />
          ))}
        </Plot>
        <Text
          variant={isSelected ? 'pill' : 'caption'}
          color={isSelected ? 'text' : 'secondaryText'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </Text>
      </>
    );
    return onSelect ? (
      <PressableColumn
        key={key}
        role="radio"
        aria-checked={isSelected}
        aria-label={description}
        $isSelected={isSelected}
        onPress={() => onSelect(key)}
      >
        {content}
      </PressableColumn>
    ) : (
      <Column key={key} accessible $fill role="img" aria-label={description}>
        {content}
      </Column>
    );
  });

  function scrollToSelection(contentWidth: number): void {
    const selectedIndex = columns.findIndex(column => column.key === selectedKey);
    const selectedEnd = (contentWidth * (selectedIndex + 1)) / columns.length;
    scroller.current?.scrollTo({ x: Math.max(0, selectedEnd - windowWidth / 2), animated: false });
  }

  return onSelect ? (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      contentContainerStyle={GROWING_CONTENT}
      onContentSizeChange={scrollToSelection}
    >
      {cells}
    </ScrollView>
  ) : (
    <Row $align="flex-start" $gap="md">
      {cells}
    </Row>
  );
}

export interface ChartBar {
  label: string;
  /** A negative value is drawn as 0. */
  value: number;
  valueText: string;
  caption?: string;
  color?: ColorName;
  /** The value that fills the track. Defaults to the largest value of the chart. */
  maxValue?: number;
}

/** Horizontal bars, each under its label and value. */
export function BarChart({ bars }: { bars: ChartBar[] }): ReactElement {
  const largestValue = Math.max(...bars.map(bar => bar.value));
  return (
    <Column $gap="lg">
      {bars.map(({ label, value, valueText, caption, color = 'primary', maxValue = largestValue }) => (
        <Column
          key={label}
          accessible
          role="img"
          aria-label={[label, valueText, caption].filter(Boolean).join(', ')}
          $gap="xs"
        >
          <BarHeading $wrap $justify="space-between">
            <Text>{label}</Text>
            <AmountText>{valueText}</AmountText>
          </BarHeading>
          <Track>
            {value > 0 && (
              <HorizontalBar $color={color} style={{ width: `${(value / Math.max(value, maxValue)) * 100}%` }} />
            )}
          </Track>
          {caption ? (
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          ) : null}
        </Column>
      ))}
    </Column>
  );
}

const Plot = styled.View`
  height: ${MAX_COLUMN_HEIGHT}px;
  margin-bottom: ${spacing.xs}px;
  flex-direction: row;
  align-items: flex-end;
  justify-content: center;
  gap: 3px;
`;

const VerticalBar = styled.View<{ $color: ColorName }>`
  flex: 1;
  max-width: ${sizes.touchTarget}px;
  border-radius: 6px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const PressableColumn = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  min-width: ${sizes.touchTarget}px;
  padding: ${spacing.sm}px ${spacing.sm}px ${spacing.xs}px;
  border-radius: ${spacing.md}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.background : 'transparent')};
`;

const BarHeading = styled(Row)`
  column-gap: ${spacing.md}px;
`;

const Track = styled.View`
  height: ${BAR_HEIGHT}px;
  border-radius: ${BAR_HEIGHT / 2}px;
  background-color: ${getColor('inset')};
`;

const HorizontalBar = styled(Track)<{ $color: ColorName }>`
  min-width: ${BAR_HEIGHT}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
