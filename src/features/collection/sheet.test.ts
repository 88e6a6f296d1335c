import { buildBatch, EMPTY_SHEET, getPayablePaise, getTotals } from './sheet';

const MEMBERS = ['asha', 'geeta'].map(userId => ({ userId, displayName: userId }));

function build(entries, sheetFields = {}) {
  const options = { members: MEMBERS, getName: name => name, hasAttendance: true, now: 'now', createId: () => 'id' };
  return buildBatch(
    { ...EMPTY_SHEET, entries, ...sheetFields },
    { ...options, timeZone: 'Asia/Kolkata', fine: { amountPaise: 5000, note: 'Absent' } },
  );
}

test('the total adds typed amounts to the paisa', () => {
  const entries = { asha: { cashText: '0.10' }, geeta: { cashText: '1,500.20' } };

  expect(getTotals({ entries })).toMatchObject({ cashPaise: 150_030, paymentCount: 2 });
});

test('text that is not an amount is counted as invalid', () => {
  expect(getTotals({ entries: { asha: { cashText: '15,38' } } }).invalidCount).toBe(1);
});

test('an empty or zero box makes no payment', () => {
  expect(build({ asha: { cashText: '' }, geeta: { cashText: '0' } }).payments).toEqual([]);
});

test('the cash of a member who has left the list is still saved', () => {
  expect(build({ lata: { cashText: '200' } }).payments).toMatchObject([{ userId: 'lata', amountPaise: 20_000 }]);
});

test('a member who was not marked is absent', () => {
  expect(build({ asha: { isPresent: true, cashText: null } }).attendance).toMatchObject([
    { userId: 'asha', isPresent: true },
    { userId: 'geeta', isPresent: false },
  ]);
});

test('nobody is fined when attendance was not taken', () => {
  expect(build({ asha: { isPresent: false, cashText: '200' } }).fine).toBeNull();
});

test('a payment that awaits verification is not collected again', () => {
  expect(getPayablePaise({ openPaise: 300_000, submittedPaise: 150_000 })).toBe(150_000);
});

test.each([
  ['2027-01-11T23:59:00+05:30', '2027-01-11T23:59:00+05:30'],
  ['2027-01-12T00:00:00+05:30', '2027-01-11T17:00:00+05:30'],
])('a sheet started at %s, for a meeting on 11 January, dates its payments %s', (startedAt, expectedTime) => {
  const meeting = { startsAt: '2027-01-11T17:00:00+05:30', endsAt: '2027-01-11T18:00:00+05:30' };

  expect(build({}, { meeting, startedAt }).collectedAt).toBe(expectedTime);
});
