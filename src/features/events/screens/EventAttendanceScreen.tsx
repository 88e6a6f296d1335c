import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { getNow } from '../../../lib/serverClock';
import { useActiveMembership } from '../../../session';
import { useOutbox } from '../../../sync';
import {
  Button,
  Card,
  DiscardGuard,
  FieldPair,
  FigureRow,
  Header,
  Notice,
  PagedList,
  Screen,
  SubmitFooter,
  Text,
  useSubmission,
  useToast,
} from '../../../ui';
import { getDirectoryQuery } from '../../organizations';
import { listChangedMarks } from '../attendanceMarks';
import { AttendanceRow } from '../components/AttendanceRow';
import { markAttendanceOperation } from '../operations';
import { useAttendanceMarks, useEvent } from '../useEvents';

export function EventAttendanceScreen({ route }: ScreenProps<'EventAttendance'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { orgId } = useActiveMembership();
  const outbox = useOutbox();
  const toast = useToast();
  const directoryQuery = useQuery(getDirectoryQuery(orgId));
  const directory = directoryQuery.data;
  const { query } = useEvent(eventId);
  const event = query.data;
  const [enteredMarks, setEnteredMarks] = useState(new Map<string, boolean | null>());

  const savedMarks = useAttendanceMarks(eventId);
  const marks = new Map([...savedMarks, ...enteredMarks]);
  const changedMarks = listChangedMarks(enteredMarks, savedMarks);
  const members = (directory ?? []).filter(({ userId, status }) => status === 'active' || savedMarks.has(userId));
  const listUserIds = (attended: boolean | null): string[] =>
    members.map(({ userId }) => userId).filter(userId => (marks.get(userId) ?? null) === attended);
  const unmarkedIds = listUserIds(null);
  // Until the saved marks arrive, every member looks unmarked.
  const areMarksLoading = !event?.attendees && query.isFetching;

  function setMarks(userIds: string[], attended: boolean | null): void {
    setEnteredMarks(previous => new Map([...previous, ...userIds.map(userId => [userId, attended] as const)]));
  }

  const submission = useSubmission(async (title: string) => {
    const body = {
      updatedAt: getNow().toISOString(),
      marks: changedMarks,
    };
    const payload = { orgId, eventId, title, body };
    const { isSynced } = await outbox.submit(markAttendanceOperation, { orgId, recordId: eventId, payload });
    toast.showSuccess(t(isSynced ? 'events.attendance.saved' : 'common.savedOffline'));
  });

  const header = event && directory && (
    <>
      <Card $gap="md">
        <Text variant="strong">{event.title}</Text>
        <FigureRow
          figures={[
            { label: t('events.present'), value: String(listUserIds(true).length), color: 'success' },
            { label: t('events.absent'), value: String(listUserIds(false).length), color: 'danger' },
            { label: t('events.notMarked'), value: String(unmarkedIds.length) },
          ]}
        />
        <FieldPair>
          {[true, false].map(attended => (
            <Button
              key={String(attended)}
              isCompact
              variant="tonal"
              label={t(attended ? 'events.attendance.restPresent' : 'events.attendance.restAbsent')}
              isDisabled={areMarksLoading || unmarkedIds.length === 0}
              onPress={() => setMarks(unmarkedIds, attended)}
            />
          ))}
        </FieldPair>
      </Card>
      {!event.attendees && !query.isFetching && <Notice tone="warning" message={t('events.attendance.notLoaded')} />}
    </>
  );
  const footer = event && directory && (
    <SubmitFooter
      submission={submission}
      label={t('events.attendance.save')}
      isDisabled={changedMarks.length === 0}
      onPress={() => submission.submit(event.title)}
    />
  );
  return (
    <Screen header={<Header title={t('events.attendance.title')} />} footer={footer}>
      <PagedList
        query={directory ? query : directoryQuery}
        items={event ? members : []}
        getKey={member => member.userId}
        renderItem={member => (
          <AttendanceRow
            member={member}
            attended={marks.get(member.userId) ?? null}
            onChange={attended => setMarks([member.userId], attended)}
          />
        )}
        header={header}
        empty={{
          icon: 'account-group-outline',
          title: t('events.attendance.emptyTitle'),
          message: t('common.notCached'),
        }}
      />
      <DiscardGuard isDirty={changedMarks.length > 0} isSaved={submission.isSaved} />
    </Screen>
  );
}
