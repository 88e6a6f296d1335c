export interface CalendarEntry {
  title: string;
  startsAt: Date;
  endsAt: Date;
  place: string | null;
  description: string | null;
}

type CalendarResult = { status: 'saved'; entryId: string } | { status: 'denied' } | { status: 'no_calendar' };

export interface Calendar {
  /** Asks for permission, then updates the entry `existingEntryId` if it still exists, and otherwise adds one. */
  saveEntry(entry: CalendarEntry, existingEntryId: string | null): Promise<CalendarResult>;
}
