import { parseReceipt } from './parseReceipt';
import { buildLines, parseRows } from './testing/lines';

test.each([
  '4 Sept 2026, 6:05 pm',
  '06:05 pm on 04 Sep 2026',
  '4th Sep 26, 06:05 pm',
  "4 SEP '26 • 6:05pm",
  'September 4 at 6:05 PM',
  '04/09/2026 18:05:09',
  '04-Sep-2O26 6.05 PM',
  '2026-09-04 18:05',
  '4 सितंबर 2026, शाम 6:05',
])('reads %s', text => {
  expect(parseRows('Paid', text)).toMatchObject({ paidOn: '2026-09-04', paidTime: '18:05' });
});

test.each([
  ['12:12 am', '00:12'],
  ['12:12 pm', '12:12'],
])('%s is %s', (text, expectedTime) => {
  expect(parseRows('Paid', `4 Sep 2026, ${text}`).paidTime).toBe(expectedTime);
});

test('a date with no year is the latest one not after the capture', () => {
  expect(parseRows('Paid', '10:40 PM, 31 Dec').paidOn).toBe('2025-12-31');
});

test.each([
  ['Today', '2027-01-01'],
  ['Yesterday', '2026-12-31'],
  ['1 Jan', '2027-01-01'],
])('"%s" is relative to the date in India', (text, expectedDate) => {
  const capturedAt = new Date('2026-12-31T19:00:00Z');
  expect(parseReceipt(buildLines(['Paid', `${text}, 12:10 am`]), capturedAt).paidOn).toBe(expectedDate);
});

test.each(['31 Feb 2026', '12/13/2025', '21 Sep 2026', 'Due date 5 Sep 2026', 'T2609040803401212141760'])(
  '%s is not a payment date',
  text => {
    expect(parseRows('Paid', text).paidOn).toBeNull();
  },
);

test('a timestamp wins over a date in a note', () => {
  expect(parseRows('Paid', 'Dues of 5 June 2026', '4 Sep, 6:05 pm').paidOn).toBe('2026-09-04');
});

test('finds a time under its own label', () => {
  expect(parseRows('Paid', ['Date', '04-09-2026'], ['Mode', 'UPI'], ['Time', '06:05 PM']).paidTime).toBe('18:05');
});

test('the clock of the status bar is not the time', () => {
  expect(parseRows('9:41', '4 Sep 2026', 'Paid').paidTime).toBeNull();
});
