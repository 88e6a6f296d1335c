import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { PaymentListItem } from '../../../api';
import { spacing } from '../../../theme';
import { AmountText, CheckMark, Column, Icon, Row, Text, Touchable, useFormat } from '../../../ui';
import { formatReference, getPaymentTitle } from '../../payments';
import { ProofThumbnail } from './ProofThumbnail';

interface BatchRowProps {
  payment: PaymentListItem;
  /** Why the payment cannot be verified in a batch. With it, the row opens the payment instead of selecting it. */
  warning: string | undefined;
  isSelected: boolean;
  onToggle(): void;
}

export function BatchRow({ payment, warning, isSelected, onToggle }: BatchRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormat();
  const source = formatReference(payment.referenceId) ?? t(`payments.method.${payment.method}`);
  const openPayment = (): void => navigation.navigate('PaymentDetail', { paymentId: payment.id });
  return (
    <Body $gap="md">
      <ProofThumbnail payment={payment} />
      <Content
        role={warning ? 'button' : 'checkbox'}
        aria-checked={warning ? undefined : isSelected}
        onPress={warning ? openPayment : onToggle}
      >
        <Column $fill>
          <Text variant="strong">{getPaymentTitle(t, payment, null)}</Text>
          <AmountText variant="section">{formatMoney(payment.amountPaise)}</AmountText>
          <Text variant="secondary" color="secondaryText">
            {`${formatShortDate(payment.paidAt)} · ${source}`}
          </Text>
          {warning ? (
            <Text variant="label" color="warning">
              {warning}
            </Text>
          ) : null}
        </Column>
        {warning ? <Icon name="chevron-right" color="secondaryText" /> : <CheckMark isChecked={isSelected} />}
      </Content>
    </Body>
  );
}

const Body = styled(Row)`
  padding-left: ${spacing.md}px;
`;

const Content = styled(Touchable)`
  flex: 1;
  min-height: 92px;
  padding: ${spacing.md}px ${spacing.lg}px ${spacing.md}px 0px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
