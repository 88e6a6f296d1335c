import { type Phone, RECEIPT_1500 } from '../support/Phone';
import { addMember, callApi, createGroup, createUser } from '../support/api';
import { expect, test } from '../support/test';

async function openProfile(phone: Phone, name: string): Promise<void> {
  await phone.openTab('More');
  await phone.tap(new RegExp(`^${name}`));
}

async function renameOffline(phone: Phone, name: string): Promise<void> {
  await phone.setAirplaneMode(true);
  await phone.tap('Edit profile');
  await phone.getField('Your name').fill(name);
}

test('an offline profile edit shows at once and syncs with its photo', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await openProfile(phone, 'Asha Jadhav');
  await renameOffline(phone, 'Asha Patil');
  await phone.pickFile('Add photo', RECEIPT_1500);
  await expect(phone.getButton('Remove photo')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.getHeading('Asha Patil')).toBeVisible();
  await expect(phone.getText('Pending sync')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect
    .poll(() => callApi(group.admin, 'GET', '/me'))
    .toMatchObject({ name: 'Asha Patil', photo: { key: expect.any(String) } });
  await expect(phone.getText('Pending sync')).toBeHidden();

  await phone.tap('Edit profile');
  await phone.tap('Remove photo');
  await phone.tap('Save');
  await expect.poll(() => callApi(group.admin, 'GET', '/me')).toMatchObject({ name: 'Asha Patil', photo: null });
});

test('an offline edit loses to a newer one and can be saved again', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await openProfile(phone, 'Asha Jadhav');
  await renameOffline(phone, 'Asha Offline');
  await phone.tap('Save');
  await expect(phone.getText('Pending sync')).toBeVisible();
  await callApi(group.admin, 'PATCH', '/me', { name: 'Asha Online', updatedAt: new Date().toISOString() });

  await phone.setAirplaneMode(false);
  await expect(phone.getText('A change to your profile was not saved.')).toBeVisible();
  await expect(phone.getHeading('Asha Online')).toBeVisible();
  await phone.tap('Edit profile');
  await expect(phone.getField('Your name')).toHaveValue('Asha Offline');
  await phone.tap('Save');
  await expect.poll(() => callApi(group.admin, 'GET', '/me')).toMatchObject({ name: 'Asha Offline' });
  await expect(phone.getText('Not sent')).toBeHidden();
});

test('language and appearance survive a restart', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab('More');
  await phone.tap('Language and appearance');
  await phone.choose('Dark');
  await phone.choose('हिन्दी');
  await phone.restart();
  await phone.page.getByRole('tab').last().click();
  await phone.tap('भाषा और थीम');
  await expect(phone.page.getByRole('radio', { name: 'गहरी' })).toBeChecked();
});

test('a user without a group schedules and cancels deletion', async ({ openPhone }) => {
  const user = await createUser('Sunita Devi');
  const phone = await openPhone(user);
  await phone.tap(/^Delete/);
  await phone.tap('Delete my account');
  await phone.tap('Delete in 14 days');
  await expect(phone.getText(/^Your account will be deleted on /)).toBeVisible();
  await phone.tap('Cancel deletion');
  await expect(phone.getButton('Delete my account')).toBeVisible();
  expect((await callApi(user, 'GET', '/me')).deletionScheduledAt).toBeNull();
});

test('the last admin is sent to appoint another before deletion', async ({ openPhone }) => {
  const group = await createGroup();
  await addMember(group);
  const phone = await openPhone(group.admin, group.id);
  await openProfile(phone, 'Asha Jadhav');
  await phone.tap('Delete account');
  await expect(phone.getText(`${group.name} needs another admin`)).toBeVisible();
  await expect(phone.getButton('Delete my account')).toBeDisabled();
  await phone.tap('Choose a new admin');
  await expect(phone.getButton(/^Sunita Devi/)).toBeVisible();
});

test('the lock switch is hidden without biometric hardware', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await openProfile(phone, 'Asha Jadhav');
  await expect(phone.getText('Fingerprint lock')).toBeVisible();
  await phone.setDevice({ biometricResult: 'no_hardware' });
  await phone.restart();
  await openProfile(phone, 'Asha Jadhav');
  await expect(phone.getButton('Change password')).toBeVisible();
  await expect(phone.getText('Fingerprint lock')).toBeHidden();
});
