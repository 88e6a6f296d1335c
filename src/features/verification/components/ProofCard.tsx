import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { PaymentListItem } from '../../../api';
import { spacing } from '../../../theme';
import { AmountText, Card, Column, Detail, Divider, ImagePreview, ItemRow, Row, Text, useFormat } from '../../../ui';
import { MemberAvatar, useDirectory } from '../../organizations';
import { formatReference, getPaymentTitle, getReferenceLabel } from '../../payments';
import { getMemberName } from '../describePayment';
import { useProofImage } from '../useProofImage';

const MIN_SIDE_BY_SIDE_WIDTH = 340;
const MAX_SIDE_BY_SIDE_AMOUNT_LENGTH = 8;

/** The screenshot beside the fields that the member entered, or between them where half the width is unreadable. */
export function ProofCard({ payment }: { payment: PaymentListItem }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { formatMoney, formatDate, formatDateTime, formatTime } = useFormat();
  const imageSource = useProofImage(payment.image);
  const member = useDirectory().get(payment.memberUserId);
  const name = getMemberName(payment);
  const amount = formatMoney(payment.amountPaise);
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH || amount.length > MAX_SIDE_BY_SIDE_AMOUNT_LENGTH;

  const image = payment.image && (
    <ImagePreview
      hasZoomIcon
      source={imageSource}
      label={t('payments.screenshot')}
      width={isStacked ? '100%' : '50%'}
    />
  );
  const keyFields = (
    <>
      <Column>
        <Text variant="caption" color="secondaryText">
          {t('common.amount')}
        </Text>
        <AmountText variant="title">{amount}</AmountText>
      </Column>
      <Detail label={getReferenceLabel(t, payment.method)} value={formatReference(payment.referenceId)} />
    </>
  );
  const otherFields = (
    <>
      <Detail
        label={t('payments.paidOn')}
        value={[formatDate(payment.paidAt), formatTime(payment.paidAt)].join(isStacked ? ', ' : '\n')}
      />
      <Detail label={t('verification.method')} value={t(`payments.method.${payment.method}`)} />
      <Detail label={t('payments.paidBy')} value={payment.payerName} />
      <Detail label={t('payments.paidTo')} value={payment.payeeName} />
      <Detail label={t('payments.note')} value={payment.note} />
    </>
  );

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
      <Body>
        {isStacked ? (
          <Column $gap="sm">
            <Row $wrap $justify="space-between" $align="flex-start" $gap="sm">
              {keyFields}
            </Row>
            {image}
            {otherFields}
          </Column>
        ) : (
          <Row $align="flex-start" $gap="md">
            {image}
            <Column $fill $gap="sm">
              {keyFields}
              {otherFields}
            </Column>
          </Row>
        )}
      </Body>
    </Card>
  );
}

const Body = styled.View`
  padding: ${spacing.lg}px;
`;
