import type { Phone } from '../support/Phone';
import { addMember, createGroup } from '../support/api';
import { expect, test } from '../support/test';

async function openLoans(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.tap('Loans');
}

async function recordCashPayment(phone: Phone, amount: string): Promise<void> {
  await phone.choose('Cash');
  await phone.tap(`Submit ${amount}`);
  await phone.tap(`Verify ${amount}`);
}

test('a loan is requested, approved, disbursed and repaid', async ({ openPhone }) => {
  const group = await createGroup();
  const memberPhone = await openPhone(await addMember(group), group.id);
  await openLoans(memberPhone);
  await memberPhone.tap('Ask for a loan');
  await memberPhone.getField('Loan amount').fill('10000');
  await memberPhone.getField('Interest rate').fill('2');
  await memberPhone.getField('Months to repay').fill('10');
  await memberPhone.pickDate('First installment.*', new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10));
  await expect(memberPhone.page.getByRole('group', { name: 'Total interest ₹1,100' })).toBeVisible();
  await memberPhone.tap('Review loan');
  await memberPhone.tap('Send request');

  const adminPhone = await openPhone(group.admin, group.id);
  await adminPhone.tap(/^1 loan request is waiting/);
  await adminPhone.tap(/Sunita Devi.*₹10,000.*Requested/);
  await adminPhone.tap('Approve ₹10,000');
  await expect(adminPhone.getHeading('Lend ₹10,000 to Sunita Devi?')).toBeVisible();
  await adminPhone.tap('Approve ₹10,000');
  await adminPhone.tap('Give ₹10,000');
  await recordCashPayment(adminPhone, '₹10,000');
  await adminPhone.tap('Back');
  await adminPhone.tap('Record payment of ₹1,200');
  await recordCashPayment(adminPhone, '₹1,200');

  await memberPhone.tap(/₹9,000.*Running/);
  await expect(memberPhone.getHeading(/^Loan no\.\s1$/)).toBeVisible();
  await expect(memberPhone.getText('₹1,000 of ₹10,000 repaid')).toBeVisible();
  await expect(memberPhone.getButton(/^Installment 1.*₹1,200.*Paid/)).toBeVisible();
});
