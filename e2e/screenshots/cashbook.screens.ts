import { randomUUID } from 'node:crypto';
import { addMember, callApi, createGroup, type Group, submitPayment, verifyPayment } from '../support/api';
import { LONG_NAME, test } from './support';

const MAX_AMOUNT_PAISE = 1_00_00_000_00;

const startsWith = (text: string) => new RegExp(`^${text}`);

function createEntry(group: Group, fields: object) {
  const body = { id: randomUUID(), amountPaise: MAX_AMOUNT_PAISE, date: '2026-04-01', ...fields };
  return callApi(group.admin, 'POST', `/orgs/${group.id}/cash-entries`, body);
}

test('the cash book and its forms', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  const homeRow = phone.getButton(startsWith(t('cashbook.title')));
  await homeRow.scrollIntoViewIfNeeded();
  await capture(phone, 'cashbook-home');
  await homeRow.click();
  await capture(phone, 'cashbook');
  await phone.tap(t('cashbook.addEntry'));
  await capture(phone, 'cashbook-kinds');
  await phone.tap(startsWith(t('cashbook.kind.transfer') + '.*' + t('cashbook.kindHint.transfer')));
  await capture(phone, 'cashbook-transfer');
  await phone.tap(t('common.back'));
  await phone.tap(t('cashbook.addEntry'));
  await phone.tap(new RegExp(t('cashbook.kindHint.expense')));
  await phone.getField(t('common.amount')).fill('10000000');
  await capture(phone, 'cashbook-expense');
  await phone.setAirplaneMode(true);
  await phone.tap(t('cashbook.form.submit', { amount: '₹1,00,00,000' }));
  await capture(phone, 'cashbook-pending');
});

test('the largest entries, and a reversal', async ({ openPhone, capture, captureStates, t }) => {
  const group = await createGroup();
  await verifyPayment(group, await submitPayment(group, await addMember(group, LONG_NAME), MAX_AMOUNT_PAISE));
  await createEntry(group, { kind: 'expense', account: 'bank', head: 'honorarium', note: LONG_NAME });
  const phone = await openPhone(group.admin, group.id);
  async function openEntry(): Promise<void> {
    await phone.tap(startsWith(t('cashbook.title')));
    await phone.tap(startsWith(t('cashbook.head.honorarium')));
  }
  await openEntry();
  await capture(phone, 'cashbook-entry');
  await phone.tap(t('cashbook.reversal.open'));
  await phone.tap(t('cashbook.reversal.duplicate'));
  await capture(phone, 'cashbook-reversal');
  await phone.tap(t('cashbook.reversal.confirm', { amount: '₹1,00,00,000' }));
  await capture(phone, 'cashbook-entry-reversed');
  await phone.tap(t('common.back'));
  await capture(phone, 'cashbook-long');
  await captureStates(phone, 'cash-entry', /\/cash-entries\//, openEntry);
});

test("members' savings", async ({ openPhone, capture, captureStates, t }) => {
  const group = await createGroup();
  const memberUserId = (await addMember(group, LONG_NAME)).id;
  await createEntry(group, { kind: 'opening_savings', memberUserId });
  const withdrawal = { id: randomUUID(), memberUserId, amountPaise: 2500_00 };
  const due = await callApi(group.admin, 'POST', `/orgs/${group.id}/withdrawals`, withdrawal);
  await submitPayment(group, group.admin, 2500_00, { direction: 'from_org', memberUserId, dueId: due.id });
  const phone = await openPhone(group.admin, group.id);
  const openSavings = () => phone.tap(t('cashbook.savings.title'));
  await openSavings();
  await capture(phone, 'savings');
  await phone.tap(new RegExp(LONG_NAME));
  await capture(phone, 'savings-of-member');
  await phone.tap(t('cashbook.savings.addOpening'));
  await capture(phone, 'savings-opening');
  await phone.tap(t('common.back'));
  await phone.tap(/₹2,500/);
  await capture(phone, 'savings-payout-submitted');
  await captureStates(phone, 'savings', /\/(savings|cash-book)$/, openSavings);
  await captureStates(phone, 'savings-of-member', /\/savings\/opening$/, async () => {
    await openSavings();
    await phone.tap(new RegExp(LONG_NAME));
  });
});

test("the group's totals for a member", async ({ openSeededPhone, capture, captureStates, t }) => {
  const phone = await openSeededPhone('member');
  async function openTotals(): Promise<void> {
    await phone.openTab(t('common.tabs.More'));
    await phone.tap(t('more.item.CashBook'));
  }
  await openTotals();
  await capture(phone, 'cashbook-member');
  await captureStates(phone, 'cashbook-member', /\/cash-book/, openTotals);
});

test('states of the cash book', async ({ openPhone, capture, captureStates, t }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  const openCashBook = () => phone.tap(startsWith(t('cashbook.title')));
  await openCashBook();
  await capture(phone, 'states/cashbook-empty');
  await captureStates(phone, 'cashbook', /\/cash-book/, openCashBook);
});
