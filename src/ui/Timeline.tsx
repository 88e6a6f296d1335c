import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { type ColorName, getColor, spacing, type Tone, toneColorNames } from '../theme';
import { Text } from './Text';
import { Card, Column, Row } from './layout';

export interface TimelineStep {
  title: string;
  subtitle: string;
  tone: Tone;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <Card>
      {steps.map(({ title, subtitle, tone }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} accessible $align="stretch" $gap="md">
            <Column $align="center">
              <Dot $color={toneColorNames[tone].foreground} />
              {!isLast && <Line />}
            </Column>
            <StepText $fill $isLast={isLast}>
              <Text variant="strong">{title}</Text>
              <Text variant="secondary" color="secondaryText">
                {subtitle}
              </Text>
            </StepText>
          </Row>
        );
      })}
    </Card>
  );
}

const Dot = styled.View<{ $color: ColorName }>`
  width: 12px;
  height: 12px;
  margin: ${spacing.xs}px 0px;
  border-radius: 6px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Line = styled.View`
  flex: 1;
  width: 2px;
  background-color: ${getColor('border')};
`;

const StepText = styled(Column)<{ $isLast: boolean }>`
  padding-bottom: ${({ $isLast }) => ($isLast ? 0 : spacing.md)}px;
`;
