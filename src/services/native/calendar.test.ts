import CalendarEvents from 'react-native-calendar-events';
import { calendar } from './calendar';

jest.mock('react-native-calendar-events', () => ({
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  findEventById: jest.fn(),
  saveEvent: jest.fn(),
}));

const library = CalendarEvents as unknown as Record<keyof typeof CalendarEvents, jest.Mock>;
const ENTRY = {
  title: 'January meeting',
  startsAt: new Date('2027-01-10T16:00:00+05:30'),
  endsAt: new Date('2027-01-10T17:00:00+05:30'),
  place: null,
  description: 'Bring passbooks',
};
const HOLIDAYS = { id: '1', isPrimary: true, allowsModifications: false };
const LOCAL = { id: '2', allowsModifications: true };
const PRIMARY = { id: '3', isPrimary: true, allowsModifications: true };

beforeEach(() => {
  jest.resetAllMocks();
  library.requestPermissions.mockResolvedValue('authorized');
  library.findCalendars.mockResolvedValue([HOLIDAYS, LOCAL, PRIMARY]);
  library.saveEvent.mockResolvedValue('41');
});

test('adds the entry to the primary writable calendar', async () => {
  expect(await calendar.saveEntry(ENTRY, null)).toEqual({ status: 'saved', entryId: '41' });
  expect(library.saveEvent).toHaveBeenCalledWith('January meeting', {
    calendarId: '3',
    startDate: '2027-01-10T10:30:00.000Z',
    endDate: '2027-01-10T11:30:00.000Z',
    location: '',
    notes: 'Bring passbooks',
    description: 'Bring passbooks',
  });
});

test('uses another writable calendar when the primary one is read-only', async () => {
  library.findCalendars.mockResolvedValue([HOLIDAYS, LOCAL]);
  await calendar.saveEntry(ENTRY, null);
  expect(library.saveEvent.mock.calls[0][1].calendarId).toBe('2');
});

test('reports that no calendar is writable', async () => {
  library.findCalendars.mockResolvedValue([HOLIDAYS]);
  expect(await calendar.saveEntry(ENTRY, null)).toEqual({ status: 'no_calendar' });
});

test('reports a denied permission', async () => {
  library.requestPermissions.mockResolvedValue('denied');
  expect(await calendar.saveEntry(ENTRY, null)).toEqual({ status: 'denied' });
});

test('updates an entry that still exists', async () => {
  library.findEventById.mockResolvedValue({ id: '40' });
  await calendar.saveEntry(ENTRY, '40');
  expect(library.saveEvent.mock.calls[0][1].id).toBe('40');
});

test('adds a new entry when the user deleted the old one', async () => {
  library.findEventById.mockResolvedValue(null);
  await calendar.saveEntry(ENTRY, '40');
  expect(library.saveEvent.mock.calls[0][1]).not.toHaveProperty('id');
});

test('rejects when the calendar provider fails', async () => {
  library.saveEvent.mockRejectedValue(new Error('Unable to save event'));
  await expect(calendar.saveEntry(ENTRY, null)).rejects.toThrow('Unable to save event');
});
