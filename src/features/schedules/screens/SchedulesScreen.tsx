import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduleSummary } from '../../../api';
import { useActiveMembership } from '../../../session';
import { FloatingButton, Header, IconTile, ItemRow, PagedList, Screen, useFormat, usePageItems } from '../../../ui';
import { CATEGORY_ICONS, getDueTitle } from '../../dues';
import { getSchedulesQuery } from '../api';
import { getRecurrenceText, getStatusPill } from '../describeSchedule';

export function SchedulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, isAdmin } = useActiveMembership();
  const query = useInfiniteQuery(getSchedulesQuery(orgId));
  return (
    <Screen header={<Header title={t('schedules.title')} />}>
      <PagedList
        hasFloatingButton={isAdmin}
        query={query}
        items={usePageItems(query.data)}
        getKey={schedule => schedule.id}
        getSectionTitle={schedule => (schedule.status === 'ended' ? t('schedules.endedSection') : '')}
        renderItem={schedule => <ScheduleRow schedule={schedule} />}
        empty={{
          icon: 'calendar-sync-outline',
          title: t('schedules.emptyTitle'),
          message: t(isAdmin ? 'schedules.emptyAdminMessage' : 'schedules.emptyMemberMessage'),
        }}
      />
      {isAdmin && <FloatingButton label={t('schedules.add')} onPress={() => navigation.navigate('ScheduleForm')} />}
    </Screen>
  );
}

function ScheduleRow({ schedule }: { schedule: ScheduleSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { status, category } = schedule;
  return (
    <ItemRow
      title={getDueTitle(t, schedule)}
      subtitle={getRecurrenceText(t, format, schedule)}
      leading={<IconTile name={CATEGORY_ICONS[category]} tone={status === 'active' ? 'primary' : 'neutral'} />}
      amount={format.formatMoney(schedule.amountPaise)}
      status={getStatusPill(t, status)}
      onPress={() => navigation.navigate('ScheduleDetail', { scheduleId: schedule.id })}
    />
  );
}
