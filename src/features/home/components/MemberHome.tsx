import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Button, IconTile, ItemRow, RowGroup, Section, SummaryCard, useFormat } from '../../../ui';
import { ContractsSection, getDueDateText, getDueTitle } from '../../dues';
import { ActionTiles } from './ActionTiles';
import { RecentPayments } from './RecentPayments';
import { TodaySection } from './TodaySection';
import { WaitingLoans } from './WaitingLoans';
import { PrivacyButton, useMaskedMoney } from './amountPrivacy';

export function MemberHome({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useActiveMembership();
  const format = useFormat();
  const formatAmount = useMaskedMoney();
  const { nextDue, savingsPaise, advancePaise, pendingPaymentCount } = dashboard;
  const isDebtCovered = dashboard.coveredPaise >= dashboard.owedByMePaise;

  function getCaption(): string {
    if (!nextDue) {
      return t('home.nothingDue');
    }
    // The amount stays until verification, so a member who has paid could otherwise pay again.
    if (pendingPaymentCount > 0) {
      return t('home.awaitingVerification', { count: pendingPaymentCount });
    }
    const title = getDueTitle(t, nextDue);
    const hasOtherDues = dashboard.owedByMePaise > nextDue.openPaise;
    return `${hasOtherDues ? t('home.withOtherDues', { title }) : title} · ${getDueDateText(t, format, nextDue)}`;
  }

  return (
    <>
      <SummaryCard
        label={t('home.youOwe')}
        amount={formatAmount(dashboard.owedByMePaise)}
        caption={getCaption()}
        cornerButton={<PrivacyButton />}
        button={
          nextDue &&
          !isDebtCovered && (
            <Button isCompact variant="accent" label={t('home.payNow')} onPress={() => navigation.navigate('PayNow')} />
          )
        }
        figures={[
          { label: t('home.owedToYou'), value: formatAmount(dashboard.owedToMePaise) },
          { label: t('home.totalSent'), value: formatAmount(dashboard.totalSentPaise) },
          { label: t('home.totalReceived'), value: formatAmount(dashboard.totalReceivedPaise) },
        ]}
      />
      <ActionTiles
        actions={[
          {
            icon: 'image-plus-outline',
            label: t('home.action.upload'),
            onPress: () => navigation.navigate('UploadPayment'),
          },
          {
            icon: 'clock-outline',
            label: t('home.action.pending'),
            count: pendingPaymentCount,
            onPress: () => navigation.navigate('Tabs', { screen: 'Payments', params: { status: 'submitted' } }),
          },
          {
            icon: 'calendar-plus-outline',
            label: t('home.action.request'),
            onPress: () => navigation.navigate('EventForm'),
          },
          { icon: 'history', label: t('home.action.history'), onPress: () => navigation.navigate('Transactions') },
        ]}
      />
      <WaitingLoans dashboard={dashboard} />
      <TodaySection serverEvents={dashboard.todayEvents} />
      <ContractsSection contracts={dashboard.contracts} formatAmount={formatAmount} />
      <RecentPayments payments={dashboard.recentPayments} />
      {(savingsPaise > 0 || advancePaise > 0) && (
        <Section title={t('balances.heldByGroup')}>
          <RowGroup>
            {savingsPaise > 0 && (
              <ItemRow
                title={t('home.savings')}
                leading={<IconTile name="piggy-bank-outline" tone="success" />}
                amount={formatAmount(savingsPaise)}
                onPress={() => navigation.navigate('Passbook')}
              />
            )}
            {advancePaise > 0 && (
              <ItemRow
                title={t('home.advance')}
                leading={<IconTile name="wallet-plus-outline" />}
                amount={formatAmount(advancePaise)}
                onPress={() => navigation.navigate('Advances', { userId })}
              />
            )}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
