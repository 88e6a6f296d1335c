import { parseRows, type Row } from './testing/lines';

test.each<[string, Row[]]>([
  ['after a label', ['To: Lalitha K']],
  ['below a label', ['Paid to', 'Lalitha K']],
  ['in a table', [['Beneficiary Name', 'Lalitha K']]],
  ['in a sentence', ['₹500 has been sent to Lalitha K']],
  ['before a Hindi postposition', ['Lalitha K को']],
  ['between an avatar and an amount', ['Paid to', 'LK Lalitha K %350']],
  ['before a bank', ['To: Lalitha K (HDFC Bank)']],
  ['above a date', ['Paid to Lalitha K', 'July 18, 2026']],
  ['as the banking name of a nickname', ['Paid to', 'Milk Akka', 'Banking name: Lalitha K']],
])('finds the payee %s', (_, rows) => {
  expect(parseRows('Completed', ...rows)).toMatchObject({ payerName: null, payeeName: 'Lalitha K' });
});

test('the banking name of an incoming payment is the payer', () => {
  const receipt = parseRows('Received', 'Banking Name', 'SUNITA DEVI');
  expect(receipt).toMatchObject({ payerName: 'SUNITA DEVI', payeeName: null });
});

test('joins a wrapped name', () => {
  expect(parseRows('Completed', 'To: SREE DURGA SELF', 'HELP GROUP').payeeName).toBe('SREE DURGA SELF HELP GROUP');
});

test('does not join the next row of a table', () => {
  expect(parseRows(['Paid to', 'SUNITA DEVI'], ['Paid by', 'IMRAN TADVI']).payeeName).toBe('SUNITA DEVI');
});

test('repairs a bar read for I', () => {
  expect(parseRows('Paid to JYOT| BACHAT GAT').payeeName).toBe('JYOTI BACHAT GAT');
});

test.each(['Indian Bank ••0871', 'XXXXXX3455', 'lalitha@okaxis'])('%s is not a name', text => {
  expect(parseRows('Completed', 'Sent from', text).payerName).toBeNull();
});
