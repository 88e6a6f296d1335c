import { createUser, PASSWORD } from '../support/api';
import { test } from './support';

test('login', async ({ openPhone, capture, t }) => {
  const user = await createUser('Sunita Devi');
  const phone = await openPhone();
  await capture(phone, 'welcome');
  await phone.tap(t('auth.login.member'));
  await phone.tap(t('auth.sendCode'));
  await capture(phone, 'phone-entry-errors');
  await phone.getField(t('auth.phone')).fill(user.phone);
  await phone.getField(t('auth.password')).fill(PASSWORD);
  await phone.tap(t('auth.sendCode'));
  await phone.getField(t('auth.code')).fill('0421');
  await capture(phone, 'code-entry');
});
