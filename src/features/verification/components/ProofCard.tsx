import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { PaymentDetail } from '../../../api';
import { useCachedImage } from '../../../sync';
import { spacing } from '../../../theme';
import { AmountText, Card, Column, Detail, Divider, ImagePreview, ItemRow, Row, Text, useFormat } from '../../../ui';
import { MemberAvatar, useDirectory } from '../../organizations';
import { formatReference, getPaymentTitle } from '../../payments';

/** The screenshot beside the fields that the member entered. */
export function ProofCard({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const imageSource = useCachedImage(payment.image, 'full');
  const member = useDirectory().get(payment.memberUserId);
  const isMemberPayer = payment.payerUserId === payment.memberUserId;
  const name = (isMemberPayer ? payment.payerDisplayName : payment.payeeDisplayName) ?? '';
  return (
    <Card $flush>
      <ItemRow
        title={name}
        subtitle={t('verification.submittedAt', {
          direction: getPaymentTitle(t, payment, payment.memberUserId),
          time: formatDateTime(payment.updatedAt),
        })}
        leading={<MemberAvatar name={name} photo={member?.photo} />}
      />
      <Divider />
      <Body $align="flex-start" $gap="lg">
        {payment.image && (
          <ImagePreview hasZoomIcon source={imageSource} label={t('payments.screenshot')} width="48%" />
        )}
        <Column $fill $gap="sm">
          <Column>
            <Text variant="caption" color="secondaryText">
              {t('common.amount')}
            </Text>
            <AmountText variant="title">{formatMoney(payment.amountPaise)}</AmountText>
          </Column>
          <Detail label={t('payments.referenceId')} value={formatReference(payment.referenceId)} />
          <Detail label={t('payments.paidOn')} value={formatDateTime(payment.paidAt)} />
          <Detail label={t('verification.method')} value={t(`payments.method.${payment.method}`)} />
          <Detail label={t('payments.paidBy')} value={payment.payerName} />
          <Detail label={t('payments.paidTo')} value={payment.payeeName} />
          <Detail label={t('payments.note')} value={payment.note} />
        </Column>
      </Body>
    </Card>
  );
}

const Body = styled(Row)`
  padding: ${spacing.lg}px;
`;
