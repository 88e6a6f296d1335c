import { listPayments } from '../support/api';
import { expect, test } from '../support/test';
import { createGroupWithPayout } from './steps';

test("an admin's payout is limited to its due", async ({ openPhone }) => {
  const group = await createGroupWithPayout();
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab('More');
  await phone.tap('Dues');
  await phone.tap(/Sunita Devi.*₹400/);
  await phone.tap('Record payout of ₹400');

  await phone.getField('Amount').fill('401');
  await phone.tap('Submit ₹401');
  await expect(phone.getText('This is more than the group owes.')).toBeVisible();
  await phone.getField('Amount').fill('400');
  await phone.tap('Submit ₹400');

  await expect
    .poll(async () => (await listPayments(group))[0])
    .toMatchObject({ direction: 'from_org', amountPaise: 400_00 });
});
