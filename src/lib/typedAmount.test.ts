import { parseAmount } from './typedAmount';

test.each([
  ['1,50,000.50', 15_000_050],
  ['150,000.50', 15_000_050],
  ['₹ 1500', 150_000],
  ['Rs. 1,500/-', 150_000],
  ['१५००', 150_000],
  ['19.99', 1999],
  ['.5', 50],
  ['1,00,00,000', 1_000_000_000],
])('parses %s as %d paise', (text, paise) => {
  expect(parseAmount(text)).toEqual({ paise });
});

test.each([
  [' ', 'empty'],
  ['15,38', 'malformed'],
  ['-5', 'malformed'],
  ['1e3', 'malformed'],
  ['1.005', 'too_many_decimals'],
  ['0.00', 'zero'],
  ['10000000.01', 'too_large'],
])('refuses "%s" as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ error });
});
