import { matchesTargets, toggleTarget } from './allocationTargets';

const contracts = [
  { id: 'loan-1', kind: 'loan' },
  { id: 'ticket-1', kind: 'chit' },
];

test.each([
  [[], 'loan_interest', 'loan-1', true],
  [['loan-1'], 'loan_principal', 'loan-1', true],
  [['loan-1'], 'loan_principal', 'loan-2', false],
  [['loan-1'], 'savings', null, false],
  [['loan-1', 'savings'], 'savings', null, true],
  [['loan-1', 'loan_interest'], 'loan_principal', 'loan-1', false],
  [['loan-1', 'loan_interest'], 'loan_interest', 'loan-2', false],
  [['loan-1', 'loan_interest', 'ticket-1'], 'chit_installment', 'ticket-1', true],
  [['loan_interest'], 'loan_interest', 'loan-2', true],
])('targets %j match a %s due of %s: %s', (targets, category, contractId, expected) => {
  expect(matchesTargets(targets, { category, contractId })).toBe(expected);
});

test('selecting loan interest also selects the loans', () => {
  expect(toggleTarget(['ticket-1'], 'loan_interest', contracts)).toEqual(['ticket-1', 'loan_interest', 'loan-1']);
});

test('removing the last loan also removes loan interest', () => {
  expect(toggleTarget(['savings', 'loan_interest', 'loan-1'], 'loan-1', contracts)).toEqual(['savings']);
});
