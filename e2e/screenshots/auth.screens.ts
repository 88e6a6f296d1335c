import { getWrongCode } from '../auth/support';
import { createGroup, createUser, generatePhone, PASSWORD, receiveCode } from '../support/api';
import { API_URL } from '../support/config';
import { expect, LONG_NAME, test } from './support';

test('login and lockout', async ({ openPhone, capture, t }) => {
  const user = await createUser('Sunita Devi');
  const phone = await openPhone();
  await capture(phone, 'welcome');
  await phone.tap(t('auth.login.member'));
  await phone.tap(t('auth.sendCode'));
  await capture(phone, 'phone-entry-errors');
  await phone.getField(t('auth.phone')).fill(user.phone);
  await phone.getField(t('auth.password')).fill(PASSWORD);
  await phone.setAirplaneMode(true);
  await phone.tap(t('auth.sendCode'));
  await capture(phone, 'phone-entry-offline');
  await phone.setAirplaneMode(false);
  const code = await receiveCode(user.phone, () => phone.tap(t('auth.sendCode')));
  await phone.getField(t('auth.code')).fill('0421');
  await capture(phone, 'code-entry');
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await phone.getField(t('auth.code')).fill(getWrongCode(code));
    await expect(phone.getText(t('auth.errors.code_wrong', { attemptsLeft }))).toBeVisible();
  }
  await capture(phone, 'code-entry-wrong');
  await phone.getField(t('auth.code')).fill(getWrongCode(code));
  await expect(phone.getField(t('auth.code'))).toBeHidden();
  await capture(phone, 'code-entry-locked');
});

test('registration', async ({ openPhone, capture, t }) => {
  const phoneNumber = generatePhone();
  const phone = await openPhone();
  await phone.tap(t('auth.register.invitation'));
  await phone.choose(t('auth.register.role.admin'));
  await capture(phone, 'register-admin');
  await phone.tap(t('auth.sendCode'));
  await expect(phone.getField(t('organizations.groupName'))).toBeFocused();
  await capture(phone, 'register-errors');
  await phone.choose(t('auth.register.role.member'));
  await phone.getField(t('organizations.joinCode')).fill('ZZZZZZZZ');
  await phone.getField(t('auth.register.name')).fill(LONG_NAME);
  await phone.getField(t('auth.phone')).fill(phoneNumber);
  await phone.getField(t('auth.password')).fill(PASSWORD);
  await capture(phone, 'register-member');
  await phone.getField(t('auth.code')).fill(await receiveCode(phoneNumber, () => phone.tap(t('auth.sendCode'))));
  await expect(phone.getHeading(t('auth.register.accountReady'))).toBeVisible();
  await capture(phone, 'register-wrong-join-code');
});

test('password reset', async ({ openPhone, capture, t }) => {
  const user = await createUser('Sunita Devi');
  const phone = await openPhone();
  await phone.tap(t('auth.login.member'));
  await phone.getField(t('auth.phone')).fill(user.phone);
  await phone.tap(t('auth.forgotPassword'));
  await capture(phone, 'forgot-password');
  await phone.getField(t('auth.code')).fill(await receiveCode(user.phone, () => phone.tap(t('auth.sendCode'))));
  await expect(phone.getField(t('auth.newPassword'))).toBeVisible();
  await capture(phone, 'set-new-password');
});

test('password change and lock', async ({ openPhone, capture, t }) => {
  const { admin, name } = await createGroup();
  const phone = await openPhone();
  await phone.tap(t('auth.login.admin'));
  await phone.getField(t('auth.phone')).fill(admin.phone);
  await phone.getField(t('auth.password')).fill(PASSWORD);
  await phone.getField(t('auth.code')).fill(await receiveCode(admin.phone, () => phone.tap(t('auth.sendCode'))));
  await phone.tap(new RegExp(name));
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(new RegExp(admin.name));
  await phone.page.getByRole('switch', { name: t('auth.lock.setting.fingerprint') }).click();
  await phone.tap(new RegExp(`^${t('auth.change.title')}`));
  await capture(phone, 'change-password');
  await phone.setDevice({ biometricResult: 'failed' });
  await phone.restart();
  await expect(phone.getText(t('auth.lock.notRecognized', { attemptsLeft: 2 }))).toBeVisible();
  await capture(phone, 'lock');
  await phone.tap(t('auth.lock.usePassword'));
  await phone.getField(t('auth.password')).fill('wrong password');
  await phone.tap(t('auth.lock.unlock'));
  await capture(phone, 'lock-password');
  await phone.tap(t('auth.lock.forgotPassword'));
  await capture(phone, 'lock-log-out');
});

test.describe('after a render error', () => {
  test.use({ expectedConsoleError: /^TypeError: .*null/ });

  test('recovery', async ({ openPhone, capture, t }) => {
    const phone = await openPhone(await createUser('Sunita Devi'));
    await phone.page.route(`${API_URL}/me/memberships`, route =>
      route.fulfill({ json: { items: [null] }, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await phone.page.addInitScript(() =>
      Object.keys(localStorage).forEach(key => key.includes('cache:') && localStorage.removeItem(key)),
    );
    await phone.restart();
    await expect(phone.getHeading(t('auth.recovery.title'))).toBeVisible();
    await capture(phone, 'recovery');
  });
});
