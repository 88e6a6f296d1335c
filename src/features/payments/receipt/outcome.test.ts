import { parseRows } from './testing/lines';

test.each([
  ['Paid to', 'success'],
  ['© Completed', 'success'],
  ['Your IMPS transaction is successful.', 'success'],
  ['लेन-देन सफल', 'success'],
  ['Payment unsuccessful', 'failed'],
  ['Payment of ₹500 failed', 'failed'],
  ['लेन-देन असफल', 'failed'],
  ['Transaction In Process', 'pending'],
  ['NEFT request submitted', 'pending'],
  ['Payment to', null],
  ['Paid via CRED', null],
])('"%s" is %s', (text, expectedOutcome) => {
  expect(parseRows(text, 'UTR: 612345678901').outcome).toBe(expectedOutcome);
});

test('a failure wins over "Paid to"', () => {
  expect(parseRows('Paid to', 'Lalitha K', 'Payment failed').outcome).toBe('failed');
});

test.each(['If a payment has failed, the amount is returned.', 'Pending dues for June', 'Payment initiated'])(
  '"%s" does not change a success',
  text => {
    expect(parseRows('Payment successful', text).outcome).toBe('success');
  },
);
