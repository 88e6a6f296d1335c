import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { AppError } from '../../lib/AppError';
import { useServices } from '../../services';
import { useSession } from '../../session';
import { useToast } from '../../ui';
import type { ListedEvent } from './mergeWrites';

const ENTRY_KEY_PREFIX = 'calendarEntry:';

/** The token of the session in which the user denied access. It is not stored, so a restart asks again. */
const useDenial = create<{ token: string | null }>(() => ({ token: null }));

/** Returns null after a denial in this session. Adding an event again updates the entry that it already has. */
export function useAddToCalendar(event: ListedEvent): (() => void) | null {
  const { t } = useTranslation();
  const { calendar, keyValueStorage } = useServices();
  const toast = useToast();
  const token = useSession(state => state.token);
  const isDenied = useDenial(state => state.token === token);
  const isSaving = useRef(false);

  async function saveEntry(): Promise<void> {
    const { id, title, place, description } = event;
    const existingEntryId = await keyValueStorage.getItem(ENTRY_KEY_PREFIX + id);
    const entry = { title, place, description, startsAt: new Date(event.startsAt), endsAt: new Date(event.endsAt) };
    const result = await calendar.saveEntry(entry, existingEntryId);
    if (result.status === 'denied') {
      useDenial.setState({ token });
      throw new AppError('calendar_access_denied', 'The calendar permission was denied.');
    }
    if (result.status === 'no_calendar') {
      throw new AppError('calendar_missing', 'The device has no writable calendar.');
    }
    await keyValueStorage.setItem(ENTRY_KEY_PREFIX + id, result.entryId);
    toast.showSuccess(t(result.entryId === existingEntryId ? 'events.calendarUpdated' : 'events.calendarAdded'));
  }

  async function addToCalendar(): Promise<void> {
    if (!isSaving.current) {
      isSaving.current = true;
      await saveEntry().catch(toast.showError);
      isSaving.current = false;
    }
  }

  return isDenied ? null : addToCalendar;
}
