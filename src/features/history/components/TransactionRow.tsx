import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../api';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, useFormat } from '../../../ui';
import { getPaymentTitle } from '../../payments';

const TYPE_STYLES = {
  received: { icon: 'arrow-bottom-left', tone: 'success', sign: '+', reversalSign: '−' },
  sent: { icon: 'arrow-top-right', tone: 'primary', sign: '−', reversalSign: '+' },
  between_members: { icon: 'swap-horizontal', tone: 'info', sign: '', reversalSign: '' },
} as const;

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, isAdmin } = useActiveMembership();
  const { formatDay, formatMoney } = useFormat();
  const { paymentId, isReversal, reversedAt, occurredAt, type } = transaction;
  const { icon, tone, sign, reversalSign } = TYPE_STYLES[type];
  const details = isReversal
    ? [transaction.reason]
    : [t(`payments.method.${transaction.method}`), t('history.receiptNumber', { number: transaction.receiptNumber })];
  const reversalLabel = t(isReversal ? 'history.reversal' : 'payments.status.reversed');
  return (
    <ItemRow
      title={getPaymentTitle(t, transaction, isAdmin ? null : userId)}
      subtitle={[formatDay(occurredAt), ...details].join(' · ')}
      leading={<IconTile name={isReversal ? 'undo-variant' : icon} tone={reversedAt ? 'neutral' : tone} />}
      amount={`${isReversal ? reversalSign : sign}${formatMoney(transaction.amountPaise)}`}
      amountColor={type === 'received' && !reversedAt ? 'success' : 'text'}
      status={reversedAt ? { label: reversalLabel, tone: isReversal ? 'danger' : 'neutral' } : null}
      onPress={() => navigation.navigate('PaymentDetail', { paymentId })}
    />
  );
}
