import { getPresetRange, setRangeBound } from './periods';

test.each([
  ['thisYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['thisYear', '2027-04-01', '2027-04-01', '2028-03-31'],
  ['lastYear', '2027-01-10', '2025-04-01', '2026-03-31'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
])('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});

test('setting from after to also sets to', () => {
  const range = setRangeBound({ from: '2027-01-01', to: '2027-01-05' }, 'from', '2027-01-08');

  expect(range).toEqual({ from: '2027-01-08', to: '2027-01-08' });
});
