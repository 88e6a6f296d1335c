import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme';

const DOT_ANGLES = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

interface MarkProps {
  size: number;
  dotColor?: ColorName;
  centerColor?: ColorName;
}

export function Mark({ size, dotColor = 'onBrand', centerColor = 'accent' }: MarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={16} fill={colors[centerColor]} />
        {DOT_ANGLES.map(angle => (
          <Circle key={angle} cx={38 * Math.cos(angle)} cy={38 * Math.sin(angle)} r={11} fill={colors[dotColor]} />
        ))}
      </Svg>
    </View>
  );
}

/** Fills its parent with the brand gradient and, given a size, a faint mark in the top right corner. */
export function BrandBackground({ markSize }: { markSize?: number }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.brandStart} />
            <Stop offset="1" stopColor={colors.brandEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {markSize ? (
        <Watermark $size={markSize}>
          <Mark size={markSize} centerColor="onBrand" />
        </Watermark>
      ) : null}
    </View>
  );
}

const Watermark = styled.View<{ $size: number }>`
  position: absolute;
  top: ${({ $size }) => -$size * 0.14}px;
  right: ${({ $size }) => -$size * 0.26}px;
  opacity: 0.08;
  transform: rotate(12deg);
`;
