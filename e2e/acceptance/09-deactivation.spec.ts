import { confirmMenuAction, openMember } from '../members/support';
import { addMember, createDue, createGroup } from '../support/api';
import { expect, test } from '../support/test';

test('a deactivated member sees only the status screen until reactivated', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 1500_00);
  const memberPhone = await openPhone(member, group.id);
  await expect(memberPhone.getHeading('You owe ₹1,500')).toBeVisible();
  const adminPhone = await openPhone(group.admin, group.id);
  await openMember(adminPhone, member.name);

  await confirmMenuAction(adminPhone, 'Deactivate');
  await expect(memberPhone.getHeading('Your membership is deactivated')).toBeVisible();
  await expect(memberPhone.page.getByRole('tab')).toHaveCount(0);

  await confirmMenuAction(adminPhone, 'Reactivate');
  await expect(memberPhone.getHeading('You owe ₹1,500')).toBeVisible();
  await expect(memberPhone.page.getByRole('tab')).toHaveCount(5);
});
