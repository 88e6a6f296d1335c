import type { ReactElement } from 'react';
import styled, { ThemeProvider } from 'styled-components/native';
import { type ColorName, type ColorScheme, getColor, radii, spacing, themes } from '../../../theme';
import { CheckMark, Text, Touchable } from '../../../ui';

interface ThemeOptionProps {
  label: string;
  /** The preview shows these side by side. */
  schemes: readonly ColorScheme[];
  isSelected: boolean;
  onPress(): void;
}

export function ThemeOption({ label, schemes, isSelected, onPress }: ThemeOptionProps): ReactElement {
  return (
    <Body role="radio" aria-label={label} aria-checked={isSelected} onPress={() => onPress()}>
      <Frame $isSelected={isSelected}>
        {schemes.map(scheme => (
          <ThemeProvider key={scheme} theme={themes[scheme]}>
            <PreviewScreen>
              <PreviewBlock $color="brandEnd" $height={34} />
              <PreviewBlock $color="inset" $height={16} />
              <PreviewBlock $color="inset" $height={16} />
              <PreviewBlock $color="primary" $height={12} />
            </PreviewScreen>
          </ThemeProvider>
        ))}
      </Frame>
      <CheckMark isChecked={isSelected} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Body>
  );
}

const Body = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 6px;
`;

const Frame = styled.View<{ $isSelected: boolean }>`
  align-self: stretch;
  flex-direction: row;
  border: 2px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'border']};
  border-radius: ${radii.field}px;
  overflow: hidden;
`;

const PreviewScreen = styled.View`
  flex: 1;
  padding: ${spacing.md}px ${spacing.sm}px;
  background-color: ${getColor('background')};
  gap: 6px;
`;

const PreviewBlock = styled.View<{ $color: ColorName; $height: number }>`
  height: ${({ $height }) => $height}px;
  border-radius: 6px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
