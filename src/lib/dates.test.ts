import { toCalendarDate, toInstant } from './dates';

test('an instant takes the date of the given time zone', () => {
  expect(toCalendarDate('2027-03-31T19:00:00Z', 'Asia/Kolkata')).toBe('2027-04-01');
});

test('a calendar date is the same in every time zone', () => {
  expect(toCalendarDate('2027-08-01', 'America/Los_Angeles')).toBe('2027-08-01');
});

test('a local date and time become the instant of the given time zone', () => {
  expect(toInstant('2027-04-01', '00:30', 'Asia/Kolkata').toISOString()).toBe('2027-03-31T19:00:00.000Z');
});
