import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, type ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../services';
import { getColor, radii, shadows, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Row } from './layout';
import { useIsLargeText } from './useIsLargeText';

// Fits inside a dialog, the narrowest container of chips.
const MAX_CHIP_WIDTH_RATIO = 0.76;

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoicesProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({ label, choices, value, onChange }: ChoicesProps<Value>): ReactElement {
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  return (
    <Track role="radiogroup" aria-label={label} $wrap={isLargeText}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Segment
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            $isSelected={isSelected}
            style={isSelected && shadows.raised}
            onPress={() => {
              haptics.trigger('selection');
              onChange(choice.value);
            }}
          >
            <Text variant="label" color={isSelected ? 'text' : 'secondaryText'} align="center">
              {choice.label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  onPress(): void;
}

export function Chip({ label, isSelected = false, role = 'button', onLayout, onPress }: ChipProps): ReactElement {
  const maxWidth = useWindowDimensions().width * MAX_CHIP_WIDTH_RATIO;
  return (
    <ChipBody
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: 6, bottom: 6 }}
      $isSelected={isSelected}
      style={{ maxWidth }}
      onLayout={onLayout}
      onPress={() => onPress()}
    >
      <Text variant="label" font="medium" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </ChipBody>
  );
}

/** One line of chips that scrolls to the screen's edges, and keeps the selected chip in view. */
export function ChipGroup<Value>({ label, choices, value, onChange }: ChoicesProps<Value>): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const { width } = useWindowDimensions();
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[choices.find(choice => choice.value === value)?.label ?? ''] ?? 0;
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2), animated: false });
  }, [selectedCenter, width]);
  return (
    <ChipScroller ref={scroller} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <ChipRow role="radiogroup" aria-label={label} $gap="sm">
        {choices.map(choice => (
          <Chip
            key={choice.label}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipCenters(centers => ({ ...centers, [choice.label]: layout.x + layout.width / 2 }))
            }
            role="radio"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ChipRow>
    </ChipScroller>
  );
}

const Track = styled.View<{ $wrap: boolean }>`
  flex-direction: row;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  padding: ${spacing.xs}px;
  border-radius: ${radii.field}px;
  background-color: ${getColor('inset')};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  min-height: 36px;
  padding: 2px ${spacing.sm}px;
  border-radius: 11px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.raised : 'transparent')};
  justify-content: center;
`;

const ChipScroller = styled(ScrollView)`
  flex-grow: 0;
  flex-shrink: 0;
  margin: -6px -${spacing.lg}px;
`;

const ChipRow = styled(Row)`
  padding: 6px ${spacing.lg}px;
`;

const ChipBody = styled(Touchable)<{ $isSelected: boolean }>`
  min-height: 36px;
  padding: 2px ${spacing.lg}px;
  border: 1px solid ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.border)};
  border-radius: ${radii.summary}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.surface)};
  justify-content: center;
`;
