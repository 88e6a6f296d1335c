import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Avatar, IconTile, ItemRow, useFormat } from '../../../ui';
import { getPaymentPill, getPaymentTitle, isCounted } from '../describePayment';
import type { ListedPayment } from '../pendingPayments';

interface PaymentRowProps {
  payment: ListedPayment;
  /** The member whose payments are listed, and whom the row does not name. Defaults to the user, unless an admin. */
  ownerUserId?: string;
  /** Replaces the amount while amounts are hidden. */
  amountMask?: string;
}

export const PaymentRow = memo(function PaymentRowContent(props: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, isAdmin } = useActiveMembership();
  const { payment, ownerUserId = isAdmin ? undefined : userId, amountMask } = props;
  const { formatDay, formatMoney } = useFormat();
  const isIncoming = payment.payeeUserId === ownerUserId;
  const isCredited = isIncoming && isCounted(payment);
  const summary = `${formatDay(payment.paidAt)} · ${t(`payments.method.${payment.method}`)}`;
  return (
    <ItemRow
      title={getPaymentTitle(t, payment, ownerUserId)}
      subtitle={payment.status === 'rejected' ? payment.reason : summary}
      leading={<PaymentIcon payment={payment} ownerUserId={ownerUserId} />}
      amount={amountMask ?? `${isCredited ? '+' : ''}${formatMoney(payment.amountPaise)}`}
      amountColor={isCredited ? 'success' : 'text'}
      status={getPaymentPill(t, payment)}
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
    />
  );
});

function PaymentIcon({ payment, ownerUserId }: PaymentRowProps): ReactElement {
  if (payment.payeeUserId === ownerUserId) {
    return <IconTile name="arrow-bottom-left" tone="success" />;
  }
  if (payment.payerUserId === ownerUserId) {
    return <IconTile name={payment.method === 'cash' ? 'cash' : 'arrow-top-right'} />;
  }
  return <Avatar name={payment.payerDisplayName ?? payment.payeeDisplayName ?? ''} />;
}
