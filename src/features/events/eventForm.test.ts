import { createEventSchema, getRepeatValues, moveStart, toFormValues } from './eventForm';
import { buildEvent, TIME_ZONE } from './testing/events';

const VALUES = toFormValues(buildEvent(), TIME_ZONE);
const PAST_DATES = { startDate: '2020-01-01', endDate: '2020-01-01' };

function parseValues(changes, { isRequest = false, timeZone = TIME_ZONE } = {}) {
  return createEventSchema(key => key, timeZone, isRequest).safeParse({ ...VALUES, ...changes });
}

test("times are read in the organization's time zone", () => {
  expect(parseValues({}, { timeZone: 'Asia/Dubai' }).data.startsAt).toBe('2027-01-11T13:00:00.000Z');
});

test('an end that equals the start is refused', () => {
  expect(parseValues({ endTime: VALUES.startTime }).error.issues).toMatchObject([{ path: ['endTime'] }]);
});

test('a past start is refused only for a request', () => {
  expect(parseValues(PAST_DATES).success).toBe(true);
  expect(parseValues(PAST_DATES, { isRequest: true }).error.issues).toMatchObject([{ path: ['startTime'] }]);
});

test('moving the start keeps the duration across midnight', () => {
  expect(moveStart(VALUES, { startTime: '23:30' }, TIME_ZONE)).toMatchObject({
    endDate: '2027-01-12',
    endTime: '00:30',
  });
});

test.each([
  ['2027-01-01', '2027-02-28'],
  ['2027-03-05', '2027-03-31'],
])('on %s, a repeat of 31 January is on %s', (today, expectedDate) => {
  const event = buildEvent({ startsAt: '2027-01-31T11:30:00Z', endsAt: '2027-01-31T12:30:00Z' });
  expect(getRepeatValues(event, new Date(today), TIME_ZONE)).toEqual({
    ...VALUES,
    startDate: expectedDate,
    endDate: expectedDate,
  });
});
