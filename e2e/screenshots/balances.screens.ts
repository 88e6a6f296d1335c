import { addMember, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { test } from './support';

const MAX_AMOUNT_PAISE = 1_00_00_000_00;

test("a member's balances", async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await phone.openTab(t('common.tabs.Balances'));
  await capture(phone, 'balances');
  await phone.tap(/Jyoti.*₹/);
  await capture(phone, 'balance-entries');
  await phone.choose(t('balances.entries.payments'));
  await capture(phone, 'balance-payments');
});

test('who owes the group', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.AdminBalances'));
  await capture(phone, 'balances-admin');
  await phone.tap(/^Geeta More.*₹/);
  await capture(phone, 'balances-of-member');
  await phone.tap(t('balances.withdrawal.open'));
  await capture(phone, 'withdrawal');
});

test('advances', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 200_000);
  await verifyPayment(group, await submitPayment(group, member, 230_000, { allocationTargets: ['savings'] }));
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.AdminBalances'));
  await capture(phone, 'balances-admin-empty');
  await phone.choose(t('balances.view.advances'));
  await phone.tap(/Sunita Devi.*₹300/);
  await capture(phone, 'advance-menu');
  await phone.tap(t('balances.targets.open'));
  await capture(phone, 'advance-targets');
  await phone.tap(t('common.cancel'));
  await phone.tap(/Sunita Devi.*₹300/);
  await phone.tap(t('balances.refund.open'));
  await capture(phone, 'advance-refund');
});

test('balances and history with a long name and the largest amount', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, 'Lakshmibai Venkataraman Subramaniam Iyer');
  await createDue(group, member, MAX_AMOUNT_PAISE);
  await verifyPayment(group, await submitPayment(group, member, MAX_AMOUNT_PAISE));
  await createDue(group, member, MAX_AMOUNT_PAISE, { dueDate: '2026-12-15' });
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Payments'));
  await capture(phone, 'payments-long');
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Transactions'));
  await capture(phone, 'transactions-long');
  await phone.tap(t('common.back'));
  await phone.tap(t('more.item.AdminBalances'));
  await capture(phone, 'balances-admin-long');
  await phone.tap(/^Lakshmibai.*₹/);
  await capture(phone, 'balances-of-member-long');
  await phone.tap(/Jyoti.*₹/);
  await capture(phone, 'balance-entries-long');
});
