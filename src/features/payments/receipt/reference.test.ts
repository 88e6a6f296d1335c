import { parseRows, type Row } from './testing/lines';

test.each<[string, Row[]]>([
  ['after its label', ['UTR: 012345678901']],
  ['to the right of its label', [['Reference Number', '012345678901']]],
  ['below its label', ['UPl transaction lD', '012345678901']],
  ['split by spaces', ['UPI Ref No: 0123 4567 8901']],
  ['wrapped', ['UPI Ref No: 01234567', '8901']],
  ['with letters for digits', ['RRN Ol23456789O1']],
  ['before another column', ['Transaction ID Date & Time', '012345678901 30th Jul 26']],
  ["beside the app's own id", ['Txn ID 888888888888', 'Bank RRN 012345678901']],
  ['whose label is unread', ['012345678901']],
])('finds a reference %s', (_, rows) => {
  expect(parseRows('Payment successful', ...rows).referenceId).toBe('012345678901');
});

test.each<[string, Row[]]>([
  ['an account number', [['Account Number', '393920753786']]],
  ['an account number under a name', ['Paid to', 'Lalitha K', '393920753786']],
  ['a phone number', ['919000039543']],
  ['a UPI id', ['UPI transaction ID', '919000039543@upi']],
  ['an order id', ['Order reference ID', '393920753786']],
  ['11 digits', ['UTR: 62169355462']],
  ['16 digits in groups', ['Reference: 6216 9355 4620 1111']],
  ["the app's id when the UTR is unreadable", ['Txn ID 888888888888', 'UTR: 62169355462']],
  ['one of two numbers that tie', ['UTR: 012345678901', 'UTR: 612345678901']],
])('does not take %s', (_, rows) => {
  expect(parseRows('Payment successful', ...rows).referenceId).toBeNull();
});
