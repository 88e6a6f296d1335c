import { randomUUID } from 'node:crypto';
import { RECEIPT_1500 } from '../support/Phone';
import { addMember, applyToGroup, callApi, createGroup, createUser } from '../support/api';
import { LONG_NAME, test } from './support';

const LONG_GROUP_NAME = 'Savitribai Phule Mahila Swayam Sahayata';
const LONG_SUBJECT = 'My payment of ₹1,00,00,000 for the January meeting is not in the list';

test('own tickets', async ({ openSeededPhone, capture, captureStates, t }) => {
  const phone = await openSeededPhone('member');
  async function openSupport() {
    await phone.openTab(t('common.tabs.More'));
    await phone.tap(t('more.item.Support'));
  }
  await openSupport();
  await capture(phone, 'support');
  await phone.tap(/^Can I pay/);
  await capture(phone, 'ticket-closed');
  await phone.tap(t('common.back'));
  await phone.tap(t('support.newTicket'));
  await phone.pickFile(t('support.form.addScreenshot'), RECEIPT_1500);
  await capture(phone, 'ticket-new');
  await captureStates(phone, 'ticket', /^\/me\/tickets\/.+/, async () => {
    await openSupport();
    await phone.tap(/^Can I pay/);
  });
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

test('tickets with long texts', async ({ openPhone, capture, t }) => {
  const group = await createGroup(LONG_GROUP_NAME);
  const member = await applyToGroup(await createGroup(), await addMember(group, LONG_NAME));
  const ticket = { id: randomUUID(), orgId: group.id, recipient: 'admins', subject: LONG_SUBJECT };
  await callApi(member, 'POST', '/me/tickets', { ...ticket, message: 'I paid in cash on Sunday.' });
  const adminPhone = await openPhone(group.admin, group.id);
  await adminPhone.openTab(t('common.tabs.More'));
  await adminPhone.tap(new RegExp(`^${t('more.item.SupportInbox')}`));
  await capture(adminPhone, 'support-inbox-long');
  await adminPhone.tap(/^My payment/);
  await adminPhone.getText('I paid in cash on Sunday.').waitFor();
  await adminPhone.setAirplaneMode(true);
  await adminPhone.getField(t('support.ticket.reply')).fill('I will check the cash book today.');
  await adminPhone.tap(t('support.send'));
  await capture(adminPhone, 'ticket-unsent-reply');

  const phone = await openPhone(member, group.id);
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Support'));
  await phone.tap(t('support.newTicket'));
  await phone.tap(t('support.send'));
  await capture(phone, 'ticket-new-errors');
});

test('a ticket without a group', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(await createUser(LONG_NAME));
  await phone.tap(new RegExp(t('support.title'), 'i'));
  await phone.tap(t('support.newTicket'));
  await capture(phone, 'ticket-new-operator');
});
