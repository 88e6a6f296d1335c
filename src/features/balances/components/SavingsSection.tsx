import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Balances } from '../../../api';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, RowGroup, Section, useFormat } from '../../../ui';
import { WithdrawalDialog } from './WithdrawalDialog';

export function SavingsSection({ userId, balances }: { userId: string; balances: Balances }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useActiveMembership();
  const { formatMoney } = useFormat();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const canWithdraw = isAdmin && balances.withdrawablePaise > 0;
  return (
    <Section
      title={t('balances.heldByGroup')}
      action={canWithdraw ? { label: t('balances.withdrawal.open'), onPress: () => setIsWithdrawing(true) } : null}
    >
      <RowGroup>
        <ItemRow
          title={t('balances.savings')}
          subtitle={t('balances.savingsHint')}
          leading={<IconTile name="piggy-bank-outline" tone="success" />}
          amount={formatMoney(balances.savingsPaise)}
          onPress={() =>
            isAdmin
              ? navigation.navigate('MemberSavings', { userId })
              : navigation.navigate('Dues', { category: 'savings' })
          }
        />
        <ItemRow
          title={t('balances.advance')}
          subtitle={t('balances.advanceHint')}
          leading={<IconTile name="wallet-plus-outline" />}
          amount={formatMoney(balances.advancePaise)}
          onPress={() => navigation.navigate('Advances', { userId })}
        />
        <ItemRow
          title={t('passbook.title')}
          subtitle={t('passbook.hint')}
          leading={<IconTile name="book-account-outline" />}
          onPress={() => navigation.navigate('Passbook', { userId })}
        />
      </RowGroup>
      {isWithdrawing && (
        <WithdrawalDialog
          userId={userId}
          availablePaise={balances.withdrawablePaise}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </Section>
  );
}
