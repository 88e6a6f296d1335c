import { submitRegistration } from '../auth/support';
import { createGroup, generatePhone } from '../support/api';
import { expect, test } from '../support/test';

test('a member registers with the join code, waits, and gets the Dashboard on approval', async ({ openPhone }) => {
  const group = await createGroup();
  const memberPhone = await openPhone();
  await memberPhone.tap('New here? Register');
  await memberPhone.getField('Join code').fill(group.joinCode);
  await memberPhone.getField('6-digit code').fill(await submitRegistration(memberPhone, generatePhone()));
  await expect(memberPhone.getText('Pending')).toBeVisible();

  const adminPhone = await openPhone(group.admin, group.id);
  await adminPhone.tap('Approve, 1');
  await adminPhone.tap(/^Approve \w/);
  await adminPhone.tap('Approve');

  await expect(memberPhone.getHeading('You owe ₹0')).toBeVisible();
});
