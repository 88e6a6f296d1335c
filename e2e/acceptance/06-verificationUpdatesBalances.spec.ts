import { addMember, createDue, createGroup, submitPayment } from '../support/api';
import { expect, test } from '../support/test';

test('verification brings what the member owes to ₹0 with no refresh', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 1500_00);
  await submitPayment(group, member, 1500_00);
  const memberPhone = await openPhone(member, group.id);
  await expect(memberPhone.getHeading('You owe ₹1,500')).toBeVisible();

  const adminPhone = await openPhone(group.admin, group.id);
  await adminPhone.tap('Verify, 1');
  await adminPhone.tap('Verify ₹1,500');

  await expect(memberPhone.getHeading('You owe ₹0')).toBeVisible();
});
