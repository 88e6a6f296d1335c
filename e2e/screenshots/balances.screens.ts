import { addMember, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { LONG_NAME, test } from './support';

const LONG_NAME_ROW = new RegExp(`^${LONG_NAME}.*₹`);
const MAX_AMOUNT_PAISE = 1_00_00_000_00;

test("a member's balances", async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await phone.openTab(t('common.tabs.Balances'));
  await capture(phone, 'balances');
  await phone.tap(/Jyoti.*₹/);
  await capture(phone, 'balance-entries');
  await phone.choose(t('balances.entries.closed'));
  await capture(phone, 'balance-entries-closed');
  await phone.choose(t('balances.entries.payments'));
  await capture(phone, 'balance-payments');
});

test('who owes the group', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.AdminBalances'));
  await capture(phone, 'balances-admin');
  await phone.choose(t('balances.view.own'));
  await capture(phone, 'balances-admin-own');
  await phone.choose(t('balances.view.debtors'));
  await phone.tap(/^Geeta More.*₹/);
  await capture(phone, 'balances-of-member');
  await phone.tap(t('balances.withdrawal.open'));
  await capture(phone, 'withdrawal');
});

test('the largest advance and its refund', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  await verifyPayment(group, await submitPayment(group, member, MAX_AMOUNT_PAISE, { allocationTargets: ['savings'] }));
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.AdminBalances'));
  await phone.choose(t('balances.view.advances'));
  await capture(phone, 'advances-admin');
  await phone.tap(LONG_NAME_ROW);
  await capture(phone, 'advance-menu');
  await phone.tap(t('balances.targets.open'));
  await capture(phone, 'advance-targets');
  await phone.tap(t('common.cancel'));
  await phone.tap(LONG_NAME_ROW);
  await phone.tap(t('balances.refund.open'));
  await capture(phone, 'advance-refund');
  const memberPhone = await openPhone(member, group.id);
  await memberPhone.tap(new RegExp(t('home.advance')));
  await capture(memberPhone, 'advances-member');
  await phone.tap(t('balances.refund.confirm', { amount: '₹1,00,00,000' }));
  await phone.getButton(t('dues.cancellation.open')).waitFor();
  await capture(phone, 'due-payout');
  await phone.tap(t('dues.cancellation.open'));
  await capture(phone, 'due-payout-cancel');
});

test('balances and history with a long name and the largest amount', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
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
  await phone.tap(t('more.item.Activity'));
  await capture(phone, 'activity-long');
  await phone.tap(t('common.back'));
  await phone.tap(t('more.item.AdminBalances'));
  await capture(phone, 'balances-admin-long');
  await phone.tap(LONG_NAME_ROW);
  await capture(phone, 'balances-of-member-long');
  await phone.tap(/Jyoti.*₹/);
  await capture(phone, 'balance-entries-long');
});

test('states of the balance entries', async ({ openPhone, capture, captureStates, t }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  async function openEntries(): Promise<void> {
    await phone.openTab(t('common.tabs.Balances'));
    await phone.tap(/Jyoti.*₹/);
  }
  await openEntries();
  await capture(phone, 'states/balance-entries-empty');
  await captureStates(phone, 'balance-entries', /\/dues$/, openEntries);
});

test('states of the advances', async ({ openPhone, capture, captureStates, t }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  async function openAdvances(): Promise<void> {
    await phone.openTab(t('common.tabs.Balances'));
    await phone.tap(new RegExp(t('balances.advanceHint')));
  }
  await openAdvances();
  await capture(phone, 'states/advances-empty');
  await captureStates(phone, 'advances', /\/advances$/, openAdvances);
});

test("states of a member's balances", async ({ openSeededPhone, captureStates, t }) => {
  const phone = await openSeededPhone('admin');
  await captureStates(phone, 'balances-of-member', /\/balances$/, async () => {
    await phone.openTab(t('common.tabs.More'));
    await phone.tap(t('more.item.AdminBalances'));
    await phone.tap(/^Geeta More.*₹/);
  });
});
