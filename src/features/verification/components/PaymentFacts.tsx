import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedImage } from '../../../sync';
import { Card, Column, Detail, IconButton, ImagePreview, Row, useCopyText, useFormat } from '../../../ui';
import { formatReference, getReferenceLabel } from '../../payments';
import type { PartialPayment } from '../findCachedPayment';
import { useProofImage } from '../useProofImage';

export function PaymentFacts({ payment }: { payment: PartialPayment }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { formatDate, formatTime } = useFormat();
  const cachedImage = useProofImage(payment.image);
  const queuedImage = useQueuedImage(payment.outboxItem);

  return (
    <Card $gap="sm">
      <Detail
        label={getReferenceLabel(t, payment.method)}
        value={formatReference(payment.referenceId)}
        trailing={
          <IconButton
            isPlain
            icon="content-copy"
            color="primary"
            label={t('verification.copyReference')}
            onPress={() => copyText(payment.referenceId ?? '')}
          />
        }
      />
      <Detail label={t('payments.paidOn')} value={`${formatDate(payment.paidAt)}, ${formatTime(payment.paidAt)}`} />
      <Row $align="flex-start" $gap="md">
        <Column $fill $gap="sm">
          <Detail label={t('verification.method')} value={t(`payments.method.${payment.method}`)} />
          <Detail label={t('verification.receiptNumber')} value={payment.receiptNumber?.toString()} />
          <Detail label={t('verification.payerOnReceipt')} value={payment.payerName} />
          <Detail label={t('verification.payeeOnReceipt')} value={payment.payeeName} />
        </Column>
        {(payment.image ?? payment.outboxItem?.image) && (
          <ImagePreview
            source={payment.outboxItem?.image ? queuedImage : cachedImage}
            label={t('payments.screenshot')}
            width={88}
          />
        )}
      </Row>
      <Detail label={t('payments.note')} value={payment.note} />
    </Card>
  );
}
