import { formatPercent } from './figures';

test.each([
  [29, 100, '29%'],
  [999, 1000, '99%'],
  [5, 5, '100%'],
  [0, 0, '–'],
])('%i of %i is %s', (part, whole, expected) => {
  expect(formatPercent(part, whole)).toBe(expected);
});
