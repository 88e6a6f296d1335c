import { addMemberWithoutLogin, openMember } from '../members/support';
import { applyToGroup, callApi, createDue, createGroup, createUser } from '../support/api';
import { test } from './support';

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
  await phone.tap(t('members.deactivate.action'));
  await capture(phone, 'member-deactivate');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('members.moreActions'));
  await phone.tap(t('members.promote.action'));
  await capture(phone, 'member-promote');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('members.edit.action'));
  await capture(phone, 'member-edit');
});

test('applicants', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const [applicant] = await Promise.all(
    ['Kamla Jadhav', 'Lakshminarayana Venkatasubramanian Reddy'].map(async name =>
      applyToGroup(group, await createUser(name)),
    ),
  );
  await addMemberWithoutLogin(group, 'Kamla Bai', applicant.phone);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Members'));
  await phone.tap(t('members.review'));
  await capture(phone, 'members-pending');
  await phone.tap(t('members.bulk.select'));
  await phone.tap(t('members.bulk.selectAll'));
  await capture(phone, 'members-select');
  await phone.tap(t('members.bulk.action', { count: 2 }));
  await capture(phone, 'members-bulk-approve');
  await phone.tap(t('common.cancel'));
  await phone.choose(t('common.all'));
  await phone.tap(/Kamla Jadhav/);
  await capture(phone, 'member-applicant');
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

test('a new group, and a deactivated member with a long name on a small phone', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Members'));
  await capture(phone, 'members-new-group');
  await phone.tap(t('members.add.action'));
  await capture(phone, 'member-add');
  await phone.tap(t('common.back'));

  const member = await addMemberWithoutLogin(group, 'Lakshmibai Ramachandra Deshpande Kulkarni', '+917020011223');
  await createDue(group, member, 1_00_00_000_00);
  await callApi(group.admin, 'POST', `/orgs/${group.id}/members/${member.id}/deactivate`);
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.getButton(/Lakshmibai/).waitFor();
  await capture(phone, 'members-small');
  await openMember(phone, member.name, t('common.tabs.Members'));
  await capture(phone, 'member-deactivated-small');
  await phone.tap(t('members.reactivate.action'));
  await capture(phone, 'member-reactivate');
});
