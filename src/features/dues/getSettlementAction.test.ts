import { getSettlementAction } from './getSettlementAction';

const DUE = { id: 'due', debtorUserId: 'a', creditorUserId: null, openPaise: 700 };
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
  ['admin', { ...PAYOUT, submittedPayoutId: 'payout' }, 'PaymentDetail', { paymentId: 'payout' }],
])('viewer %s settles %j on %s', (userId, fields, route, params) => {
  const navigate = jest.fn();
  getSettlementAction({ ...DUE, ...fields }, { userId, isAdmin: userId === 'admin' }).openScreen({ navigate });
  expect(navigate).toHaveBeenCalledWith(route, params);
});

test.each([PAYOUT, { openPaise: 0 }])('a member has no action for %j', fields => {
  expect(getSettlementAction({ ...DUE, ...fields }, { userId: 'a', isAdmin: false })).toBeNull();
});
