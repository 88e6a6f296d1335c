import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { type ColorName, getColor, radii, spacing, type Tone, toneColorNames } from '../theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export interface PillProps {
  label: string;
  tone: Tone;
  maxFontSizeMultiplier?: number;
}

export function Pill({ label, tone, maxFontSizeMultiplier }: PillProps): ReactElement {
  const { foreground, tint } = toneColorNames[tone];
  return (
    <PillBody $tint={tint}>
      <Dot $color={foreground} />
      <Text variant="pill" color={foreground} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Text>
    </PillBody>
  );
}

/** Sits on its parent's top right corner. The parent's label must include the count. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  return count > 0 ? (
    <BadgeSlot aria-hidden>
      <BadgeBody>
        <Text variant="pill" color="onAccent" font="bold" maxFontSizeMultiplier={1.2}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </Text>
      </BadgeBody>
    </BadgeSlot>
  ) : null;
}

const PillBody = styled.View<{ $tint: ColorName }>`
  max-width: 100%;
  min-height: 22px;
  padding: 2px ${spacing.sm}px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
  flex-direction: row;
  align-items: center;
  gap: 5px;
`;

const Dot = styled.View<{ $color: ColorName }>`
  width: 6px;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

// Its own width keeps a long count from wrapping to the width of a small parent.
const BadgeSlot = styled.View`
  position: absolute;
  top: -5px;
  right: -31px;
  width: 40px;
  align-items: flex-start;
`;

const BadgeBody = styled.View`
  min-width: 20px;
  height: 20px;
  padding: 0px 5px;
  border-radius: ${radii.pill}px;
  background-color: ${getColor('accent')};
  align-items: center;
  justify-content: center;
`;
