import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { getCurrencySymbol } from '../../../lib/money';
import { Input, type InputProps, Text, useAmountGrouping, useFormat } from '../../../ui';

const MAX_NARROW_TEXT_LENGTH = 6;
// In dp at a font scale of 1.
const NARROW_WIDTH = 108;
const WIDE_WIDTH = 200;

type CashInputProps = Pick<InputProps, 'label' | 'value' | 'hasError' | 'autoFocus' | 'onChangeText'>;

/** An amount input that fits in a list row, and widens for a long amount. */
export function CashInput(props: CashInputProps): ReactElement {
  const { currency } = useFormat();
  const { fontScale } = useWindowDimensions();
  const groupingProps = useAmountGrouping(props);
  const isWide = (groupingProps.value ?? '').length > MAX_NARROW_TEXT_LENGTH;
  return (
    <Body $width={(isWide ? WIDE_WIDTH : NARROW_WIDTH) * fontScale}>
      <Input
        {...props}
        {...groupingProps}
        selectTextOnFocus
        keyboardType="decimal-pad"
        maxLength={14}
        leading={<Text variant="strong">{getCurrencySymbol(currency)}</Text>}
      />
    </Body>
  );
}

const Body = styled.View<{ $width: number }>`
  width: ${({ $width }) => $width}px;
  max-width: 100%;
`;
