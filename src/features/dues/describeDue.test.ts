import { i18n } from '../../i18n';
import { getDueState, getDueTimingText } from './describeDue';
import { getSettlementAction } from './getSettlementAction';
import { matchesFilter } from './pendingDues';

const TODAY = '2027-01-15';
const DUE = {
  id: 'due',
  debtorUserId: 'a',
  creditorUserId: null,
  category: 'fee',
  dueDate: null,
  openPaise: 700,
  settledPaise: 0,
  waivedPaise: 0,
};

test.each([
  [{}, 'open'],
  [{ dueDate: TODAY }, 'open'],
  [{ dueDate: '2027-01-14', settledPaise: 300 }, 'overdue'],
  [{ settledPaise: 300 }, 'partly_paid'],
  [{ dueDate: '2027-01-14', openPaise: 0 }, 'paid'],
  [{ openPaise: 0, waivedPaise: 700 }, 'waived'],
  [{ openPaise: 0, waivedPaise: 700, debtorUserId: null }, 'cancelled'],
])('the state of %j is %s', (fields, expected) => {
  expect(getDueState({ ...DUE, ...fields }, TODAY)).toBe(expected);
});

test('a paid due shows when it was paid, not when it was due', () => {
  const due = { ...DUE, openPaise: 0, dueDate: '2026-11-15', settledAt: '2026-11-08T05:00:00Z' };

  expect(getDueTimingText(i18n.t, { formatShortDate: date => date.slice(0, 10) }, due)).toBe('paid 2026-11-08');
});

test.each([
  [{ state: 'open', memberUserId: 'a', counterparty: 'organization', category: 'fee' }, true],
  [{ memberUserId: 'a', counterparty: 'b' }, false],
  [{ creditorUserId: 'a' }, false],
  [{ category: 'fine' }, false],
  [{ state: 'overdue' }, false],
  [{ state: 'closed' }, false],
])('matchesFilter with %j is %s', (filter, expected) => {
  expect(matchesFilter(DUE, filter, TODAY)).toBe(expected);
});

describe('getSettlementAction', () => {
  const PAYOUT = { debtorUserId: null, creditorUserId: 'a' };

  test.each([
    ['a', {}, 'PayNow', { amountPaise: 700 }],
    ['a', { creditorUserId: 'b' }, 'UploadPayment', { counterpartyUserId: 'b', amountPaise: 700 }],
    [
      'b',
      { creditorUserId: 'b' },
      'UploadPayment',
      { counterpartyUserId: 'a', direction: 'from_member', amountPaise: 700 },
    ],
    ['admin', {}, 'UploadPayment', { memberUserId: 'a', amountPaise: 700 }],
    ['admin', PAYOUT, 'UploadPayment', { payoutDueId: 'due' }],
  ])('for viewer %s and %j opens %s', (userId, fields, route, params) => {
    const navigate = jest.fn();
    getSettlementAction({ ...DUE, ...fields }, { userId, isAdmin: userId === 'admin' }).openScreen({ navigate });
    expect(navigate).toHaveBeenCalledWith(route, params);
  });

  test.each([PAYOUT, { openPaise: 0 }])('offers a member nothing for %j', fields => {
    expect(getSettlementAction({ ...DUE, ...fields }, { userId: 'a', isAdmin: false })).toBeNull();
  });
});
