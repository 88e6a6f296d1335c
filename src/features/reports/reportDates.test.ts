import { getCutoff, getReportRange, listStatementYears } from './reportDates';

const TODAY = '2027-01-10';

test.each([
  ['2027-03-31', '2027-01-31'],
  ['2027-01-31', '2027-01-31'],
  ['2026-12-31', '2026-12-31'],
])('a period to %s is reported to %s', (to, expectedTo) => {
  expect(getReportRange({ from: '2026-04-01', to }, TODAY)).toEqual({ from: '2026-04-01', to: expectedTo });
});

test.each([
  ['thisYear', '2027-03-31', { name: 'today', date: TODAY }],
  ['lastYear', '2026-03-31', { name: 'lastYear', date: '2026-03-31' }],
  ['custom', '2026-09-15', { name: 'custom', date: '2026-09-15' }],
])('the cutoff of %s to %s is %j', (name, to, expected) => {
  expect(getCutoff({ name, to }, TODAY)).toEqual(expected);
});

test('the current statement year ends today, and the previous one on 31 March', () => {
  expect(listStatementYears(TODAY).slice(0, 2)).toEqual([
    { name: '2026–27', range: { from: '2026-04-01', to: TODAY } },
    { name: '2025–26', range: { from: '2025-04-01', to: '2026-03-31' } },
  ]);
});
