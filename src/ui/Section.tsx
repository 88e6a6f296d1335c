import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { type ColorName, spacing } from '../theme';
import { LinkButton } from './Button';
import type { Action } from './Notice';
import { AmountText, Text } from './Text';
import { Row } from './layout';

const MAX_FIGURES_PER_LINE = 3;

interface SectionProps {
  title: string;
  action?: Action | null;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <SectionBody>
      <TitleRow $wrap $justify="space-between">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {action && <LinkButton {...action} />}
      </TitleRow>
      {children}
    </SectionBody>
  );
}

interface DetailProps {
  label: string;
  value: string | null | undefined;
  trailing?: ReactNode;
}

/** A label above its value. Renders nothing without a value. */
export function Detail({ label, value, trailing }: DetailProps): ReactElement | null {
  return value ? (
    <Row $gap="xs">
      <Shrinkable>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text variant="strong">{value}</Text>
      </Shrinkable>
      {trailing}
    </Row>
  ) : null;
}

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** Labelled amounts side by side. They wrap when they do not fit, and four or more form two columns. */
export function FigureRow({ figures, isOnBrand = false }: { figures: Figure[]; isOnBrand?: boolean }): ReactElement {
  return (
    <Row $wrap $justify="space-between" $align="flex-start" $gap="md">
      {figures.map(({ label, value, color }) => (
        <FigureCell
          key={label}
          $isInGrid={figures.length > MAX_FIGURES_PER_LINE}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
        >
          <Text variant="caption" color={isOnBrand ? 'brandLabel' : 'secondaryText'}>
            {label}
          </Text>
          <AmountText variant="section" color={color ?? (isOnBrand ? 'onBrand' : 'text')}>
            {value}
          </AmountText>
        </FigureCell>
      ))}
    </Row>
  );
}

const SectionBody = styled.View`
  margin-top: ${spacing.xs}px;
  gap: ${spacing.sm}px;
`;

const TitleRow = styled(Row)`
  padding: 0px 2px;
  column-gap: ${spacing.md}px;
`;

const Shrinkable = styled.View`
  flex-shrink: 1;
`;

const FigureCell = styled(Shrinkable)<{ $isInGrid: boolean }>`
  ${({ $isInGrid }) => $isInGrid && 'min-width: 47%;'}
`;
