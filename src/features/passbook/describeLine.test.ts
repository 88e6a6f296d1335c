import type { TFunction } from 'i18next';
import type { PassbookLine } from '../../api';
import { formatMoney } from '../../lib/money';
import { getLineAmount, getLineTitle } from './describeLine';

test.each([
  ['a payment', { paidInPaise: 500_00 }, '+₹500'],
  ['a reversed payment', { paidInPaise: -500_00 }, '−₹500'],
  ['a payout', { paidOutPaise: 200_00 }, '−₹200'],
  ['a reversed payout', { paidOutPaise: -200_00 }, '+₹200'],
  ['a due settled from an advance', { purposes: [{ head: 'fee', amountPaise: 50_00 }] }, '₹50'],
])('the amount of %s', (_name, fields, expected) => {
  const line = { paidInPaise: 0, paidOutPaise: 0, purposes: [], ...fields } as PassbookLine;

  expect(getLineAmount(line, formatMoney)).toBe(expected);
});

test('principal and interest share one label beside savings', () => {
  const line = { purposes: ['loan_principal', 'savings', 'loan_interest'].map(head => ({ head })) } as PassbookLine;

  expect(getLineTitle(((key: string) => key) as TFunction, line)).toBe('passbook.purpose.loan, dues.category.savings');
});
