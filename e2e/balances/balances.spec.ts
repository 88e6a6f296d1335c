import type { Phone } from '../support/Phone';
import { addMember, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { expect, test } from '../support/test';

async function openAdminBalances(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.tap(/balances/i);
}

test("a counterparty's row shows the net amount, and opens only the entries with them", async ({ openPhone }) => {
  const group = await createGroup();
  const [member, counterparty] = await Promise.all([addMember(group), addMember(group, 'Meena Patil')]);
  await createDue(group, member, 1500_00, { note: 'Monthly savings' });
  await createDue(group, member, 200_00, { creditorUserId: counterparty.id, category: 'other', note: 'Bus fare' });
  await createDue(group, counterparty, 600_00, { creditorUserId: member.id, category: 'other', note: 'Seeds' });
  const phone = await openPhone(member, group.id);

  await phone.openTab('Balances');
  await phone.tap(/Meena Patil.*₹400.*Owed to you/);

  await expect(phone.getButton(/Bus fare.*To Meena Patil.*₹200/)).toBeVisible();
  await expect(phone.getButton(/Seeds.*From Meena Patil.*₹600/)).toBeVisible();
  await expect(phone.getButton(/Monthly savings/)).toBeHidden();
});

test("an admin's reminder opens WhatsApp with the debtor's number and total", async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await Promise.all([createDue(group, member, 1500_00), createDue(group, member, 50_00)]);
  const phone = await openPhone(group.admin, group.id);
  await openAdminBalances(phone);

  await phone.tap('Remind Sunita Devi');

  const { protocol, searchParams } = new URL((await phone.getOutputs('url'))[0]);
  expect([protocol, searchParams.get('phone')]).toEqual(['whatsapp:', member.phone.slice(1)]);
  expect(searchParams.get('text')).toContain('Sunita Devi, a reminder that ₹1,550 is due to Jyoti Self-Help Group');
});

test("changing an advance's targets settles the dues that then match", async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await verifyPayment(group, await submitPayment(group, member, 300_00, { allocationTargets: ['savings'] }));
  await createDue(group, member, 50_00, { category: 'fine' });
  const phone = await openPhone(group.admin, group.id);
  await openAdminBalances(phone);
  await phone.choose('Advances');

  await phone.tap(/Sunita Devi.*only for Savings.*₹300/);
  await phone.tap('Change what it is for');
  await phone.page.getByRole('checkbox', { name: 'Any due' }).click();
  await phone.tap('Save');

  await expect(phone.getButton(/Sunita Devi.*for any due.*₹250/)).toBeVisible();
});

test('a refund is limited to the advance, and leads to its payout', async ({ openPhone }) => {
  const group = await createGroup();
  await verifyPayment(group, await submitPayment(group, await addMember(group), 300_00));
  const phone = await openPhone(group.admin, group.id);
  await openAdminBalances(phone);
  await phone.choose('Advances');
  await phone.tap(/Sunita Devi.*for any due.*₹300/);
  await phone.tap('Refund');

  await phone.getField('Amount').fill('301');
  await phone.tap('Refund ₹301');
  await expect(phone.getText('Enter ₹300 or less.')).toBeVisible();
  await phone.getField('Amount').fill('100');
  await phone.tap('Refund ₹100');

  await expect(phone.getButton('Record payout of ₹100')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getButton(/Sunita Devi.*for any due.*₹200/)).toBeVisible();
});

test('a withdrawal of savings becomes a due that the group pays out', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 1000_00);
  await verifyPayment(group, await submitPayment(group, member, 1000_00));
  const phone = await openPhone(group.admin, group.id);
  await openAdminBalances(phone);
  await phone.tap(/^Savings and balance of a member/);
  await phone.tap(/Sunita Devi/);

  await phone.tap('Withdraw');
  await phone.getField('Amount').fill('400');
  await phone.tap('Withdraw ₹400');

  await expect(phone.getText('Jyoti Self-Help Group owes Sunita Devi')).toBeVisible();
  await phone.tap('Record payout of ₹400');
  await expect(phone.getHeading('Record payout')).toBeVisible();
  await expect(phone.getField('Amount')).toHaveValue('400');
});
