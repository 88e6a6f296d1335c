import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PassbookLine } from '../../../api';
import { IconTile, ItemRow, useFormat } from '../../../ui';
import { getLineAmount, getLineTitle, isLoanLine } from '../describeLine';

const KIND_TILES = {
  payment: { name: 'arrow-bottom-left', tone: 'success' },
  payout: { name: 'arrow-top-right', tone: 'primary' },
  advance_use: { name: 'wallet-plus-outline', tone: 'info' },
  opening_savings: { name: 'piggy-bank-outline', tone: 'primary' },
  opening_loan: { name: 'hand-coin-outline', tone: 'primary' },
  write_off: { name: 'hand-heart-outline', tone: 'neutral' },
} as const;
const REVERSAL_TILE = { name: 'undo-variant', tone: 'danger' } as const;

export function PassbookRow({ line }: { line: PassbookLine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPattern, formatMoney } = useFormat();
  const { kind, isReversal, receiptNumber, recordId } = line;
  const source = kind === 'advance_use' ? t('passbook.fromAdvance') : null;
  const receipt = receiptNumber && t('history.receiptNumber', { number: receiptNumber });
  const savings = t('passbook.runningSavings', { amount: formatMoney(line.savingsPaise) });
  const loan = isLoanLine(line) ? t('passbook.runningLoan', { amount: formatMoney(line.loanPaise) }) : null;
  const hasSavings = line.purposes.some(({ head }) => head === 'savings');
  const details = [
    formatPattern(line.occurredAt, 'd MMM'),
    isReversal && t('payments.status.reversed'),
    source ?? receipt,
    hasSavings && loan,
  ];
  return (
    <ItemRow
      title={getLineTitle(t, line)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile {...(isReversal ? REVERSAL_TILE : KIND_TILES[kind])} />}
      amount={getLineAmount(line, formatMoney)}
      amountColor={line.paidInPaise > 0 ? 'success' : 'text'}
      status={{ label: loan && !hasSavings ? loan : savings, tone: 'neutral' }}
      onPress={receiptNumber ? () => navigation.navigate('PaymentDetail', { paymentId: recordId }) : undefined}
    />
  );
}
