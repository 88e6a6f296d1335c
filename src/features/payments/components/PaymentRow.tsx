import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Avatar, IconTile, ItemRow, useFormat } from '../../../ui';
import { getPaymentPill, getPaymentTitle } from '../describePayment';
import type { ListedPayment } from '../pendingPayments';

interface PaymentRowProps {
  payment: ListedPayment;
  /** Replaces the amount while amounts are hidden. */
  amountMask?: string;
}

export const PaymentRow = memo(function PaymentRowContent({ payment, amountMask }: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useActiveMembership();
  const { formatDay, formatMoney } = useFormat();
  const isIncoming = payment.payeeUserId === userId;
  const isCredited = isIncoming && payment.status === 'verified' && !payment.reversedAt;
  const summary = `${formatDay(payment.paidAt)} · ${t(`payments.method.${payment.method}`)}`;
  return (
    <ItemRow
      title={getPaymentTitle(t, payment, userId)}
      subtitle={payment.status === 'rejected' ? payment.reason : summary}
      leading={<PaymentIcon payment={payment} viewerUserId={userId} />}
      amount={amountMask ?? `${isCredited ? '+' : ''}${formatMoney(payment.amountPaise)}`}
      amountColor={isCredited ? 'success' : 'text'}
      status={getPaymentPill(t, payment)}
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
    />
  );
});

function PaymentIcon({ payment, viewerUserId }: { payment: ListedPayment; viewerUserId: string }): ReactElement {
  if (payment.payeeUserId === viewerUserId) {
    return <IconTile name="arrow-bottom-left" tone="success" />;
  }
  if (payment.payerUserId === viewerUserId) {
    return <IconTile name={payment.method === 'cash' ? 'cash' : 'arrow-top-right'} />;
  }
  return <Avatar name={payment.payerDisplayName ?? payment.payeeDisplayName ?? ''} />;
}
