import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CashAccount } from '../../../api';
import { IconTile, ItemRow, type PillProps, useFormat, useIsLargeText } from '../../../ui';
import { KIND_ICONS } from '../entryKinds';
import type { ListedMovement } from '../usePendingMovements';

interface MovementRowProps {
  movement: ListedMovement;
  /** The listed account. Without it, a transfer has no sign. */
  account?: CashAccount;
}

export function MovementRow({ movement, account }: MovementRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatMoney } = useFormat();
  const isLargeText = useIsLargeText();
  const { id, kind, reversedAt } = movement;
  const changePaise = account ? movement[`${account}Paise`] : movement.cashPaise + movement.bankPaise;
  const sign = changePaise === 0 ? '' : changePaise > 0 ? '+' : '−';
  const [title, detail] = getTexts(t, movement);

  function openRecord(): void {
    if (movement.outboxItem) {
      navigation.navigate('UnsyncedItems');
    } else if (kind === 'payment' || kind === 'payout') {
      navigation.navigate('PaymentDetail', { paymentId: id });
    } else {
      navigation.navigate('CashEntry', { entryId: id });
    }
  }

  return (
    <ItemRow
      title={title}
      subtitle={[formatDay(movement.occurredAt), detail, movement.note].filter(Boolean).join(' · ')}
      leading={
        !isLargeText && (
          <IconTile
            name={movement.isReversal ? 'undo-variant' : KIND_ICONS[kind].name}
            tone={reversedAt ? 'neutral' : KIND_ICONS[kind].tone}
          />
        )
      }
      amount={`${sign}${formatMoney(movement.amountPaise)}`}
      amountColor={changePaise > 0 && !reversedAt ? 'success' : 'text'}
      status={getStatus(t, movement)}
      onPress={openRecord}
    />
  );
}

function getTexts(t: TFunction, movement: ListedMovement): [title: string, detail: string | null] {
  const { kind, head, memberName, cashPaise } = movement;
  if (kind === 'transfer') {
    return [t(`cashbook.transfer.${cashPaise < 0 ? 'cash' : 'bank'}`), null];
  }
  const title = memberName ?? (head ? t(`cashbook.head.${head}`) : t(`cashbook.kind.${kind}`));
  const accountText = t(`cashbook.account.${cashPaise === 0 ? 'bank' : 'cash'}`);
  return [title, kind === 'opening_savings' ? t('cashbook.kind.opening_savings') : accountText];
}

function getStatus(t: TFunction, { outboxItem, isReversal, reversedAt }: ListedMovement): PillProps | null {
  if (outboxItem) {
    return outboxItem.isFailed
      ? { label: t('common.syncFailed'), tone: 'danger' }
      : { label: t('common.pendingSync'), tone: 'warning' };
  }
  if (isReversal) {
    return { label: t('history.reversal'), tone: 'danger' };
  }
  return reversedAt ? { label: t('payments.status.reversed'), tone: 'neutral' } : null;
}
