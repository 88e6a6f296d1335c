import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Button, Card, Column, Detail, QrCode, Text, toAmountText, useCopyText } from '../../../ui';
import { createUpiUri } from './upi';

/** Payment apps commonly refuse links to personal UPI ids, so the member copies the id or scans the code. */
export function UpiInstructions({ upiId, amountPaise }: { upiId: string; amountPaise: number }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { organization } = useActiveMembership();
  return (
    <>
      <Card $gap="md">
        <Detail label={t('payments.payNow.upiId')} value={upiId} />
        <Column $gap="sm">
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
              icon="content-copy"
              label={t('payments.payNow.copyAmount')}
              onPress={() => copyText(toAmountText(amountPaise))}
            />
          )}
        </Column>
        <Text variant="secondary" color="secondaryText">
          {t('payments.payNow.steps')}
        </Text>
      </Card>
      <Card $gap="sm" $align="center">
        <Text variant="label">{t('payments.payNow.scan')}</Text>
        <QrCode value={createUpiUri(upiId, organization.name, amountPaise)} label={t('payments.payNow.qrCode')} />
      </Card>
    </>
  );
}
