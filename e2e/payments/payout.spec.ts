import type { Phone } from '../support/Phone';
import { callApi, listPayments, submitPayment } from '../support/api';
import { expect, test } from '../support/test';
import { createGroupWithPayout } from './steps';

async function openPayoutForm(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.tap('Dues');
  await phone.tap(/Sunita Devi.*₹400/);
  await phone.tap('Record payout of ₹400');
}

test("an admin's payout is limited to its due", async ({ openPhone }) => {
  const group = await createGroupWithPayout();
  const phone = await openPhone(group.admin, group.id);
  await openPayoutForm(phone);

  await phone.getField('Amount').fill('401');
  await phone.tap('Submit ₹401');
  await expect(phone.getText('This is more than the group owes.')).toBeVisible();
  await phone.getField('Amount').fill('400');
  await phone.tap('Submit ₹400');

  await expect
    .poll(async () => (await listPayments(group))[0])
    .toMatchObject({ direction: 'from_org', amountPaise: 400_00 });
});

test('the payout form warns of a payout that is not verified yet', async ({ openPhone }) => {
  const group = await createGroupWithPayout();
  const [due] = (await callApi(group.admin, 'GET', `/orgs/${group.id}/dues?state=open`)).items;
  const payout = { direction: 'from_org', memberUserId: due.creditorUserId, dueId: due.id };
  const phone = await openPhone(group.admin, group.id);
  await openPayoutForm(phone);

  await submitPayment(group, group.admin, 400_00, payout);

  await expect(phone.getText(/^A payout of ₹400 to this member is already recorded/)).toBeVisible();
});
