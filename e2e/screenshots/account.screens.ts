import { RECEIPT_1500 } from '../support/Phone';
import { addMember, createGroup } from '../support/api';
import { LONG_NAME, test } from './support';

test('profile and preferences', async ({ openPhone, capture, captureStates, t }) => {
  const group = await createGroup(undefined, LONG_NAME);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.More'));
  for (const route of ['Appearance', 'About']) {
    await phone.tap(t(`more.item.${route}`));
    await capture(phone, route.toLowerCase());
    await phone.tap(t('common.back'));
  }
  await phone.tap(new RegExp(t('more.viewProfile')));
  await capture(phone, 'profile');
  await phone.tap(t('account.profile.edit'));
  await capture(phone, 'profile-edit');
  await phone.setAirplaneMode(true);
  await phone.pickFile(t('account.profile.addPhoto'), RECEIPT_1500);
  await capture(phone, 'profile-edit-photo');
  await phone.tap(t('common.save'));
  await phone.getButton(t('account.profile.edit')).waitFor();
  await capture(phone, 'profile-unsent');
  await phone.tap(t('auth.logOut'));
  await capture(phone, 'log-out-unsent');
  await phone.setAirplaneMode(false);
  await captureStates(phone, 'profile', /^\/me$/, async () => {
    await phone.openTab(t('common.tabs.More'));
    await phone.tap(new RegExp(t('more.viewProfile')));
  });
});

test('account deletion', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  const adminPhone = await openPhone(group.admin, group.id);
  const phone = await openPhone(member, group.id);
  for (const device of [adminPhone, phone]) {
    await device.openTab(t('common.tabs.More'));
    await device.tap(new RegExp(t('more.viewProfile')));
    await device.tap(t('account.deletion.title'));
  }
  await capture(adminPhone, 'delete-account-last-admin');
  await capture(phone, 'delete-account');
  await phone.tap(t('account.deletion.request'));
  await capture(phone, 'delete-account-confirm');
  await phone.tap(t('account.deletion.confirm'));
  await phone.getButton(t('account.deletion.cancel')).waitFor();
  await capture(phone, 'delete-account-scheduled');
  await phone.tap(t('common.back'));
  await phone.page.getByText(t('account.deletion.scheduledMessage')).first().scrollIntoViewIfNeeded();
  await capture(phone, 'profile-deletion-scheduled');
  await phone.tap(t('common.back'));
  await phone.tap(t('auth.logOut'));
  await capture(phone, 'log-out');
});
