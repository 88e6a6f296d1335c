import type { TFunction } from 'i18next';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendee } from '../../../api';
import { type EmptyStateProps, ItemRow, PagedList, type PagedListProps } from '../../../ui';
import { MemberAvatar, useDirectory } from '../../organizations';
import type { ListedEvent } from '../mergeWrites';

const ATTENDEE_SECTIONS = ['present', 'absent', 'joined'] as const;

interface AttendeeListProps extends Pick<PagedListProps<Attendee>, 'query' | 'header'> {
  event: ListedEvent;
}

export function AttendeeList({ event, ...listProps }: AttendeeListProps): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const sectionSizes = countBy(event.attendees, getSection);
  return (
    <PagedList
      {...listProps}
      items={sortBy(event.attendees, attendee => ATTENDEE_SECTIONS.indexOf(getSection(attendee)))}
      getKey={attendee => attendee.userId}
      getSectionTitle={attendee =>
        t(`events.attendees.${getSection(attendee)}`, { count: sectionSizes[getSection(attendee)] })
      }
      renderItem={({ userId, name }) => (
        <ItemRow title={name} leading={<MemberAvatar name={name} photo={directory.get(userId)?.photo} />} />
      )}
      empty={getEmptyState(t, event)}
    />
  );
}

function getSection({ attended }: Attendee): (typeof ATTENDEE_SECTIONS)[number] {
  if (attended === null) {
    return 'joined';
  }
  return attended ? 'present' : 'absent';
}

function getEmptyState(t: TFunction, { attendees, status, goingCount, attendedCount }: ListedEvent): EmptyStateProps {
  const icon = 'account-group-outline';
  if (!attendees && goingCount + attendedCount > 0) {
    const title = attendedCount
      ? t('events.presentCount', { count: attendedCount })
      : t('events.goingCount', { count: goingCount });
    return { icon, title, message: t('events.attendees.notLoaded') };
  }
  return status === 'scheduled'
    ? { icon, title: t('events.nobodyGoing'), message: t('events.attendees.emptyScheduled') }
    : { icon, title: t('events.attendees.emptyCompletedTitle'), message: t('events.attendees.emptyCompleted') };
}
