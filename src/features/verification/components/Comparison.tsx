import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { DuplicatePayment, PaymentDetail, PaymentSummary, SignedImage } from '../../../api';
import { spacing } from '../../../theme';
import { Card, Column, ImagePreview, Notice, Pill, Row, RowGroup, Text, useFormat } from '../../../ui';
import { formatReference, getPaymentPill } from '../../payments';
import { useProofImage } from '../useProofImage';

interface ComparisonProps {
  payment: PaymentDetail;
  duplicate: DuplicatePayment;
}

/** Two payments side by side, with the fields that they share marked and shown once. */
export function Comparison({ payment, duplicate }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const fields: [string, (side: PaymentSummary) => string | undefined][] = [
    [t('common.amount'), side => formatMoney(side.amountPaise)],
    [t('payments.referenceId'), side => formatReference(side.referenceId)],
    [t('payments.paidBy'), side => side.payerDisplayName ?? t('common.group')],
    [t('payments.paidTo'), side => side.payeeDisplayName ?? t('common.group')],
    [t('payments.paidOn'), side => formatDateTime(side.paidAt)],
    [t('verification.method'), side => t(`payments.method.${side.method}`)],
  ];
  return (
    <>
      <Notice tone="warning" message={t(`verification.duplicate.${duplicate.reason}`)} />
      <Card>
        <Row $align="flex-start" $gap="md">
          <Side title={t('verification.thisPayment')} payment={payment} image={payment.image} />
          <Side title={t('verification.otherPayment')} payment={duplicate.payment} image={duplicate.image} />
        </Row>
      </Card>
      <RowGroup>
        {fields
          .map(([label, getValue]) => ({ label, values: [getValue(payment), getValue(duplicate.payment)] }))
          .filter(({ values }) => values.some(Boolean))
          .map(({ label, values }) => {
            const isSame = values[0] === values[1];
            return (
              <Field key={label} accessible>
                <Text variant="caption" color={isSame ? 'warning' : 'secondaryText'}>
                  {isSame ? t('verification.sameField', { label }) : label}
                </Text>
                <Row $align="flex-start" $gap="md">
                  {(isSame ? values.slice(0, 1) : values).map((value, index) => (
                    <Column key={index} $fill>
                      <Text variant="strong" color={isSame ? 'warning' : 'text'}>
                        {value ?? '–'}
                      </Text>
                    </Column>
                  ))}
                </Row>
              </Field>
            );
          })}
      </RowGroup>
    </>
  );
}

interface SideProps {
  title: string;
  payment: PaymentSummary;
  image: SignedImage | null;
}

function Side({ title, payment, image }: SideProps): ReactElement {
  const { t } = useTranslation();
  const source = useProofImage(image);
  return (
    <Column $fill $gap="sm" $align="flex-start">
      <Text variant="label" role="heading">
        {title}
      </Text>
      <Pill {...getPaymentPill(t, payment)} />
      {image ? (
        <ImagePreview
          hasZoomIcon
          source={source}
          label={t('verification.screenshotOf', { name: title })}
          width="100%"
        />
      ) : (
        <Text variant="secondary" color="secondaryText">
          {t('verification.noScreenshot')}
        </Text>
      )}
    </Column>
  );
}

const Field = styled.View`
  padding: ${spacing.sm}px ${spacing.lg}px;
`;
