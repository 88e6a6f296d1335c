import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { type ColorName, getColor, radii, shadows, spacing } from '../theme';
import { type Figure, FigureRow } from './Section';
import { AmountText, Text } from './Text';
import { BrandBackground } from './brand';
import { Row } from './layout';

const LONG_AMOUNT_LENGTH = 12;

interface SummaryCardProps {
  label: string;
  amount: string;
  /** Sits in the top right corner. */
  cornerButton?: ReactNode;
  /** Sits beside the amount. */
  button?: ReactNode;
  caption?: string;
  figures?: Figure[];
  children?: ReactNode;
}

/** A screen's headline figure, on the brand gradient. */
export function SummaryCard({ label, amount, caption, figures, ...props }: SummaryCardProps): ReactElement {
  return (
    <Body style={shadows.floating}>
      <BrandBackground markSize={180} />
      <Label variant="secondary" color="brandLabel">
        {label}
      </Label>
      <Row $wrap $justify="space-between" $gap="sm">
        <AmountText
          role="heading"
          aria-label={`${label} ${amount}`}
          variant={amount.length > LONG_AMOUNT_LENGTH ? 'title' : 'headline'}
          color="onBrand"
        >
          {amount}
        </AmountText>
        {props.button}
      </Row>
      {props.children}
      {caption ? (
        <Text variant="secondary" color="brandLabel">
          {caption}
        </Text>
      ) : null}
      {figures && (
        <Figures>
          <FigureRow isOnBrand figures={figures} />
        </Figures>
      )}
      <Corner>{props.cornerButton}</Corner>
    </Body>
  );
}

/** Decorative: the figures that it depicts must also be given as text. */
export function ProgressBar({ fraction, isOnBrand = false }: { fraction: number; isOnBrand?: boolean }): ReactElement {
  return (
    <Bar aria-hidden $color={isOnBrand ? 'brandOverlay' : 'inset'}>
      <Bar $color={isOnBrand ? 'accent' : 'primary'} style={{ width: `${Math.min(1, fraction || 0) * 100}%` }} />
    </Bar>
  );
}

const Body = styled.View`
  padding: ${spacing.lg}px 18px;
  border-radius: ${radii.summary}px;
  background-color: ${getColor('brandStart')};
  gap: 6px;
  overflow: hidden;
`;

// Leaves room for the corner button.
const Label = styled(Text)`
  margin-right: ${spacing.xxl}px;
`;

const Corner = styled.View`
  position: absolute;
  top: 0px;
  right: ${spacing.sm}px;
`;

const Figures = styled.View`
  margin-top: 6px;
  padding-top: ${spacing.md}px;
  border-top-width: 1px;
  border-color: ${getColor('brandOverlay')};
`;

const Bar = styled.View<{ $color: ColorName }>`
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
