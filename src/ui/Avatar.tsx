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
// Consonants joined by a virama, then one letter with its vowel signs.
const SYLLABLE_PATTERN = /^(?:.\u093C?\u094D)*.[\u0900-\u0903\u093A-\u094C]*/u;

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
          {getInitials(name)}
        </Text>
      )}
    </Circle>
  );
}

/** A Devanagari name gets its first syllable, because two initials would read as a word. */
function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, DEVANAGARI_PATTERN.test(name) ? 1 : 2)
    .map(word => SYLLABLE_PATTERN.exec(word)?.[0])
    .join('')
    .toUpperCase();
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
