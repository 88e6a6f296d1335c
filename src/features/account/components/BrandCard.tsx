import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { getColor, radii, shadows, spacing } from '../../../theme';
import { BrandBackground, Column, Text } from '../../../ui';

// A name of 18 letters then fits on one line at 360 dp.
const MAX_TITLE_FONT_SCALE = 1.35;

interface BrandCardProps {
  image: ReactNode;
  title: string;
  subtitle: string | null;
  children?: ReactNode;
}

export function BrandCard({ image, title, subtitle, children }: BrandCardProps): ReactElement {
  return (
    <Body style={shadows.floating}>
      <BrandBackground markSize={180} />
      {image}
      <Titles $gap="xs">
        <Text
          variant="heading"
          color="onBrand"
          align="center"
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
        <Text color="brandLabel" align="center">
          {subtitle}
        </Text>
      </Titles>
      {children}
    </Body>
  );
}

const Titles = styled(Column)`
  align-self: stretch;
`;

const Body = styled.View`
  padding: ${spacing.xl}px ${spacing.lg}px;
  border-radius: ${radii.summary}px;
  background-color: ${getColor('brandStart')};
  align-items: center;
  gap: ${spacing.md}px;
  overflow: hidden;
`;
