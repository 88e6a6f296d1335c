import { createGroup, PASSWORD } from '../support/api';
import { expect, test } from '../support/test';
import { leaveAndResume, logInAndEnableLock } from './support';

test('the lock hides an open form and its dialog, and keeps both', async ({ openPhone }) => {
  const phone = await openPhone();
  await logInAndEnableLock(phone, (await createGroup()).admin);
  await phone.tap(/^Change password/);
  await phone.getField('New password').fill('half typed');
  await phone.tap('Back');
  await expect(phone.getButton('Keep editing')).toBeVisible();

  await phone.setDevice({ isForeground: false });
  await expect(phone.getHeading('Mandali is locked')).toBeVisible();
  await expect(phone.getButton('Keep editing')).toBeHidden();
  await expect(phone.getField('New password')).toBeHidden();

  await phone.setDevice({ isForeground: true });
  await phone.tap('Keep editing');
  await expect(phone.getField('New password')).toHaveValue('half typed');
});

test('after a password change and a restart, only the new password unlocks', async ({ openPhone }) => {
  const phone = await openPhone();
  await logInAndEnableLock(phone, (await createGroup()).admin);
  await phone.tap(/^Change password/);
  await phone.getField('Current password').fill(PASSWORD);
  await phone.getField('New password').fill('a newer password');
  await phone.tap('Save password');
  await expect(phone.getText('Password changed.')).toBeVisible();
  await phone.setDevice({ biometricResult: 'cancelled' });
  await phone.restart();

  await phone.getField('Password').fill(PASSWORD);
  await phone.tap('Unlock');
  await expect(phone.getText('Wrong password. Tries left before you are logged out: 4.')).toBeVisible();
  await phone.getField('Password').fill('a newer password');
  await phone.tap('Unlock');

  await expect(phone.getButton(/switch group/)).toBeVisible();
});

test('5 wrong passwords log the user out and say why', async ({ openPhone }) => {
  const phone = await openPhone();
  await logInAndEnableLock(phone, (await createGroup()).admin);
  await phone.setDevice({ biometricResult: 'locked_out' });
  await leaveAndResume(phone);
  await phone.getField('Password').fill('wrong password');
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await phone.tap('Unlock');
    await expect(phone.getText(`Wrong password. Tries left before you are logged out: ${attemptsLeft}.`)).toBeVisible();
  }

  await phone.tap('Unlock');

  await expect(phone.getText('You were logged out after 5 wrong passwords. Log in again.')).toBeVisible();
  await expect(phone.getButton('Member login')).toBeVisible();
});
