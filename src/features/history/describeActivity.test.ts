import fs from 'node:fs';
import path from 'node:path';
import { i18n } from '../../i18n';
import { formatMoney } from '../../lib/money';
import { describeActivity } from './describeActivity';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server/src');
const ACTION_PATTERN =
  /(?<=")(?:payment|due|due_batch|schedule|cash_entry|import|bank_statement|event|membership|organization)\.[a-z_]+(?=")/g;
const ENTRY = { actorName: 'Asha', subjectName: 'Sunita', amountPaise: 1500_00 };

const describeEntry = fields =>
  describeActivity(i18n.t, { formatMoney: paise => formatMoney(paise, 'INR') }, { ...ENTRY, ...fields });

function listServerActions() {
  const fileNames = fs.readdirSync(SERVER_DIRECTORY, { recursive: true }).filter(name => name.endsWith('.py'));
  return fileNames.flatMap(
    name => fs.readFileSync(path.join(SERVER_DIRECTORY, name), 'utf8').match(ACTION_PATTERN) ?? [],
  );
}

test('every action that the server writes has its own sentence', () => {
  const actions = listServerActions();
  const isDescribed = action => !/made a change|history\.|{{/.test(describeEntry({ action }).sentence);

  expect(actions).toContain('payment.verified');
  expect(actions.filter(action => !isDescribed(action))).toEqual([]);
});

test.each([
  ['Asha', 'Asha submitted a payment of ₹1,500'],
  ['Sunita', "Asha recorded Sunita's payment of ₹1,500"],
])('a payment of %s that Asha submits reads: %s', (subjectName, expectedSentence) => {
  expect(describeEntry({ action: 'payment.submitted', subjectName }).sentence).toBe(expectedSentence);
});

test('an unknown action names its actor', () => {
  expect(describeEntry({ action: 'poll.closed' }).sentence).toBe('Asha made a change');
});

test('a change of the UPI id shows both values', () => {
  const entry = { action: 'organization.edited', oldValues: { upiId: null }, newValues: { upiId: 'jyoti@upi' } };

  expect(describeEntry(entry).details).toEqual(['UPI ID: none → jyoti@upi']);
});

test("an event's entry shows its title", () => {
  expect(describeEntry({ action: 'event.created', eventTitle: 'Monthly meeting' }).details).toEqual([
    'Monthly meeting',
  ]);
});
