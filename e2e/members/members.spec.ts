import { addMember, applyToGroup, createDue, createGroup, createUser } from '../support/api';
import { expect, test } from '../support/test';
import { addMemberWithoutLogin, confirmMenuAction, openMember } from './support';

test('a member added without a smartphone is found by phone number', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab('Members');
  await phone.tap('Add member');
  await phone.getField('Full name').fill('Kamla Bai');
  await phone.getField('Mobile number (optional)').fill('070200 11223');
  await phone.tap('Add member');

  await phone.getField('Search name or phone').fill('70200112');

  await expect(phone.getButton(/Asha Jadhav/)).toBeHidden();
  await expect(phone.getButton(/Kamla Bai.*No app/)).toBeVisible();
});

test('several applicants are approved at once', async ({ openPhone }) => {
  const group = await createGroup();
  await Promise.all(['Geeta More', 'Lata Pawar'].map(async name => applyToGroup(group, await createUser(name))));
  const phone = await openPhone(group.admin, group.id);
  await phone.tap('Approve, 2');
  await phone.tap('Select');
  await phone.tap('Select all');
  await phone.tap('Approve 2 people');
  await phone.tap('Approve 2 people');

  await expect(phone.getHeading('No one is waiting')).toBeVisible();
});

test('a rejection keeps its reason', async ({ openPhone }) => {
  const group = await createGroup();
  await applyToGroup(group, await createUser('Geeta More'));
  const phone = await openPhone(group.admin, group.id);
  await openMember(phone, 'Geeta More');
  await phone.tap('Reject Geeta More');
  await phone.getField('Reason').fill('Lives in another village');
  await phone.tap('Reject');

  await expect(phone.getText('Reason for rejection')).toBeVisible();
  await expect(phone.getText('Lives in another village')).toBeVisible();
});

test('a suggested link is made only when ticked, and can be undone', async ({ openPhone }) => {
  const group = await createGroup();
  const applicant = await createUser('Kamla Jadhav');
  await createDue(group, await addMemberWithoutLogin(group, 'Kamla Bai', applicant.phone), 700_00);
  await applyToGroup(group, applicant);
  const phone = await openPhone(group.admin, group.id);
  await openMember(phone, 'Kamla Jadhav');
  await phone.tap('Approve Kamla Jadhav');
  await expect(phone.getButton('Approve as a new member')).toBeVisible();

  await phone.page.getByRole('checkbox', { name: 'Kamla Bai' }).click();
  await phone.tap('Approve and link');
  await expect(phone.page.getByRole('group', { name: 'Owes ₹700' })).toBeVisible();

  await confirmMenuAction(phone, 'Undo link');
  await expect(phone.getText('Link undone')).toBeVisible();
  await phone.choose('Profile');
  await expect(phone.getText(/^Does not log in/)).toBeVisible();
  await expect(phone.page.getByRole('group', { name: 'Owes ₹700' })).toBeVisible();
});

test('the last admin cannot step down', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await openMember(phone, 'Asha Jadhav');

  await confirmMenuAction(phone, 'Remove as admin');

  await expect(phone.getText(/^A group needs at least one admin/)).toBeVisible();
});

test('an edited name shows on the member', async ({ openPhone }) => {
  const group = await createGroup();
  await addMember(group);
  const phone = await openPhone(group.admin, group.id);
  await openMember(phone, 'Sunita Devi');
  await phone.choose('Profile');
  await phone.tap('Edit profile');
  await phone.getField('Full name').fill('Sunita Tai');
  await phone.tap('Save');

  await expect(phone.getHeading('Sunita Tai')).toBeVisible();
});

test('a member who was never opened shows after an offline restart', async ({ openPhone }) => {
  const group = await createGroup();
  await createDue(group, await addMemberWithoutLogin(group, 'Kamla Bai'), 700_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.waitForCache('members');
  await phone.setAirplaneMode(true);
  await phone.restart();

  await phone.openTab('Members');
  await phone.choose('Active');
  await phone.tap(/Kamla Bai/);

  await expect(phone.page.getByRole('group', { name: 'Owes ₹700' })).toBeVisible();
});

test('a reminder asks only for what is owed to the group', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMemberWithoutLogin(group, 'Kamla Bai', '+917020011223');
  await createDue(group, member, 700_00);
  await createDue(group, member, 50_00, { creditorUserId: group.admin.id, category: 'other' });
  const phone = await openPhone(group.admin, group.id);
  await openMember(phone, member.name);

  await phone.tap('Remind');

  await expect.poll(async () => decodeURIComponent(String(await phone.getOutputs('url')))).toContain('₹700');
});
