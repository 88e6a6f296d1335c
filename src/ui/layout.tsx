import styled from 'styled-components/native';
import { getColor, radii, shadows, spacing } from '../theme';

interface StackProps {
  $gap?: keyof typeof spacing;
  $align?: 'flex-start' | 'center' | 'flex-end' | 'stretch' | 'baseline';
  $justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
  /** Takes the remaining space of its parent. */
  $fill?: boolean;
}

export const Column = styled.View<StackProps>`
  gap: ${({ $gap }) => ($gap ? spacing[$gap] : 0)}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
  ${({ $fill }) => $fill && 'flex: 1; min-width: 0px;'}
`;

export const Row = styled(Column)<{ $wrap?: boolean }>`
  flex-direction: row;
  align-items: ${({ $align = 'center' }) => $align};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${getColor('border')};
`;

/** `$flush` removes the padding, for a card of rows. */
export const Card = styled(Column).attrs({ style: shadows.card })<{ $flush?: boolean }>`
  padding: ${({ $flush }) => ($flush ? 0 : spacing.lg)}px;
  border: 1px solid ${getColor('border')};
  border-radius: ${radii.card}px;
  background-color: ${getColor('surface')};
  overflow: hidden;
`;
