import { randomUUID } from 'node:crypto';
import { type Phone, RECEIPT_1500 } from '../support/Phone';
import { addMember, applyToGroup, callApi, createGroup, createUser } from '../support/api';
import { expect, test } from '../support/test';

async function fillTicket(phone: Phone): Promise<void> {
  await phone.tap('Ask a question');
  await phone.getField('Subject').fill('Paid twice');
  await phone.getField('Message').fill('Can it count for next month?');
}

async function sendReply(phone: Phone, message: string): Promise<void> {
  await phone.getField('Write a reply').fill(message);
  await phone.tap('Send');
}

test('an admin answers and closes a pending member’s ticket', async ({ openPhone }) => {
  const group = await createGroup();
  const memberPhone = await openPhone(await applyToGroup(group, await createUser('Sunita Devi')), group.id);
  await memberPhone.tap(/support$/i);
  await fillTicket(memberPhone);
  await memberPhone.pickFile('Add screenshot', RECEIPT_1500);
  await expect(memberPhone.getButton('Remove')).toBeVisible();
  await memberPhone.tap('Send');
  await memberPhone.tap(/^Paid twice.*Waiting/);

  const adminPhone = await openPhone(group.admin, group.id);
  await adminPhone.openTab('More');
  await adminPhone.tap("Members' questions");
  await adminPhone.tap(/^Paid twice.*Sunita Devi.*To answer/);
  await expect(adminPhone.getButton('Screenshot')).toBeEnabled();
  await sendReply(adminPhone, 'Yes, it will.');
  await expect(memberPhone.getText('Yes, it will.')).toBeVisible();
  await adminPhone.tap('Close question');
  await adminPhone.tap('Close question');
  await expect(memberPhone.getText('Closed')).toBeVisible();
  await expect(memberPhone.getField('Write a reply')).toBeHidden();
});

test('a ticket and a reply written offline are sent in order', async ({ openPhone }) => {
  const user = await createUser('Sunita Devi');
  const phone = await openPhone(user);
  await phone.tap(/support$/i);
  await expect(phone.getText('Need help?')).toBeVisible();
  await phone.setAirplaneMode(true);
  await fillTicket(phone);
  await phone.tap('Send');
  await phone.tap(/^Paid twice.*Pending sync/);
  await sendReply(phone, 'It was ₹500.');
  await expect(phone.getText('Pending sync')).toHaveCount(3);

  await phone.setAirplaneMode(false);
  await expect(phone.getText('Pending sync')).toHaveCount(0);
  const { items } = await callApi(user, 'GET', '/me/tickets');
  expect(items).toMatchObject([{ recipient: 'operator', orgId: null }]);
  expect((await callApi(user, 'GET', `/me/tickets/${items[0].id}`)).replies).toMatchObject([
    { message: 'It was ₹500.' },
  ]);
});

test('a ticket to Mandali support is not in the admin inbox', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  await phone.openTab('More');
  await phone.tap('Support');
  await fillTicket(phone);
  await phone.choose('Mandali support');
  await phone.tap('Send');
  await expect(phone.getButton(/^Paid twice.*Mandali support.*Waiting/)).toBeVisible();
  expect((await callApi(group.admin, 'GET', `/orgs/${group.id}/tickets`)).items).toEqual([]);
});

test('an offline reply to a ticket that was closed is kept with the reason', async ({ openPhone }) => {
  const user = await createUser('Sunita Devi');
  const body = { id: randomUUID(), recipient: 'operator', subject: 'Late code', message: 'The SMS is late.' };
  await callApi(user, 'POST', '/me/tickets', body);
  const phone = await openPhone(user);
  await phone.tap(/support$/i);
  await phone.tap(/^Late code/);
  await phone.setAirplaneMode(true);
  await sendReply(phone, 'Still late.');
  await callApi(user, 'POST', `/me/tickets/${body.id}/close`);

  await phone.setAirplaneMode(false);
  await expect(phone.getText(/^This question was closed, so your reply was not sent/)).toBeVisible();
  await expect(phone.getText('Still late.')).toBeVisible();
});
