import { leaveAndResume, logInAndEnableLock } from '../auth/support';
import { createGroup, PASSWORD } from '../support/api';
import { expect, test } from '../support/test';

test('after 3 failed scans only the password unlocks, also offline', async ({ openPhone }) => {
  const { admin } = await createGroup();
  const phone = await openPhone();
  await logInAndEnableLock(phone, admin);
  await phone.setAirplaneMode(true);
  await phone.setDevice({ biometricResult: 'failed' });

  await leaveAndResume(phone);
  for (const attemptsLeft of [2, 1]) {
    await expect(phone.getText(`Not recognized. Tries left: ${attemptsLeft}.`)).toBeVisible();
    await phone.tap('Unlock with fingerprint');
  }

  await expect(phone.getField('Password')).toBeVisible();
  await expect(phone.getButton('Unlock with fingerprint')).toBeHidden();
  await phone.getField('Password').fill(PASSWORD);
  await phone.tap('Unlock');
  await expect(phone.getHeading('Profile')).toBeVisible();
});
