import escapeRegExp from 'lodash/escapeRegExp';
import { addMemberWithoutLogin, openMember } from '../members/support';
import { addMember, applyToGroup, callApi, createDue, createGroup, createUser } from '../support/api';
import { test } from './support';

const LONG_NAME = 'Lakshminarayana Venkatasubramanian Reddy';

test('members and member detail', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await phone.openTab(t('common.tabs.Members'));
  await capture(phone, 'members');
  await phone.getField(t('members.search')).fill('Sunita');
  await phone.tap(/Sunita Devi/);
  await capture(phone, 'member-dues');
  for (const segment of ['payments', 'attendance', 'profile']) {
    await phone.choose(t(`members.segment.${segment}`));
    await capture(phone, `member-${segment}`);
  }
  await phone.tap(t('members.moreActions'));
  await capture(phone, 'member-menu');
  await phone.tap(t('members.promote.action'));
  await capture(phone, 'member-promote');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('members.edit.action'));
  await capture(phone, 'member-edit');
});

test('applicants', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const [applicant] = await Promise.all(
    ['Kamla Jadhav', LONG_NAME].map(async name => applyToGroup(group, await createUser(name))),
  );
  await addMemberWithoutLogin(group, 'Kamla Bai', applicant.phone);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Members'));
  await phone.tap(t('members.review'));
  await capture(phone, 'members-pending');
  await phone.tap(t('members.approve.label', { name: LONG_NAME }));
  await capture(phone, 'member-approve');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('members.bulk.select'));
  await phone.tap(t('members.bulk.selectAll'));
  await capture(phone, 'members-select');
  await phone.tap(t('members.bulk.action', { count: 2 }));
  await capture(phone, 'members-bulk-approve');
  await phone.tap(t('common.cancel'));
  await phone.choose(t('common.all'));
  await phone.tap(/Kamla Jadhav/);
  await capture(phone, 'member-applicant');
  await phone.tap(new RegExp(`^${escapeRegExp(t('members.link.field'))}`));
  await capture(phone, 'member-link-picker');
  await phone.tap(t('common.close'));
  await phone.tap(t('members.reject.label', applicant));
  await capture(phone, 'member-reject');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('members.approve.label', applicant));
  await phone.page.getByRole('checkbox').click();
  await capture(phone, 'member-link');
  await phone.tap(t('members.link.confirm'));
  await phone.tap(t('members.moreActions'));
  await phone.tap(t('members.unlink.action'));
  await capture(phone, 'member-unlink');
});

test('a rejected applicant', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const { id, name } = await applyToGroup(group, await createUser(LONG_NAME));
  await callApi(group.admin, 'POST', `/orgs/${group.id}/members/${id}/reject`, { reason: 'The group is full.' });
  const phone = await openPhone(group.admin, group.id);
  await openMember(phone, name, t('common.tabs.Members'));
  await capture(phone, 'member-rejected');
});

test('a new group', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Members'));
  await capture(phone, 'members-new-group');
  await phone.getField(t('members.search')).fill('Meena');
  await phone.getText(t('members.empty.search.title')).waitFor();
  await capture(phone, 'members-no-match');
  await phone.tap(t('members.showAll'));
  await phone.tap(/Asha Jadhav/);
  for (const segment of ['dues', 'payments', 'attendance']) {
    await phone.choose(t(`members.segment.${segment}`));
    await capture(phone, `member-${segment}-empty`);
  }
  await phone.tap(t('members.moreActions'));
  await phone.tap(t('members.demote.action'));
  await capture(phone, 'member-demote');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('common.back'));
  await phone.tap(t('members.add.action'));
  await capture(phone, 'member-add');
});

test('a member with a long name and the largest due', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMemberWithoutLogin(group, LONG_NAME, '+917020011223');
  await createDue(group, member, 1_00_00_000_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Members'));
  await capture(phone, 'members-long-name');
  await openMember(phone, member.name, t('common.tabs.Members'));
  await capture(phone, 'member-long-name');
  await phone.tap(t('members.moreActions'));
  await phone.tap(t('members.deactivate.action'));
  await capture(phone, 'member-deactivate');
  await phone.tap(t('members.deactivate.action'));
  await phone.getText(t('members.deactivate.notice')).waitFor();
  await capture(phone, 'member-deactivated');
  await phone.tap(t('members.reactivate.action'));
  await capture(phone, 'member-reactivate');
});

test('states of a member', async ({ openPhone, captureStates, t }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const phone = await openPhone(group.admin, group.id);
  const openDetail = () => openMember(phone, member.name, t('common.tabs.Members'));
  await captureStates(phone, 'member', /\/members\/.|\/dues/, openDetail);
  await captureStates(phone, 'member-edit', /\/members\/./, async () => {
    await openDetail();
    await phone.tap(t('members.moreActions'));
    await phone.tap(t('members.edit.action'));
  });
});
