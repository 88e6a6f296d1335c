import { addMemberWithoutLogin } from '../members/support';
import { applyToGroup, createGroup, createUser } from '../support/api';
import { expect, test } from '../support/test';

test('approving a 26th member on the free plan shows the upgrade message', async ({ openPhone }) => {
  const group = await createGroup();
  await Promise.all(Array.from({ length: 24 }, (_, index) => addMemberWithoutLogin(group, `Member ${index + 2}`)));
  await applyToGroup(group, await createUser('Geeta More'));
  const phone = await openPhone(group.admin, group.id);

  await phone.tap('Approve, 1');
  await phone.tap('Approve Geeta More');
  await phone.tap('Approve');

  await expect(phone.page.getByRole('alert')).toContainText(/free plan.*25/i);
  await phone.tap('Upgrade');
  await expect(phone.getHeading('Plans')).toBeVisible();
});
