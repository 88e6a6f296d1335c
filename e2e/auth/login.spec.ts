import { callApi, createGroup, createUser, receiveCode } from '../support/api';
import { requestLoginCode } from '../support/flows';
import { expect, test } from '../support/test';
import { getWrongCode } from './support';

test('going back and resubmitting within 60 s continues with the same code', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tap('Member login');
  const code = await requestLoginCode(phone, await createUser('Sunita Devi'));
  await expect(phone.getField('6-digit code')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Send code');
  await phone.getField('6-digit code').fill(`Valid for 5 minutes: ${code}`);

  await expect(phone.getHeading('Your groups')).toBeVisible();
});

test('5 wrong codes start a lockout that counts down', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tap('Member login');
  const wrongCode = getWrongCode(await requestLoginCode(phone, await createUser('Sunita Devi')));
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await phone.getField('6-digit code').fill(wrongCode);
    await expect(phone.getText(`That code is wrong. Tries left: ${attemptsLeft}.`)).toBeVisible();
  }
  await phone.getField('6-digit code').fill(wrongCode);

  await expect(phone.getText('Too many wrong codes. Try again in 10 min.')).toBeVisible();
  await expect(phone.getButton(/^Send again in 9:/)).toBeDisabled();
  await phone.page.clock.setSystemTime(Date.now() + 601_000);
  await expect(phone.getButton('Send the code again')).toBeEnabled();
});

test('a forgotten password is replaced with a code', async ({ openPhone }) => {
  const user = await createUser('Sunita Devi');
  const phone = await openPhone();
  await phone.tap('Member login');
  await phone.getField('Mobile number').fill(user.phone);
  await phone.tap('Forgot password?');
  await phone.getField('6-digit code').fill(await receiveCode(user.phone, () => phone.tap('Send code')));
  await phone.getField('New password').fill('नया लंबा पासवर्ड');
  await phone.tap('Save password');

  await phone.getField('Password').fill('नया लंबा पासवर्ड');
  await phone.getField('6-digit code').fill(await receiveCode(user.phone, () => phone.tap('Send code')));

  await expect(phone.getHeading('Your groups')).toBeVisible();
});

test('a session timeout returns to Welcome and clears the identity of crash reports', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  const getIdentity = async () => JSON.parse((await phone.getOutputs('identity')).at(-1));
  await phone.openTab('More');
  expect(await getIdentity()).toEqual({ userId: group.admin.id, orgId: group.id });

  await phone.setDevice({ isForeground: false });
  await callApi(group.admin, 'POST', '/auth/logout');
  await phone.setDevice({ isForeground: true });

  await expect(phone.getText('Your session has ended. Log in again.')).toBeVisible();
  expect(await getIdentity()).toEqual({ userId: null, orgId: null });
  expect(await phone.getOutputs('crash')).toEqual([]);
});
