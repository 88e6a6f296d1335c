import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import type { Tone } from '../../../theme';
import { AmountText, Column, type IconName, IconTile, Pill, Row, Text, useFormat } from '../../../ui';
import { getPaymentPill } from '../../payments';
import type { PartialPayment } from '../findCachedPayment';

const LONG_AMOUNT_LENGTH = 12;

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'check-bold',
  success: 'check-bold',
  warning: 'clock-outline',
  danger: 'close-thick',
  info: 'cloud-upload-outline',
  neutral: 'undo-variant',
};

export function PaymentHeadline({ payment }: { payment: PartialPayment }): ReactElement {
  const { t } = useTranslation();
  const { userId, organization } = useActiveMembership();
  const amount = useFormat().formatMoney(payment.amountPaise);
  const pill = getPaymentPill(t, payment);
  const parties = {
    payer: payment.payerDisplayName ?? organization.name,
    payee: payment.payeeDisplayName ?? organization.name,
  };
  const sentenceKey = payment.payerUserId === userId ? 'youPaid' : payment.payeeUserId === userId ? 'paidYou' : 'paid';
  return (
    <Column $align="center" $gap="sm">
      <IconTile isRound name={TONE_ICONS[pill.tone]} tone={pill.tone} size={60} />
      <Column $align="center">
        <AmountText variant={amount.length > LONG_AMOUNT_LENGTH ? 'title' : 'headline'}>{amount}</AmountText>
        <Text variant="secondary" color="secondaryText" align="center">
          {t(`verification.${sentenceKey}`, parties)}
        </Text>
      </Column>
      <Row $wrap $justify="center" $gap="sm">
        <Pill {...pill} />
        {payment.isSelfVerified && <Pill label={t('verification.selfVerified')} tone="neutral" />}
      </Row>
    </Column>
  );
}
