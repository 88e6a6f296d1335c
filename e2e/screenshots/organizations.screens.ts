import { addMember, applyToGroup, callApi, createGroup, createUser } from '../support/api';
import { logInTestAccount, test } from './support';

test('group picker', async ({ openPhone, capture, captureStates }) => {
  const phone = await openPhone(await logInTestAccount('Asha Jadhav'));
  await capture(phone, 'group-picker');
  await captureStates(phone, 'group-picker', /^\/me\/memberships/, () => phone.getHeading('Your groups').waitFor());
});

test('group switcher', async ({ openPhone, capture }) => {
  const group = await createGroup();
  await callApi(group.admin, 'POST', '/orgs', { name: group.name, branch: 'Sinnar', parentOrgId: group.id });
  await applyToGroup(await createGroup('Shri Godavari Mahila Cooperative Society'), group.admin);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap(/Jyoti/);
  await capture(phone, 'group-switcher');
});

test('no group, join and create', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(await createUser('Sunita Devi'));
  await capture(phone, 'group-picker-empty');
  await phone.tap(t('organizations.join.title'));
  await phone.getField(t('organizations.joinCode')).fill('ACDE3467');
  await phone.tap(t('organizations.join.submit'));
  await capture(phone, 'group-join');
  await phone.tap(t('common.back'));
  await phone.tap(t('organizations.create.title'));
  await capture(phone, 'group-create');
});

test('membership status', async ({ openPhone, capture, t }) => {
  const group = await createGroup('Shri Godavari Mahila Cooperative Society');
  const user = await applyToGroup(group, await createUser('Sunita Devi'));
  const memberPath = `/orgs/${group.id}/members/${user.id}`;
  const phone = await openPhone(user, group.id);
  await capture(phone, 'status-pending');
  await callApi(group.admin, 'POST', `${memberPath}/reject`, { reason: 'Please come to one meeting first.' });
  await phone.getHeading(t('organizations.statusScreen.rejected.title')).waitFor();
  await capture(phone, 'status-rejected');
  await addMember(group, user);
  await callApi(group.admin, 'POST', `${memberPath}/deactivate`);
  await phone.getHeading(t('organizations.statusScreen.deactivated.title')).waitFor();
  await capture(phone, 'status-deactivated');
});
