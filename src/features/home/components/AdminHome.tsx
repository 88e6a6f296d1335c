import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminDashboard, Dashboard } from '../../../api';
import { type Action, Card, FigureRow, ProgressBar, Section, SummaryCard, useFormat } from '../../../ui';
import { ContractsSection } from '../../dues';
import { ActionTiles } from './ActionTiles';
import { CollectionsChart } from './CollectionsChart';
import { FirstSteps } from './FirstSteps';
import { GroupBooks } from './GroupBooks';
import { RecentPayments } from './RecentPayments';
import { TodaySection } from './TodaySection';
import { WaitingLoans } from './WaitingLoans';
import { PrivacyButton, useMaskedMoney } from './amountPrivacy';

export function AdminHome({ dashboard, group }: { dashboard: Dashboard; group: AdminDashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAmount = useMaskedMoney();
  const ownMoneyAction: Action =
    dashboard.pendingPaymentCount > 0
      ? {
          label: t('home.pendingCount', { count: dashboard.pendingPaymentCount }),
          onPress: () => navigation.navigate('Tabs', { screen: 'Payments', params: { status: 'submitted' } }),
        }
      : { label: t('common.tabs.Balances'), onPress: () => navigation.navigate('AdminBalances', { view: 'own' }) };
  return (
    <>
      <GroupSummary group={group} />
      <ActionTiles
        actions={[
          {
            icon: 'check-decagram-outline',
            label: t('home.action.verify'),
            count: group.submittedPaymentCount,
            onPress: () => navigation.navigate('VerifyQueue'),
          },
          {
            icon: 'account-clock-outline',
            label: t('home.action.approve'),
            count: group.pendingRegistrationCount,
            onPress: () => navigation.navigate('Tabs', { screen: 'Members', params: { status: 'pending' } }),
          },
          {
            icon: 'calendar-question-outline',
            label: t('home.action.requests'),
            count: group.eventRequestCount,
            onPress: () => navigation.navigate('EventRequests'),
          },
          { icon: 'cash-multiple', label: t('home.action.collect'), onPress: () => navigation.navigate('Collection') },
        ]}
      />
      <WaitingLoans dashboard={dashboard} />
      <FirstSteps group={group} />
      <TodaySection serverEvents={dashboard.todayEvents} />
      <GroupBooks group={group} />
      <Section title={t('home.ownMoney')} action={ownMoneyAction}>
        <Card>
          <FigureRow
            figures={[
              { label: t('home.youOwe'), value: formatAmount(dashboard.owedByMePaise) },
              { label: t('home.owedToYou'), value: formatAmount(dashboard.owedToMePaise) },
              { label: t('home.sent'), value: formatAmount(dashboard.totalSentPaise) },
              { label: t('home.received'), value: formatAmount(dashboard.totalReceivedPaise) },
            ]}
          />
        </Card>
      </Section>
      <ContractsSection contracts={dashboard.contracts} formatAmount={formatAmount} />
      {group.collections.some(({ amountPaise }) => amountPaise > 0) && (
        <Section
          title={t('home.collections')}
          action={{ label: t('home.action.history'), onPress: () => navigation.navigate('Transactions') }}
        >
          <CollectionsChart collections={group.collections} />
        </Section>
      )}
      <RecentPayments payments={dashboard.recentPayments} />
    </>
  );
}

function GroupSummary({ group }: { group: AdminDashboard }): ReactElement {
  const { t } = useTranslation();
  const { formatPattern, getToday } = useFormat();
  const formatAmount = useMaskedMoney();
  const hasDuesThisMonth = group.monthDuePaise > 0;
  const progressText = t('home.monthProgress', {
    amount: formatAmount(group.monthDuePaise),
    paidCount: group.monthPaidMemberCount,
    memberCount: group.monthMemberCount,
  });
  return (
    <SummaryCard
      label={t('home.collectedIn', { month: formatPattern(group.collections.at(-1)?.month ?? getToday(), 'MMMM') })}
      amount={formatAmount(group.monthSettledPaise)}
      caption={hasDuesThisMonth ? progressText : t('home.noDuesThisMonth')}
      cornerButton={<PrivacyButton />}
      figures={[
        { label: t('home.groupBalance'), value: formatAmount(group.balancePaise) },
        { label: t('home.outstanding'), value: formatAmount(group.outstandingPaise) },
        { label: t('home.overdue'), value: formatAmount(group.overduePaise) },
      ]}
    >
      {hasDuesThisMonth && <ProgressBar isOnBrand fraction={group.monthSettledPaise / group.monthDuePaise} />}
    </SummaryCard>
  );
}
