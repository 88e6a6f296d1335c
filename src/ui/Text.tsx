import { Children, type ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import styled from 'styled-components/native';
import { type ColorName, fonts, maxFontScales, typography } from '../theme';

type TextVariant = keyof typeof typography;
type FontName = keyof typeof fonts;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  font?: FontName;
  align?: 'left' | 'center' | 'right';
}

export const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

export function Text({ variant = 'body', color = 'text', font, align, ...props }: TextProps): ReactElement {
  const { size, lineHeight, font: variantFont } = typography[variant];
  // Inter has no Devanagari, and a fallback font would not take the weight of a named Inter file.
  const isDevanagari = Children.toArray(props.children).some(
    child => typeof child === 'string' && DEVANAGARI_PATTERN.test(child),
  );
  const { family, weight } = fonts[font ?? variantFont];
  return (
    <StyledText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      $color={color}
      $size={size}
      $lineHeight={isDevanagari ? Math.round(size * DEVANAGARI_LINE_HEIGHT_RATIO) : lineHeight}
      $font={isDevanagari ? `font-weight: ${weight};` : `font-family: ${family};`}
      $align={align}
    />
  );
}

/** Digits have equal widths, and a long amount shrinks instead of wrapping. */
export function AmountText(props: TextProps): ReactElement {
  return <TabularText variant="strong" font="bold" numberOfLines={1} adjustsFontSizeToFit {...props} />;
}

const StyledText = styled.Text<{
  $color: ColorName;
  $size: number;
  $lineHeight: number;
  $font: string;
  $align: TextProps['align'];
}>`
  ${({ $font }) => $font}
  ${({ $align }) => $align && `text-align: ${$align};`}
  color: ${({ theme, $color }) => theme.colors[$color]};
  font-size: ${({ $size }) => $size}px;
  line-height: ${({ $lineHeight }) => $lineHeight}px;
  flex-shrink: 1;
`;

const TabularText = styled(Text)`
  font-variant: tabular-nums;
`;
