import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttendanceReport, MeetingAttendance, MemberAttendance } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  Avatar,
  IconTile,
  ItemRow,
  PagedList,
  ProgressBar,
  SegmentedControl,
  SummaryCard,
  useFormat,
  useIsLargeText,
  usePageItems,
} from '../../../ui';
import { getAttendanceQuery, getMemberAttendanceQuery } from '../api';
import { ComparisonChart } from '../components/ComparisonChart';
import { ReportScreen } from '../components/ReportScreen';
import { formatPercent } from '../figures';
import { usePeriod } from '../usePeriod';

const VIEWS = ['members', 'meetings'] as const;

export function AttendanceScreen({ route }: ScreenProps<'AttendanceReport'>): ReactElement {
  const { t } = useTranslation();
  const { orgId } = useActiveMembership();
  const { range, rangeText, periodFilter } = usePeriod(route.params.period);
  const [view, setView] = useState<(typeof VIEWS)[number]>('members');
  const meetingsQuery = useInfiniteQuery(getAttendanceQuery(orgId, range));
  const membersQuery = useInfiniteQuery(getMemberAttendanceQuery(orgId, range));
  const meetings = usePageItems(meetingsQuery.data);
  const members = usePageItems(membersQuery.data);
  const report = meetingsQuery.data?.pages[0];
  const hasMarks = report !== undefined && report.markedCount > 0;
  const [query, items] = hasMarks && view === 'members' ? [membersQuery, members] : [meetingsQuery, meetings];
  return (
    <ReportScreen name="attendance" dates={range} canExport={hasMarks}>
      <PagedList<MeetingAttendance | MemberAttendance>
        query={{ ...query, refetch: () => Promise.all([meetingsQuery.refetch(), membersQuery.refetch()]) }}
        items={items}
        getKey={item => ('userId' in item ? item.userId : item.eventId)}
        renderItem={item => ('userId' in item ? <MemberRow member={item} /> : <MeetingRow meeting={item} />)}
        header={
          <>
            {periodFilter}
            {hasMarks && (
              <>
                <AttendanceSummary report={report} rangeText={rangeText} />
                <SegmentedControl
                  label={t('reports.attendance.title')}
                  choices={VIEWS.map(value => ({ value, label: t(`reports.attendance.view.${value}`) }))}
                  value={view}
                  onChange={setView}
                />
              </>
            )}
          </>
        }
        empty={{
          icon: 'account-check-outline',
          title: t('reports.attendance.emptyTitle'),
          message: t('reports.attendance.emptyMessage'),
        }}
      />
    </ReportScreen>
  );
}

function AttendanceSummary({ report, rangeText }: { report: AttendanceReport; rangeText: string }): ReactElement {
  const { t } = useTranslation();
  const { formatPattern, formatDate } = useFormat();
  const { attendedCount, markedCount, meetingCount, items } = report;
  return (
    <>
      <SummaryCard
        label={t('reports.attendance.average', { count: meetingCount })}
        amount={formatPercent(attendedCount, markedCount)}
        caption={rangeText}
      >
        <ProgressBar isOnBrand fraction={attendedCount / markedCount} />
      </SummaryCard>
      <ComparisonChart
        series={[
          { label: t('events.present'), color: 'primary' },
          { label: t('events.absent'), color: 'accent' },
        ]}
        columns={[...items].reverse().map(meeting => ({
          key: meeting.eventId,
          label: formatPattern(meeting.startsAt, 'd LLL'),
          title: `${meeting.title} · ${formatDate(meeting.startsAt)}`,
          values: [meeting.attendedCount, meeting.markedCount - meeting.attendedCount],
        }))}
        formatValue={String}
      />
    </>
  );
}

function MemberRow({ member }: { member: MemberAttendance }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { userId, displayName, attendedCount, markedCount } = member;
  return (
    <ItemRow
      title={displayName}
      subtitle={t('reports.attendance.memberCounts', { attendedCount, count: markedCount })}
      leading={!isLargeText && <Avatar name={displayName} />}
      amount={formatPercent(attendedCount, markedCount)}
      onPress={() => navigation.navigate('MemberDetail', { userId })}
    />
  );
}

function MeetingRow({ meeting }: { meeting: MeetingAttendance }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormat();
  const { eventId, title, startsAt, attendedCount, markedCount } = meeting;
  const counts =
    markedCount > 0
      ? t('reports.attendance.meetingCounts', { attendedCount, markedCount })
      : t('reports.attendance.notMarked');
  return (
    <ItemRow
      title={title}
      subtitle={`${formatShortDate(startsAt)}\n${counts}`}
      leading={<IconTile name="calendar-blank-outline" />}
      amount={markedCount > 0 ? formatPercent(attendedCount, markedCount) : undefined}
      onPress={() => navigation.navigate('EventDetail', { eventId })}
    />
  );
}
