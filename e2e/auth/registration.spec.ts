import { callApi, createGroup, createUser, generatePhone } from '../support/api';
import { API_URL } from '../support/config';
import { expect, test } from '../support/test';
import { submitRegistration } from './support';

test('a wrong join code is corrected without a new SMS code', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone();
  await phone.tap('New here? Register');
  await phone.getField('Join code').fill('ZZZZ ZZZZ');
  await phone.getField('6-digit code').fill(await submitRegistration(phone, generatePhone()));
  await expect(phone.getText('No group has this code. Check it with your admin.')).toBeVisible();

  await phone.getField('Join code').fill(group.joinCode.toLowerCase());
  await phone.tap('Join group');

  await expect(phone.getText('Pending')).toBeVisible();
  const { items } = await callApi(group.admin, 'GET', `/orgs/${group.id}/members?status=pending`);
  expect(items).toHaveLength(1);
});

test('a registration that is retried after a lost response creates no second group', async ({ openPhone }) => {
  const phone = await openPhone();
  let createCount = 0;
  await phone.page.route(`${API_URL}/orgs`, async route => {
    createCount += 1;
    await route.fetch();
    await route.abort();
  });
  await phone.tap('New here? Register');
  await phone.choose('Start a group');
  await phone.getField('Group name').fill('Pragati Bachat Gat');
  await phone.getField('6-digit code').fill(await submitRegistration(phone, generatePhone()));

  await phone.tap('Create group');

  await expect(phone.getButton(/Pragati Bachat Gat.*switch group/)).toBeVisible();
  expect(createCount).toBe(1);
});

test('a number that has an account is led to the login', async ({ openPhone }) => {
  const user = await createUser('Sunita Devi');
  const phone = await openPhone();
  await phone.tap('New here? Register');
  await phone.getField('Join code').fill('ZZZZZZZZ');
  await phone.getField('6-digit code').fill(await submitRegistration(phone, user.phone));

  await phone.tap('Log in');

  await expect(phone.getField('Mobile number')).toHaveValue(new RegExp(`${user.phone.slice(-5)}$`));
  await expect(phone.getHeading('Member login')).toBeVisible();
});
