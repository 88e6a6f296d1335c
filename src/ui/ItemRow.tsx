import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import { type ColorName, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Pill, type PillProps } from './Pill';
import { AmountText, Text } from './Text';
import { Touchable } from './Touchable';
import { Card, Column, Divider } from './layout';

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

export function ItemRow(props: ItemRowProps): ReactElement {
  const { title, subtitle, leading, amount, amountColor, status, trailing, onPress } = props;
  const hasFigures = Boolean(amount ?? status);
  const content = (
    <>
      {leading}
      <Column $fill>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {hasFigures && (
        <Figures>
          {amount ? <AmountText color={amountColor}>{amount}</AmountText> : null}
          {status && <Pill {...status} />}
        </Figures>
      )}
      {trailing === undefined && onPress && !hasFigures ? (
        <Icon name="chevron-right" color="secondaryText" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? <PressableBody onPress={() => onPress()}>{content}</PressableBody> : <Body>{content}</Body>;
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

const Figures = styled.View`
  max-width: 50%;
  align-items: flex-end;
  gap: 3px;
`;
