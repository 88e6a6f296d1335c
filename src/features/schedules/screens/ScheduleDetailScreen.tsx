import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { Header, PagedList, Screen, usePageItems } from '../../../ui';
import { getPeriodsQuery, getScheduleQuery } from '../api';
import { PeriodRow } from '../components/PeriodRow';
import { ScheduleActions } from '../components/ScheduleActions';
import { ScheduleOverview, UpcomingPeriods } from '../components/ScheduleOverview';

export function ScheduleDetailScreen({ route: { params } }: ScreenProps<'ScheduleDetail'>): ReactElement {
  const { t } = useTranslation();
  const { orgId, isAdmin } = useActiveMembership();
  const scheduleQuery = useQuery(getScheduleQuery(orgId, params.scheduleId));
  const periodsQuery = useInfiniteQuery(getPeriodsQuery(orgId, params.scheduleId));
  const schedule = scheduleQuery.data;
  const query = {
    ...periodsQuery,
    data: schedule && periodsQuery.data,
    error: scheduleQuery.error ?? periodsQuery.error,
    refetch: () => Promise.all([scheduleQuery.refetch(), periodsQuery.refetch()]),
  };
  const header = schedule && (
    <>
      <ScheduleOverview schedule={schedule} />
      {isAdmin && schedule.status !== 'ended' && <ScheduleActions schedule={schedule} />}
      <UpcomingPeriods schedule={schedule} />
    </>
  );
  return (
    <Screen header={<Header title={t('schedules.detail.title')} />}>
      <PagedList
        query={query}
        items={usePageItems(query.data)}
        getKey={period => period.id}
        getSectionTitle={() => t('schedules.detail.billed')}
        renderItem={period => <PeriodRow period={period} />}
        header={header}
        empty={{
          icon: 'clipboard-text-outline',
          title: t('schedules.detail.emptyTitle'),
          message: t(`schedules.detail.${schedule?.status === 'ended' ? 'emptyEndedMessage' : 'emptyMessage'}`),
        }}
      />
    </Screen>
  );
}
