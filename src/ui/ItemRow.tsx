import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { css } from 'styled-components/native';
import { type ColorName, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Pill, type PillProps } from './Pill';
import { AmountText, Text } from './Text';
import { Touchable } from './Touchable';
import { Card, Column, Divider } from './layout';
import { useIsLargeText } from './useIsLargeText';

// The screen's gutters, the row's padding and gaps, and a leading tile.
const CHROME_WIDTH = 128;
// Fits a word of about 13 letters.
const MIN_TITLE_WIDTH = 112;
const AMOUNT_CHARACTER_WIDTH = 9.5;
const PILL_CHARACTER_WIDTH = 6;
const PILL_PADDING_WIDTH = 27;
// Devanagari signs that sit above or below a letter.
const ZERO_WIDTH_MARKS = /[\u0900-\u0902\u093C\u0941-\u0948\u094D]/g;

export interface ItemRowProps {
  title: string;
  subtitle?: string | null;
  /** Usually an `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  amount?: string;
  amountColor?: ColorName;
  status?: PillProps | null;
  /** Without it, a pressable row that has no amount or status shows a chevron. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** The amount and status move under the title when they would leave it too narrow. */
export function ItemRow(props: ItemRowProps): ReactElement {
  const { title, subtitle, leading, amount, amountColor, status, trailing, onPress } = props;
  const hasFigures = Boolean(amount ?? status);
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = isLargeText || (width - CHROME_WIDTH) / fontScale - estimateFiguresWidth(props) < MIN_TITLE_WIDTH;
  const lineLimit = isLargeText ? 5 : 2;
  const figures = (
    <>
      {amount ? <AmountText color={amountColor}>{amount}</AmountText> : null}
      {status && <Pill {...status} />}
    </>
  );
  const content = (
    <>
      {leading}
      <Column $fill>
        <Text variant="strong" numberOfLines={lineLimit}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="secondaryText" numberOfLines={lineLimit}>
            {subtitle}
          </Text>
        ) : null}
        {hasFigures && isStacked && <StackedFigures>{figures}</StackedFigures>}
      </Column>
      {hasFigures && !isStacked && <SideFigures>{figures}</SideFigures>}
      {trailing === undefined && onPress && !hasFigures ? (
        <Icon name="chevron-right" color="secondaryText" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? <PressableBody onPress={() => onPress()}>{content}</PressableBody> : <Body>{content}</Body>;
}

/** An estimate from character counts, because measuring would render each row of a list twice. */
function estimateFiguresWidth({ amount = '', status }: ItemRowProps): number {
  const pillWidth = status
    ? status.label.replace(ZERO_WIDTH_MARKS, '').length * PILL_CHARACTER_WIDTH + PILL_PADDING_WIDTH
    : 0;
  return Math.max(amount.length * AMOUNT_CHARACTER_WIDTH, pillWidth);
}

/** A card of a few rows with dividers between them. A list that can grow needs `PagedList`. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card $flush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const rowStyle = css`
  min-height: ${sizes.row}px;
  padding: ${spacing.md}px ${spacing.lg}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;

const Body = styled.View`
  ${rowStyle}
`;

const PressableBody = styled(Touchable)`
  ${rowStyle}
`;

const StackedFigures = styled.View`
  margin-top: ${spacing.xs}px;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  gap: ${spacing.xs}px ${spacing.sm}px;
`;

const SideFigures = styled.View`
  max-width: 50%;
  align-items: flex-end;
  gap: 3px;
`;
