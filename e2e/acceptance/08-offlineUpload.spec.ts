import { addMember, createGroup } from '../support/api';
import { readReceipt } from '../support/flows';
import { expect, test } from '../support/test';

test('a payment uploaded in airplane mode waits, then reaches the admin', async ({ openPhone }) => {
  const group = await createGroup();
  const memberPhone = await openPhone(await addMember(group), group.id);
  const adminPhone = await openPhone(group.admin, group.id);
  await adminPhone.tap('Verify');
  await expect(memberPhone.getHeading('You owe ₹0')).toBeVisible();

  await memberPhone.setAirplaneMode(true);
  await readReceipt(memberPhone);
  await memberPhone.tap('Submit ₹1,500');
  await expect(memberPhone.getButton(/₹1,500.*Pending sync/)).toBeVisible();
  await expect(adminPhone.getHeading('All caught up')).toBeVisible();
  await memberPhone.setAirplaneMode(false);

  await expect(adminPhone.getButton('Verify ₹1,500')).toBeVisible();
  await expect(memberPhone.getButton(/₹1,500.*Submitted/)).toBeVisible();
});
