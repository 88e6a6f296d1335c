import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  Button,
  Header,
  IconTile,
  ItemRow,
  MissingData,
  QueryView,
  RowGroup,
  Screen,
  Section,
  SummaryCard,
  useFormat,
  usePageItems,
} from '../../../ui';
import { getBalancesQuery, WithdrawalDialog } from '../../balances';
import { DueRow, getDuesQuery } from '../../dues';
import { useDirectory } from '../../organizations';
import { getOpeningSavingsQuery } from '../api';
import { MovementRow } from '../components/MovementRow';
import { KIND_ICONS } from '../entryKinds';
import { usePendingMovements } from '../usePendingMovements';

export function MemberSavingsScreen({ route }: ScreenProps<'MemberSavings'>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const query = useQuery(getBalancesQuery(useActiveMembership().orgId, userId));
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  return (
    <Screen header={<Header title={useDirectory().get(userId)?.name} />}>
      <QueryView query={query}>
        {({ savingsPaise, withdrawablePaise }) => (
          <>
            <SummaryCard
              label={t('balances.savings')}
              amount={formatMoney(savingsPaise)}
              caption={t('cashbook.savings.withdrawable', { amount: formatMoney(withdrawablePaise) })}
              button={
                withdrawablePaise > 0 && (
                  <Button
                    isCompact
                    variant="accent"
                    label={t('balances.withdrawal.open')}
                    onPress={() => setIsWithdrawing(true)}
                  />
                )
              }
            />
            <OpenWithdrawals userId={userId} />
            <OpeningSavings userId={userId} />
            <RowGroup>
              <ItemRow
                title={t('cashbook.savings.dues')}
                leading={<IconTile name="clipboard-text-outline" />}
                onPress={() => navigation.navigate('Dues', { memberUserId: userId, category: 'savings' })}
              />
            </RowGroup>
            {isWithdrawing && (
              <WithdrawalDialog
                userId={userId}
                availablePaise={withdrawablePaise}
                onClose={() => setIsWithdrawing(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Withdrawals whose payout is not recorded, or not verified. */
function OpenWithdrawals({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const filter = { creditorUserId: userId, category: 'savings_withdrawal', state: 'open' } as const;
  const dues = usePageItems(useInfiniteQuery(getDuesQuery(useActiveMembership().orgId, filter)).data);
  return dues.length > 0 ? (
    <Section title={t('cashbook.savings.openWithdrawals')}>
      <RowGroup>
        {dues.map(due => (
          <DueRow key={due.id} due={due} ownerUserId={userId} />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}

function OpeningSavings({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormat();
  const query = useQuery(getOpeningSavingsQuery(useActiveMembership().orgId, userId));
  const entries = query.data?.items ?? [];
  const pendingEntries = usePendingMovements(entries).filter(
    item => item.outboxItem?.payload.body.memberUserId === userId,
  );
  return (
    <Section title={t('cashbook.kind.opening_savings')}>
      {!query.data && <MissingData query={query} skeletonRowCount={1} />}
      <RowGroup>
        {pendingEntries.map(movement => (
          <MovementRow key={movement.id} movement={movement} />
        ))}
        {entries.map(entry => (
          <ItemRow
            key={entry.id}
            title={formatDate(entry.occurredAt)}
            subtitle={entry.note}
            leading={<IconTile {...KIND_ICONS.opening_savings} />}
            amount={formatMoney(entry.amountPaise)}
            status={entry.reversedAt ? { label: t('payments.status.reversed'), tone: 'neutral' } : null}
            onPress={() => navigation.navigate('CashEntry', { entryId: entry.id })}
          />
        ))}
        <ItemRow
          title={t('cashbook.savings.addOpening')}
          leading={<IconTile isRound name="plus" tone="neutral" />}
          onPress={() => navigation.navigate('CashEntryForm', { kind: 'opening_savings', memberUserId: userId })}
        />
      </RowGroup>
    </Section>
  );
}
