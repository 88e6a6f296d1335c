import { buildBatch } from './batch';
import { EMPTY_SHEET } from './sheet';

const MEMBERS = ['asha', 'geeta'].map(userId => ({ userId, displayName: userId }));

function buildTestBatch(entries, sheetFields = {}) {
  const options = { members: MEMBERS, getName: name => name, hasAttendance: true, now: 'now', createId: () => 'id' };
  return buildBatch(
    { ...EMPTY_SHEET, entries, ...sheetFields },
    { ...options, timeZone: 'Asia/Kolkata', fine: { amountPaise: 5000, note: 'Absent' } },
  );
}

test('an empty or zero cashText makes no payment', () => {
  expect(buildTestBatch({ asha: { cashText: '' }, geeta: { cashText: '0' } }).payments).toEqual([]);
});

test('the cash of a member who has left the list is still saved', () => {
  expect(buildTestBatch({ lata: { cashText: '200' } }).payments).toMatchObject([
    { userId: 'lata', amountPaise: 20_000 },
  ]);
});

test('a member who was not marked is absent', () => {
  expect(buildTestBatch({ asha: { isPresent: true, cashText: null } }).attendance).toMatchObject([
    { userId: 'asha', isPresent: true },
    { userId: 'geeta', isPresent: false },
  ]);
});

test('nobody is fined when attendance was not taken', () => {
  expect(buildTestBatch({ asha: { isPresent: false, cashText: '200' } }).fine).toBeNull();
});

test.each([
  ['2027-01-11T23:59:00+05:30', '2027-01-11T23:59:00+05:30'],
  ['2027-01-12T00:00:00+05:30', '2027-01-11T17:00:00+05:30'],
])('a sheet started at %s, for a meeting on 11 January, dates its payments %s', (startedAt, expectedTime) => {
  const meeting = { startsAt: '2027-01-11T17:00:00+05:30', endsAt: '2027-01-11T18:00:00+05:30' };

  expect(buildTestBatch({}, { meeting, startedAt }).collectedAt).toBe(expectedTime);
});
