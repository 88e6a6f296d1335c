import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { DuplicatePayment, PaymentDetail, PaymentSummary, SignedImage } from '../../../api';
import { spacing } from '../../../theme';
import { Card, Column, ImagePreview, Notice, Pill, Row, RowGroup, Text, useFormat, useIsLargeText } from '../../../ui';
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
          .map(field => (
            <ComparedField key={field.label} {...field} />
          ))}
      </RowGroup>
    </>
  );
}

/** With large text, half a row cannot hold an amount, so different values are stacked and named. */
function ComparedField({ label, values }: { label: string; values: (string | undefined)[] }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isSame = values[0] === values[1];
  const Values = isLargeText ? Column : Row;
  return (
    <Field accessible>
      <Text variant="caption" color={isSame ? 'warning' : 'secondaryText'}>
        {isSame ? t('verification.sameField', { label }) : label}
      </Text>
      {isSame ? (
        <Text variant="strong" color="warning">
          {values[0]}
        </Text>
      ) : (
        <Values $align="flex-start" $gap={isLargeText ? 'xs' : 'md'}>
          {(['thisPayment', 'otherPayment'] as const).map((side, index) => (
            <Column key={side} $fill={!isLargeText}>
              {isLargeText && <Text variant="caption">{t(`verification.${side}`)}</Text>}
              <Text variant="strong">{values[index] ?? '–'}</Text>
            </Column>
          ))}
        </Values>
      )}
    </Field>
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
