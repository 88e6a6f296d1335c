import type { TFunction } from 'i18next';
import type { EventStatus } from '../../api';
import { toCalendarDate } from '../../lib/dates';
import type { Tone } from '../../theme';
import type { Format, PillProps } from '../../ui';
import { getSyncPill } from '../unsynced';
import type { ListedEvent } from './mergeWrites';
import { isApproved } from './schedule';

export const STATUS_TONES: Record<EventStatus, Tone> = {
  requested: 'warning',
  scheduled: 'primary',
  rejected: 'danger',
  cancelled: 'danger',
  completed: 'neutral',
};

export function getStatusPill(t: TFunction, status: EventStatus): PillProps {
  return { label: t(`events.status.${status}`), tone: STATUS_TONES[status] };
}

export function getAttendancePill(t: TFunction, attended: boolean | null): PillProps {
  if (attended === null) {
    return { label: t('events.notMarked'), tone: 'neutral' };
  }
  return attended ? { label: t('events.present'), tone: 'success' } : { label: t('events.absent'), tone: 'danger' };
}

/** What the viewer most needs to know about the event, or null for a scheduled one that they have not joined. */
export function getEventPill(t: TFunction, event: ListedEvent): PillProps | null {
  if (event.outboxItem) {
    return getSyncPill(t, event.outboxItem);
  }
  if (isApproved(event) && event.attended !== null) {
    return getAttendancePill(t, event.attended);
  }
  if (event.status !== 'scheduled') {
    return getStatusPill(t, event.status);
  }
  return event.joined ? { label: t('events.going'), tone: 'success' } : null;
}

/** "Thu, 5:00 pm" */
export function formatStart({ formatPattern, formatTime }: Format, event: ListedEvent): string {
  return `${formatPattern(event.startsAt, 'EEE')}, ${formatTime(event.startsAt)}`;
}

/** "5:00 pm – 6:00 pm", with the end's date when it is another day. */
export function formatTimeRange({ formatTime, formatDateTime, timeZone }: Format, event: ListedEvent): string {
  const isOneDay = toCalendarDate(event.startsAt, timeZone) === toCalendarDate(event.endsAt, timeZone);
  return `${formatTime(event.startsAt)} – ${(isOneDay ? formatTime : formatDateTime)(event.endsAt)}`;
}
