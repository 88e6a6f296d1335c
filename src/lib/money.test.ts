import fc from 'fast-check';
import { formatMoney } from './money';
import { MAX_AMOUNT_PAISE, parseAmount } from './typedAmount';

test.each([
  [0, '₹0'],
  [5, '₹0.05'],
  [150_000, '₹1,500'],
  [15_000_050, '₹1,50,000.50'],
  [1_000_000_000, '₹1,00,00,000'],
  [-60_000, '−₹600'],
])('formats %d paise as %s', (paise, expected) => {
  expect(formatMoney(paise)).toBe(expected);
});

test('a formatted amount parses back to the same paise', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_PAISE }), paise => {
      expect(parseAmount(formatMoney(paise))).toEqual({ paise });
    }),
    { seed: 1 },
  );
});
