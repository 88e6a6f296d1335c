import { isDebtCovered } from './isDebtCovered';

const PAYMENT = { status: 'submitted', payerUserId: 'a', payeeUserId: null, amountPaise: 1500_00 };

test.each([
  [{}, true],
  [{ amountPaise: 1499_99 }, false],
  [{ status: 'verified' }, false],
  [{ payeeUserId: 'b' }, false],
  [{ payerUserId: 'b' }, false],
])('a submitted ₹1,500 with %j covers a debt of ₹1,500: %s', (fields, expected) => {
  expect(isDebtCovered({ owedByMePaise: 1500_00, recentPayments: [{ ...PAYMENT, ...fields }] }, 'a')).toBe(expected);
});
