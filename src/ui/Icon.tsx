import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { type ColorName, type Tone, toneColorNames } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ name, tone = 'primary', size = 40, isRound = false }: IconTileProps): ReactElement {
  const { foreground, tint } = toneColorNames[tone];
  return (
    <Tile $tint={tint} $size={size} $radius={size * (isRound ? 0.5 : 0.3)}>
      <Icon name={name} size={Math.round(size * 0.52)} color={foreground} />
    </Tile>
  );
}

const Tile = styled.View<{ $tint: ColorName; $size: number; $radius: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
  align-items: center;
  justify-content: center;
`;
