import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CounterpartyBalance } from '../../../api';
import { useActiveMembership } from '../../../session';
import type { Tone } from '../../../theme';
import { Avatar, ItemRow, useFormat } from '../../../ui';
import { MemberAvatar, useDirectory } from '../../organizations';
import { getCounterpartyOverduePaise, getNetDirection, type NetDirection } from '../describeBalance';
import { usePerspective } from '../usePerspective';

const DIRECTION_TONES: Record<NetDirection, Tone> = { payable: 'warning', receivable: 'success', settled: 'neutral' };

export function CounterpartyRow({ userId, balance }: { userId: string; balance: CounterpartyBalance }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organization } = useActiveMembership();
  const { formatMoney } = useFormat();
  const perspective = usePerspective(userId);
  const photo = useDirectory().get(balance.userId ?? '')?.photo;
  const name = balance.displayName ?? organization.name;
  const direction = getNetDirection(balance.netPaise);
  const overduePaise = getCounterpartyOverduePaise(balance);
  const countText = balance.openDueCount > 0 ? t('balances.openDueCount', { count: balance.openDueCount }) : null;
  return (
    <ItemRow
      title={name}
      subtitle={overduePaise > 0 ? t('balances.overdueAmount', { amount: formatMoney(overduePaise) }) : countText}
      leading={balance.userId ? <MemberAvatar name={name} photo={photo} /> : <Avatar isSolid name={name} />}
      amount={formatMoney(Math.abs(balance.netPaise))}
      status={{
        label: t(`balances.${perspective}.${direction}`),
        tone: direction === 'payable' && balance.overdueByMePaise > 0 ? 'danger' : DIRECTION_TONES[direction],
      }}
      onPress={() => navigation.navigate('BalanceEntries', { userId, counterpartyUserId: balance.userId })}
    />
  );
}
