import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { useQueuedImage } from '../../../sync';
import type { Tone } from '../../../theme';
import {
  AmountText,
  Card,
  Column,
  Detail,
  IconButton,
  type IconName,
  IconTile,
  ImagePreview,
  Pill,
  Row,
  Text,
  useFormat,
  useToast,
} from '../../../ui';
import { formatReference, getPaymentPill } from '../../payments';
import type { PartialPayment } from '../findCachedPayment';
import { useProofImage } from '../useProofImage';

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

export function PaymentFacts({ payment }: { payment: PartialPayment }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const toast = useToast();
  const { formatDate, formatTime } = useFormat();
  const cachedImage = useProofImage(payment.image);
  const queuedImage = useQueuedImage(payment.outboxItem);

  function copyReference(): void {
    clipboard.copyText(payment.referenceId ?? '');
    toast.showSuccess(t('common.copied'));
  }

  return (
    <Card $gap="sm">
      <Detail
        label={t('payments.referenceId')}
        value={formatReference(payment.referenceId)}
        trailing={
          <IconButton
            isPlain
            icon="content-copy"
            color="primary"
            label={t('verification.copyReference')}
            onPress={copyReference}
          />
        }
      />
      <Row $align="flex-start" $gap="md">
        <Column $fill $gap="sm">
          <Detail label={t('payments.paidOn')} value={`${formatDate(payment.paidAt)}, ${formatTime(payment.paidAt)}`} />
          <Detail label={t('verification.method')} value={t(`payments.method.${payment.method}`)} />
          <Detail label={t('verification.receiptNumber')} value={payment.receiptNumber?.toString()} />
          <Detail label={t('verification.payerOnReceipt')} value={payment.payerName} />
          <Detail label={t('verification.payeeOnReceipt')} value={payment.payeeName} />
          <Detail label={t('payments.note')} value={payment.note} />
        </Column>
        {(payment.image ?? payment.outboxItem?.image) && (
          <ImagePreview
            source={payment.outboxItem?.image ? queuedImage : cachedImage}
            label={t('payments.screenshot')}
            width={88}
          />
        )}
      </Row>
    </Card>
  );
}
