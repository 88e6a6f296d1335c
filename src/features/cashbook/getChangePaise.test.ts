import { getChangePaise } from './getChangePaise';

test.each([
  ['income', 'bank', [0, 700]],
  ['grant', 'cash', [700, 0]],
  ['expense', 'cash', [-700, 0]],
  ['transfer', 'cash', [-700, 700]],
  ['transfer', 'bank', [700, -700]],
  ['opening_balance', 'bank', [0, 700]],
  ['opening_savings', null, [0, 0]],
] as const)('%s with account %s changes cash and bank by %j', (kind, account, expectedChanges) => {
  const entry = { kind, account, amountPaise: 700 };

  expect([getChangePaise(entry, 'cash'), getChangePaise(entry, 'bank')]).toEqual(expectedChanges);
});
