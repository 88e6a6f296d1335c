import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../api';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { useCachedImage, useQueuedImage } from '../../../sync';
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
import { formatReference, getPaymentPill, type ListedPayment } from '../../payments';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'check-bold',
  success: 'check-bold',
  warning: 'clock-outline',
  danger: 'close-thick',
  info: 'cloud-upload-outline',
  neutral: 'undo-variant',
};

/** The amount, status and fields of a payment, whether it is on the server or still in the Outbox. */
export function PaymentOverview({ payment }: { payment: ListedPayment & Partial<PaymentDetail> }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const toast = useToast();
  const { userId, organization } = useActiveMembership();
  const { formatMoney, formatDate, formatTime } = useFormat();
  const cachedImage = useCachedImage(payment.image, 'full');
  const queuedImage = useQueuedImage(payment.outboxItem);
  const pill = getPaymentPill(t, payment);
  const parties = {
    payer: payment.payerDisplayName ?? organization.name,
    payee: payment.payeeDisplayName ?? organization.name,
  };
  const sentenceKey = payment.payerUserId === userId ? 'youPaid' : payment.payeeUserId === userId ? 'paidYou' : 'paid';

  function copyReference(): void {
    clipboard.copyText(payment.referenceId ?? '');
    toast.showSuccess(t('common.copied'));
  }

  return (
    <>
      <Column $align="center" $gap="sm">
        <IconTile isRound name={TONE_ICONS[pill.tone]} tone={pill.tone} size={60} />
        <Column $align="center">
          <AmountText variant="headline">{formatMoney(payment.amountPaise)}</AmountText>
          <Text variant="secondary" color="secondaryText" align="center">
            {t(`verification.${sentenceKey}`, parties)}
          </Text>
        </Column>
        <Row $gap="sm">
          <Pill {...pill} />
          {payment.isSelfVerified && <Pill label={t('verification.selfVerified')} tone="neutral" />}
        </Row>
      </Column>
      <Card>
        <Row $align="flex-start" $gap="md">
          <Column $fill $gap="sm">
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
            <Detail
              label={t('payments.paidOn')}
              value={`${formatDate(payment.paidAt)}, ${formatTime(payment.paidAt)}`}
            />
            <Detail label={t('verification.method')} value={t(`payments.method.${payment.method}`)} />
            <Detail label={t('verification.receiptNumber')} value={payment.receiptNumber?.toString()} />
            <Detail label={t('payments.note')} value={payment.note} />
          </Column>
          {(payment.image ?? payment.outboxItem?.image) && (
            <ImagePreview
              source={payment.image ? cachedImage : queuedImage}
              label={t('payments.screenshot')}
              width={88}
            />
          )}
        </Row>
      </Card>
    </>
  );
}
