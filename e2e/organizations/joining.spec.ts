import { addMember, applyToGroup, callApi, createGroup, createUser } from '../support/api';
import { logIn } from '../support/flows';
import { expect, test } from '../support/test';

test('a user joins by a typed code, and the group opens on approval', async ({ openPhone }) => {
  const group = await createGroup();
  const user = await createUser('Sunita Devi');
  const phone = await openPhone(user);

  await phone.tap('Join a group');
  await phone.getField('Join code').fill(group.joinCode.toLowerCase().replace(/^.{4}/, '$& '));
  await phone.tap('Ask to join');
  await expect(phone.getHeading('Waiting for approval')).toBeVisible();
  await callApi(group.admin, 'POST', `/orgs/${group.id}/members/${user.id}/approve`);

  await expect(phone.page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a rejected applicant reads the reason and applies again', async ({ openPhone }) => {
  const group = await createGroup();
  const user = await applyToGroup(group, await createUser('Sunita Devi'));
  await callApi(group.admin, 'POST', `/orgs/${group.id}/members/${user.id}/reject`, { reason: 'Come to a meeting' });
  const phone = await openPhone(user, group.id);
  await expect(phone.getText('Come to a meeting')).toBeVisible();

  await phone.tap('Apply again');
  await phone.getField('Join code').fill(group.joinCode);
  await phone.tap('Ask to join');

  await expect(phone.getHeading('Waiting for approval')).toBeVisible();
});

test('a join link fills in the form of a signed-in user', async ({ openPhone }) => {
  const [ownGroup, otherGroup] = await Promise.all([createGroup(), createGroup('Sahyadri Chit Fund')]);
  const phone = await openPhone(ownGroup.admin, ownGroup.id);
  await expect(phone.getButton(/switch group/)).toBeVisible();

  await phone.page.evaluate(url => window.device.openLink(url), `mandali://join/${otherGroup.joinCode}`);
  await phone.tap('Ask to join');

  await expect(phone.getButton('Sahyadri Chit Fund, switch group')).toBeVisible();
  await expect(phone.getHeading('Waiting for approval')).toBeVisible();
});

test("a member who enters their own group's code is led to the group", async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group));

  await phone.tap('Join a group');
  await phone.getField('Join code').fill(`Join us: mandali://join/${group.joinCode}`);
  await phone.tap('Ask to join');
  await phone.tap('Open the group');

  await expect(phone.page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a join link opens Register when signed out, and survives a login instead', async ({ openPhone }) => {
  const user = await createUser('Sunita Devi');
  const phone = await openPhone();
  await expect(phone.getButton('Member login')).toBeVisible();

  await phone.page.evaluate(() => window.device.openLink('mandali://join/ACDE3467'));
  await expect(phone.getField('Join code')).toHaveValue('ACDE3467');
  await phone.tap('Back');
  await logIn(phone, user);

  await expect(phone.getHeading('Join a group')).toBeVisible();
  await expect(phone.getField('Join code')).toHaveValue('ACDE3467');
});
