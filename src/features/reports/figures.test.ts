import type { LoansReport } from '../../api';
import { formatPercent, formatRiskPercent } from './figures';

test.each([
  [29, 100, '29%'],
  [999, 1000, '99%'],
  [5, 5, '100%'],
  [0, 0, '–'],
])('%i of %i is %s', (part, whole, expected) => {
  expect(formatPercent(part, whole)).toBe(expected);
});

test('a small loan at risk is not shown as 0%', () => {
  expect(formatRiskPercent({ atRiskPaise: 1, outstandingPaise: 1000 } as LoansReport)).toBe('1%');
});
