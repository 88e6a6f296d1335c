import { matchesFilter } from './matchesFilter';

const TODAY = '2027-01-15';
const DUE = { debtorUserId: 'a', creditorUserId: null, category: 'fee', dueDate: null, openPaise: 700 };

test.each([
  [{ state: 'open', memberUserId: 'a', counterparty: 'organization', category: 'fee' }, true],
  [{ memberUserId: 'a', counterparty: 'b' }, false],
  [{ creditorUserId: 'a' }, false],
  [{ category: 'fine' }, false],
  [{ state: 'overdue' }, false],
  [{ state: 'closed' }, false],
])('an open fee of member a to the organization matches %j: %s', (filter, expected) => {
  expect(matchesFilter(DUE, filter, TODAY)).toBe(expected);
});
