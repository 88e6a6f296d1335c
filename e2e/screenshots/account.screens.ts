import { RECEIPT_1500 } from '../support/Phone';
import { addMember, createGroup } from '../support/api';
import { test } from './support';

const LONG_NAME = 'Lakshminarayana Venkatasubramanian Reddy';

test('profile and preferences', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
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
  await phone.tap(t('common.back'));
  await phone.page.getByText(t('account.deletion.scheduledMessage')).first().scrollIntoViewIfNeeded();
  await capture(phone, 'profile-deletion-scheduled');
  await phone.tap(t('common.back'));
  await phone.tap(t('auth.logOut'));
  await capture(phone, 'log-out');
});

test('own tickets', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Support'));
  await capture(phone, 'support');
  await phone.tap(/^Can I pay/);
  await capture(phone, 'ticket-closed');
  await phone.tap(t('common.back'));
  await phone.tap(t('support.newTicket'));
  await phone.pickFile(t('support.form.addScreenshot'), RECEIPT_1500);
  await capture(phone, 'ticket-new');
});

test('ticket inbox', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.SupportInbox'));
  await capture(phone, 'support-inbox');
  await phone.tap(/^I paid twice/);
  await capture(phone, 'ticket');
  await phone.tap(t('support.ticket.close'));
  await capture(phone, 'ticket-close');
});
