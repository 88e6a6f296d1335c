import { formatPhone, parsePhone } from './phone';

test.each(['9876543210', '098765 43210', '+91-98765-43210', '९८७६५४३२१०'])('parses %s as an Indian number', text => {
  expect(parsePhone(text)).toBe('+919876543210');
});

test.each(['', '98765', '1234567890'])('refuses "%s"', text => {
  expect(parsePhone(text)).toBeNull();
});

test('formats a number with no-break spaces', () => {
  expect(formatPhone('+919876543210')).toBe('+91\u00A098765\u00A043210');
});

test('parses a formatted number', () => {
  expect(parsePhone(formatPhone('+919876543210'))).toBe('+919876543210');
});
