import { callApi, createDue } from '../support/api';
import { expect, test } from './support';

test("a save stores the edits and keeps another admin's change", async ({ phone, group }) => {
  const settingsPath = `/orgs/${group.id}/settings`;
  await phone.tap('Group settings');
  await phone.getField('UPI ID (optional)').fill('jyoti@okbank');
  await phone.tap('Time zone: India');
  await phone.tap('Nepal');
  await callApi(group.admin, 'PATCH', settingsPath, { name: 'Jyoti Mahila Gat' });
  await expect(phone.getField('Group name')).toHaveValue('Jyoti Mahila Gat');

  await phone.tap('Save');
  await phone.tap('Yes, save');

  await expect(phone.getText('Settings saved')).toBeVisible();
  const expected = { name: 'Jyoti Mahila Gat', upiId: 'jyoti@okbank', timeZone: 'Asia/Kathmandu' };
  expect(await callApi(group.admin, 'GET', settingsPath)).toMatchObject(expected);
});

test('the first due locks the currency', async ({ phone, group }) => {
  await phone.tap('Group settings');
  await expect(phone.getButton(/^Currency:/)).toBeVisible();

  await createDue(group, group.admin, 500_00);

  await expect(phone.getText(/^Locked, because/)).toBeVisible();
  await expect(phone.getButton(/^Currency:/)).toHaveCount(0);
});

test('the invitation carries the new code after it is replaced', async ({ phone, group }) => {
  await phone.tap('Invite members');
  await phone.tap(/^Get a new code/);
  await phone.tap('Get a new code');
  await expect(phone.getText('The new code is ready')).toBeVisible();

  await phone.tap('Share invitation');

  const { joinCode } = await callApi(group.admin, 'GET', `/orgs/${group.id}`);
  expect(joinCode).not.toBe(group.joinCode);
  await expect.poll(() => phone.getOutputs('share')).toEqual([expect.stringContaining(`mandali://join/${joinCode}`)]);
});
