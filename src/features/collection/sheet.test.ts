import { getPayablePaise, getTotals, updateEntries } from './sheet';

test('the total adds typed amounts to the paisa', () => {
  const entries = { asha: { cashText: '0.10' }, geeta: { cashText: '1,500.20' } };

  expect(getTotals({ entries })).toMatchObject({ cashPaise: 150_030, paymentCount: 2 });
});

test('text that is not an amount is counted as invalid', () => {
  expect(getTotals({ entries: { asha: { cashText: '15,38' } } }).invalidCount).toBe(1);
});

test('a payment that awaits verification is not collected again', () => {
  expect(getPayablePaise({ openPaise: 300_000, coveredPaise: 150_000 })).toBe(150_000);
});

test('the first present mark also marks the recorder', () => {
  expect(updateEntries({}, 'geeta', { isPresent: true }, 'asha').asha).toEqual({ isPresent: true, cashText: null });
});

test('a recorder who was unmarked stays absent', () => {
  const entries = { asha: { isPresent: false, cashText: null } };

  expect(updateEntries(entries, 'geeta', { isPresent: true }, 'asha').asha.isPresent).toBe(false);
});

test('cash without a present mark does not mark the recorder', () => {
  expect(updateEntries({}, 'geeta', { isPresent: false, cashText: '200' }, 'asha').asha).toBeUndefined();
});
