import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { type ColorName, type Tone, toneColorNames } from '../theme';
import { DEVANAGARI_PATTERN, Text } from './Text';

const TONES: Tone[] = ['warning', 'info', 'success', 'primary'];
const TEXT_VARIANTS = [
  { minSize: 80, variant: 'headline' },
  { minSize: 56, variant: 'heading' },
  { minSize: 36, variant: 'label' },
] as const;
const SOLID_COLORS = { foreground: 'onPrimary', tint: 'primary' } as const;

export interface AvatarProps {
  name: string;
  photoUri?: string | null;
  size?: number;
  /** Marks the active group. */
  isSolid?: boolean;
}

export function Avatar({ name, photoUri, size = 40, isSolid = false }: AvatarProps): ReactElement {
  const tone = TONES[sumBy([...name], character => character.charCodeAt(0)) % TONES.length] ?? 'primary';
  const { foreground, tint } = isSolid ? SOLID_COLORS : toneColorNames[tone];
  const initials = name
    .trim()
    // Two Devanagari initials read as a word.
    .split(/\s+/, DEVANAGARI_PATTERN.test(name) ? 1 : 2)
    .map(word => [...word][0])
    .join('');
  return (
    <Circle aria-hidden $size={size} $tint={tint}>
      {photoUri ? (
        <Photo source={{ uri: photoUri }} />
      ) : (
        <Text
          variant={TEXT_VARIANTS.find(({ minSize }) => size >= minSize)?.variant ?? 'pill'}
          color={foreground}
          allowFontScaling={false}
        >
          {initials.toUpperCase()}
        </Text>
      )}
    </Circle>
  );
}

const Circle = styled.View<{ $size: number; $tint: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
  align-items: center;
  justify-content: center;
  overflow: hidden;
`;

const Photo = styled.Image`
  width: 100%;
  height: 100%;
`;
