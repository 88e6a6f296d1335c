import { submitRegistration } from '../auth/support';
import { generatePhone } from '../support/api';
import { expect, test } from '../support/test';

test('an admin registers a new organization, and gets an empty Dashboard and a join code', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tap('New here? Register');
  await phone.choose('Start a group');
  await phone.getField('Group name').fill('Pragati Bachat Gat');
  await phone.getField('Branch or village (optional)').fill('Sinnar');
  await phone.getField('6-digit code').fill(await submitRegistration(phone, generatePhone()));

  await expect(phone.getButton(/Pragati Bachat Gat.*switch group/)).toBeVisible();
  await expect(phone.getText('₹0').first()).toBeVisible();
  await expect(phone.getText(/₹[1-9]/)).toHaveCount(0);

  await phone.openTab('More');
  await phone.tap(/^Group settings/);
  await expect(phone.getText(/^[A-Z0-9]{4} ?[A-Z0-9]{4}$/)).toBeVisible();
});
