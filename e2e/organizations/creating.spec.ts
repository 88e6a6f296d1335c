import { callApi, createGroup, createUser } from '../support/api';
import { API_URL } from '../support/config';
import { expect, test } from '../support/test';

test('an admin creates a branch, which opens', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);

  await phone.openTab('More');
  await phone.tap('Group settings');
  await phone.tap(/^Create a branch/);
  await phone.getField('Branch or village').fill('Sinnar');
  await phone.tap('Create branch');

  await expect(phone.getText('Sinnar · Admin')).toBeVisible();
  const { items } = await callApi(group.admin, 'GET', '/me/memberships');
  expect(items.map(item => item.organization.parentOrgId)).toContain(group.id);
});

test('a retry after a lost response creates no second group', async ({ openPhone }) => {
  const user = await createUser('Asha Jadhav');
  const phone = await openPhone(user);
  await phone.page.route(`${API_URL}/orgs`, route => route.fetch().then(() => route.abort()), { times: 1 });

  await phone.tap('Create a group');
  await phone.getField('Group name').fill('Jyoti Self-Help Group');
  await phone.tap('Create group');
  await expect(phone.getText(/Could not reach Mandali/)).toBeVisible();
  await phone.tap('Create group');

  await expect(phone.getText('Jyoti Self-Help Group')).toBeVisible();
  expect((await callApi(user, 'GET', '/me/memberships')).items).toHaveLength(1);
});
