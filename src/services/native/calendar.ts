import CalendarEvents from 'react-native-calendar-events';
import type { Calendar } from '..';

/** Without a `calendarId`, Android writes to calendar 1, which may not exist. */
async function findWritableCalendarId(): Promise<string | undefined> {
  const calendars = (await CalendarEvents.findCalendars()).filter(({ allowsModifications }) => allowsModifications);
  return (calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0])?.id;
}

export const calendar: Calendar = {
  async saveEntry(entry, existingEntryId) {
    if ((await CalendarEvents.requestPermissions()) !== 'authorized') {
      return { status: 'denied' };
    }
    // An empty string clears the field of an existing entry. iOS reads `notes`, and Android `description`.
    const details = {
      startDate: entry.startsAt.toISOString(),
      endDate: entry.endsAt.toISOString(),
      location: entry.place ?? '',
      notes: entry.description ?? '',
      description: entry.description ?? '',
    };
    // Android reports success for an update of a deleted entry.
    if (existingEntryId !== null && (await CalendarEvents.findEventById(existingEntryId))) {
      const entryId = await CalendarEvents.saveEvent(entry.title, { ...details, id: existingEntryId });
      return { status: 'saved', entryId };
    }
    const calendarId = await findWritableCalendarId();
    if (calendarId === undefined) {
      return { status: 'no_calendar' };
    }
    return { status: 'saved', entryId: await CalendarEvents.saveEvent(entry.title, { ...details, calendarId }) };
  },
};
