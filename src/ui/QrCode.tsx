import type { ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';
import styled, { useTheme } from 'styled-components/native';
import { getColor, radii, spacing } from '../theme';

const SIZE = 168;

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <QuietZone accessible role="img" aria-label={label}>
      <QRCode value={value} size={SIZE} color={colors.brandStart} backgroundColor={colors.onBrand} />
    </QuietZone>
  );
}

const QuietZone = styled.View`
  padding: ${spacing.xl}px;
  border-radius: ${radii.card}px;
  background-color: ${getColor('onBrand')};
`;
