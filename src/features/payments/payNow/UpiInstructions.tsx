import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import styled, { useTheme } from 'styled-components/native';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { getColor, radii, spacing } from '../../../theme';
import { Button, Card, Detail, Row, Text, toAmountText, useToast } from '../../../ui';
import { createUpiUri } from './upi';

const QR_CODE_SIZE = 148;

/** Payment apps commonly refuse links to personal UPI ids, so the member copies the id or scans the code. */
export function UpiInstructions({ upiId, amountPaise }: { upiId: string; amountPaise: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const { organization } = useActiveMembership();
  const toast = useToast();

  function copyText(text: string): void {
    clipboard.copyText(text);
    toast.showSuccess(t('common.copied'));
  }

  return (
    <>
      <Card $gap="md">
        <Detail label={t('payments.payNow.upiId')} value={upiId} />
        <Row $wrap $gap="sm">
          <Button
            isCompact
            variant="tonal"
            icon="content-copy"
            label={t('payments.payNow.copyUpiId')}
            onPress={() => copyText(upiId)}
          />
          {amountPaise > 0 && (
            <Button
              isCompact
              variant="tonal"
              label={t('payments.payNow.copyAmount')}
              onPress={() => copyText(toAmountText(amountPaise))}
            />
          )}
        </Row>
        <Text variant="secondary" color="secondaryText">
          {t('payments.payNow.steps')}
        </Text>
      </Card>
      <Card $gap="sm" $align="center">
        <Text variant="label">{t('payments.payNow.scan')}</Text>
        <QuietZone accessible role="img" aria-label={t('payments.payNow.qrCode')}>
          <QRCode
            value={createUpiUri(upiId, organization.name, amountPaise)}
            size={QR_CODE_SIZE}
            color={colors.viewerBackground}
            backgroundColor={colors.onBrand}
          />
        </QuietZone>
      </Card>
    </>
  );
}

// Scanners need dark modules on white in both themes.
const QuietZone = styled.View`
  padding: ${spacing.lg}px;
  border-radius: ${radii.field}px;
  background-color: ${getColor('onBrand')};
`;
