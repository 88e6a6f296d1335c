import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { getNow } from '../../../lib/serverClock';
import { useActiveMembership } from '../../../session';
import { spacing } from '../../../theme';
import {
  ChipGroup,
  Dialog,
  Header,
  IconButton,
  Notice,
  PagedList,
  Row,
  Screen,
  Text,
  useFormat,
  useToast,
} from '../../../ui';
import { useAttendanceMarks } from '../../events';
import { type CollectionStore, NEW_COLLECTION, selectSheet } from '../collectionStore';
import { createSheet, type Entry, getPayablePaise, isBackdated, type Meeting, updateEntries } from '../sheet';
import { useSheetMembers } from '../useSheetMembers';
import { MemberEntry } from './MemberEntry';
import { RunningTotal } from './RunningTotal';
import { SaveButton } from './SaveButton';

interface SheetFormProps {
  store: CollectionStore;
  /** The meetings that a new sheet can be for. A sheet that has entries keeps its own. */
  meetings: Meeting[];
}

export function SheetForm({ store, meetings }: SheetFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId: recorderUserId } = useActiveMembership();
  const toast = useToast();
  const { formatDate, formatDateTime, timeZone } = useFormat();
  const { query, members } = useSheetMembers();
  const startedAt = useStore(store.state, state => selectSheet(state).startedAt);
  const storedMeeting = useStore(store.state, state => selectSheet(state).meeting);
  const [chosenMeetingId, setChosenMeetingId] = useState<string>();
  const [wasRestored] = useState(startedAt !== null);
  const [isClearing, setIsClearing] = useState(false);
  const meeting = startedAt
    ? storedMeeting
    : (meetings.find(({ id }) => id === chosenMeetingId) ?? meetings[0] ?? null);
  const hasAttendance = meeting !== null && new Date(meeting.startsAt) <= getNow();
  const isAfterMeetingDay = isBackdated({ meeting, startedAt }, getNow().toISOString(), timeZone);
  const marks = useAttendanceMarks(meeting?.id);

  // Until the first entry, the sheet follows the chosen meeting and its attendance.
  useEffect(() => {
    const presentUserIds = [...marks.keys()].filter(userId => marks.get(userId));
    const initialSheet = createSheet(meeting, presentUserIds);
    const sheet = selectSheet(store.state.getState());
    if (!sheet.startedAt && !isEqual(sheet, initialSheet)) {
      store.editSheet(() => initialSheet).catch(toast.showError);
    }
  }, [store, meeting, marks, toast]);

  function editEntry(userId: string, changes: Partial<Entry>): void {
    store
      .editSheet(sheet => ({
        meeting,
        startedAt: sheet.startedAt ?? getNow().toISOString(),
        entries: updateEntries(sheet.entries, userId, changes, isAfterMeetingDay ? null : recorderUserId),
      }))
      .catch(toast.showError);
  }

  const clearButton = <IconButton icon="broom" label={t('collection.clear')} onPress={() => setIsClearing(true)} />;
  const listHeader = members.length > 0 && (
    <>
      {!startedAt && meetings.length > 1 && (
        <ChipGroup
          label={t('collection.meeting')}
          choices={meetings.map(({ id, title }) => ({ value: id, label: title }))}
          value={meeting?.id}
          onChange={setChosenMeetingId}
        />
      )}
      <RunningTotal
        store={store}
        title={meeting?.title ?? t('collection.cashCollection')}
        payablePaise={sumBy(members, getPayablePaise)}
        hasAttendance={hasAttendance}
      />
      {wasRestored && startedAt && (
        <Notice tone="info" message={t('collection.restored', { time: formatDateTime(startedAt) })} />
      )}
      {!meeting && !startedAt && (
        <Notice
          tone="neutral"
          message={t('collection.noMeeting')}
          action={{ label: t('home.step.event.title'), onPress: () => navigation.navigate('EventForm') }}
        />
      )}
      {meeting && !hasAttendance && (
        <Notice tone="info" message={t('collection.notStarted', { time: formatDateTime(meeting.startsAt) })} />
      )}
      {meeting && isAfterMeetingDay && (
        <Notice tone="info" message={t('collection.backdated', { date: formatDate(meeting.startsAt) })} />
      )}
      <ColumnTitles $justify="space-between">
        <Text variant="label" color="secondaryText">
          {t(hasAttendance ? 'collection.present' : 'common.role.member')}
        </Text>
        <Text variant="label" color="secondaryText">
          {t('collection.cashReceived')}
        </Text>
      </ColumnTitles>
    </>
  );

  return (
    <Screen
      header={<Header title={t('collection.title')} trailing={startedAt && clearButton} />}
      footer={<SaveButton store={store} members={members} hasAttendance={hasAttendance} />}
    >
      <PagedList
        query={query}
        items={members}
        getKey={member => member.userId}
        renderItem={member => (
          <MemberEntry
            key={member.userId}
            member={member}
            store={store}
            hasAttendance={hasAttendance}
            onChange={editEntry}
          />
        )}
        header={listHeader}
        empty={{
          icon: 'account-group-outline',
          title: t('collection.emptyTitle'),
          message: t('collection.emptyMessage'),
        }}
      />
      {isClearing && (
        <Dialog
          isDestructive
          title={t('collection.clearTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('collection.clear')}
          onConfirm={() => store.replaceCollection(NEW_COLLECTION)}
          onClose={() => setIsClearing(false)}
        />
      )}
    </Screen>
  );
}

const ColumnTitles = styled(Row)`
  padding: 0px ${spacing.xs}px;
`;
