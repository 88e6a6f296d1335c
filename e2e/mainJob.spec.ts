import { addMember, createDue, createGroup } from './support/api';
import { logIn, readReceipt } from './support/flows';
import { expect, test } from './support/test';

test('a member logs in and uploads a proof, an admin verifies it, and the balance updates live', async ({
  openPhone,
}) => {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 1500_00);
  const adminPhone = await openPhone(group.admin, group.id);
  await adminPhone.tap('Verify');
  await expect(adminPhone.getHeading('All caught up')).toBeVisible();

  const memberPhone = await openPhone();
  await logIn(memberPhone, member);
  await memberPhone.tap(/Jyoti Self-Help Group/);
  await expect(memberPhone.getHeading('You owe ₹1,500')).toBeVisible();
  await readReceipt(memberPhone);
  await memberPhone.tap('Submit ₹1,500');
  await adminPhone.tap('Verify ₹1,500');

  await expect(memberPhone.getHeading('You owe ₹0')).toBeVisible();
});
