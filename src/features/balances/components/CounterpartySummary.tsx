import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CounterpartyBalance } from '../../../api';
import { useActiveMembership } from '../../../session';
import { type Action, Button, SummaryCard, useFormat } from '../../../ui';
import { useReminder } from '../../dues';
import { useDirectory } from '../../organizations';
import { getBalancesQuery } from '../api';
import { getCounterpartyBalance, getCounterpartyOverduePaise, getNetDirection } from '../describeBalance';
import { usePerspective } from '../usePerspective';

export function CounterpartySummary(props: ReactNavigation.RootParamList['BalanceEntries']): ReactElement | null {
  const { data } = useQuery(getBalancesQuery(useActiveMembership().orgId, props.userId));
  return data ? (
    <NetCard userId={props.userId} balance={getCounterpartyBalance(data, props.counterpartyUserId)} />
  ) : null;
}

function NetCard({ userId, balance }: { userId: string; balance: CounterpartyBalance }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const perspective = usePerspective(userId);
  const action = useBalanceAction(userId, balance);
  const memberName = useDirectory().get(userId)?.name;
  const overduePaise = getCounterpartyOverduePaise(balance);
  const isMutual = balance.owedByMePaise > 0 && balance.owedToMePaise > 0;
  const netLabel = t(`balances.${perspective}.${getNetDirection(balance.netPaise)}`);
  const figures = [
    { label: t(`balances.${perspective}.payable`), value: formatMoney(balance.owedByMePaise) },
    { label: t(`balances.${perspective}.receivable`), value: formatMoney(balance.owedToMePaise) },
  ];
  return (
    <SummaryCard
      label={perspective === 'own' ? netLabel : `${memberName ?? ''} · ${netLabel}`}
      amount={formatMoney(Math.abs(balance.netPaise))}
      caption={overduePaise > 0 ? t('balances.overdueAmount', { amount: formatMoney(overduePaise) }) : undefined}
      button={action && <Button isCompact variant="accent" {...action} />}
      figures={isMutual ? figures : undefined}
    />
  );
}

/** Dues in opposite directions do not offset each other, so an action uses the gross amount of its direction. */
function useBalanceAction(userId: string, balance: CounterpartyBalance): Action | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = usePerspective(userId) === 'own';
  const creditorName = useDirectory().get(userId)?.name;
  const sendReminder = useReminder();
  const counterpartyUserId = balance.userId ?? undefined;
  const amountPaise = balance.owedByMePaise;
  if (amountPaise > 0 && isOwn && !counterpartyUserId) {
    return { label: t('balances.payNow'), onPress: () => navigation.navigate('PayNow', { amountPaise }) };
  }
  if (amountPaise > 0) {
    const params = { memberUserId: isOwn ? undefined : userId, counterpartyUserId, amountPaise };
    return { label: t('balances.recordPayment'), onPress: () => navigation.navigate('UploadPayment', params) };
  }
  if (balance.owedToMePaise > 0 && balance.displayName) {
    const reminder = { name: balance.displayName, phone: null, amountPaise: balance.owedToMePaise, creditorName };
    return { label: t('dues.remind'), onPress: () => sendReminder(reminder) };
  }
  return null;
}
