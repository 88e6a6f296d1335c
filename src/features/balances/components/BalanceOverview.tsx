import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Balances } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Button, ItemRow, IconTile, Notice, QueryView, RowGroup, Section, SummaryCard, useFormat } from '../../../ui';
import { ContractsSection, useContracts } from '../../dues';
import { getBalancesQuery } from '../api';
import { getCounterpartyBalance } from '../describeBalance';
import { usePerspective } from '../usePerspective';
import { CounterpartyRow } from './CounterpartyRow';
import { SavingsSection } from './SavingsSection';

/** A member's totals, the net amount with each counterparty, and their savings and advance. */
export function BalanceOverview({ userId }: { userId: string }): ReactElement {
  const query = useQuery(getBalancesQuery(useActiveMembership().orgId, userId));
  return <QueryView query={query}>{balances => <BalanceSections userId={userId} balances={balances} />}</QueryView>;
}

function BalanceSections({ userId, balances }: { userId: string; balances: Balances }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useActiveMembership();
  const { formatMoney } = useFormat();
  const perspective = usePerspective(userId);
  const contracts = useContracts(userId);
  const organizationBalance = getCounterpartyBalance(balances, null);
  const counterparties = [
    organizationBalance,
    ...balances.counterparties.filter(counterparty => counterparty.userId !== null),
  ];
  const openDues = (): void => navigation.navigate('Dues', isAdmin ? { memberUserId: userId } : undefined);
  return (
    <>
      <SummaryCard
        label={t(`balances.${perspective}.totalPayable`)}
        amount={formatMoney(balances.owedByMePaise)}
        button={
          perspective === 'own' &&
          organizationBalance.owedByMePaise > 0 && (
            <Button
              isCompact
              variant="accent"
              label={t('balances.payNow')}
              onPress={() => navigation.navigate('PayNow')}
            />
          )
        }
        figures={[
          { label: t(`balances.${perspective}.receivable`), value: formatMoney(balances.owedToMePaise) },
          { label: t('balances.totalSent'), value: formatMoney(balances.totalSentPaise) },
          { label: t('balances.totalReceived'), value: formatMoney(balances.totalReceivedPaise) },
        ]}
      />
      {balances.pendingPaymentCount > 0 && (
        <Notice
          tone="info"
          icon="clock-outline"
          message={t('balances.unverifiedPayments', { count: balances.pendingPaymentCount })}
        />
      )}
      <Section title={t('balances.counterparties')} action={{ label: t('balances.allDues'), onPress: openDues }}>
        <RowGroup>
          {counterparties.map(balance => (
            <CounterpartyRow key={balance.userId ?? 'organization'} userId={userId} balance={balance} />
          ))}
          <ItemRow
            title={t(isAdmin ? 'dues.addDue' : 'dues.addOwnDebt')}
            leading={<IconTile isRound name="plus" tone="neutral" />}
            onPress={() => navigation.navigate('DueForm', { debtorUserId: userId })}
          />
        </RowGroup>
      </Section>
      <ContractsSection contracts={contracts} formatAmount={formatMoney} />
      <SavingsSection userId={userId} balances={balances} />
    </>
  );
}
