import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { getColor, radii, shadows, spacing } from '../../../theme';
import { BrandBackground, Column, Text } from '../../../ui';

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
      <Column $gap="xs">
        <Text variant="heading" color="onBrand" align="center" role="heading">
          {title}
        </Text>
        <Text color="brandLabel" align="center">
          {subtitle}
        </Text>
      </Column>
      {children}
    </Body>
  );
}

const Body = styled.View`
  padding: ${spacing.xl}px ${spacing.lg}px;
  border-radius: ${radii.summary}px;
  background-color: ${getColor('brandStart')};
  align-items: center;
  gap: ${spacing.md}px;
  overflow: hidden;
`;
