import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '../../lib/AppError';
import { getEditTime } from '../../lib/serverClock';
import { useActiveMembership } from '../../session';
import { getCorrection, useOutbox } from '../../sync';
import { type Submission, useSubmission, useToast } from '../../ui';
import type { EventContent } from './eventForm';
import type { ListedEvent } from './mergeWrites';
import { createEventOperation, editEventOperation } from './operations';
import { useEventWrites } from './useEvents';

/** The event's unsynced create and edits, oldest first. Each holds the whole content. */
export function useContentWrites(eventId: string) {
  const { creates, edits } = useEventWrites();
  return [...creates, ...edits].filter(item => item.recordId === eventId);
}

/** Edits `event`, or creates a new one without it. */
export function useSaveEvent(event: ListedEvent | undefined): Submission<EventContent> & { eventId: string } {
  const { t } = useTranslation();
  const { orgId, isAdmin } = useActiveMembership();
  const outbox = useOutbox();
  const toast = useToast();
  // One id for the life of the form, so that no repeat of Save can make a second event.
  const [eventId] = useState(() => event?.id ?? createUuid());
  const [initialEvent] = useState(event);
  const contentWrites = useContentWrites(eventId);
  const isCreateRefused = contentWrites.some(item => item.isFailed && item.op === createEventOperation.name);

  const submission: Submission<EventContent> = useSubmission(async (content: EventContent) => {
    // An admin's decision during the edit is a conflict. Once it was shown, the user saves over the latest version.
    const seenEvent = getErrorCode(submission.error) === 'edit_conflict' ? event : initialEvent;
    const write = { orgId, recordId: eventId, ...getCorrection(contentWrites) };
    if (seenEvent && !isCreateRefused) {
      const body = { ...content, status: seenEvent.status, updatedAt: getEditTime(seenEvent.updatedAt) };
      const { isSynced } = await outbox.submit(editEventOperation, { ...write, payload: { orgId, eventId, body } });
      toast.showSuccess(t(isSynced ? 'events.form.edited' : 'common.savedOffline'));
    } else {
      const body = { ...content, id: eventId };
      const { isSynced } = await outbox.submit(createEventOperation, { ...write, payload: { orgId, body } });
      const syncedKey = isAdmin ? 'events.form.created' : 'events.form.requested';
      toast.showSuccess(t(isSynced ? syncedKey : 'common.savedOffline'));
    }
  });
  return { ...submission, eventId };
}
