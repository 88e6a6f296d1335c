import path from 'node:path';
import { createGroupWithPayout, rejectLatestPayment, setUpiId, shareReceipt } from '../payments/steps';
import { RECEIPT_1500 } from '../support/Phone';
import { addMember, createDue, createGroup, submitPayment } from '../support/api';
import { expect, LONG_NAME, test } from './support';

const LONG_GROUP_NAME = 'Savitribai Phule Mahila Bachat Gat Nasik';
const MAX_AMOUNT_PAISE = 1_00_00_000_00;
const FAILED_RECEIPT = path.join(path.dirname(RECEIPT_1500), 'cred-dark-failed.jpg');

test('payments and upload', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await phone.openTab(t('common.tabs.Payments'));
  await capture(phone, 'payments');
  await phone.tap(t('payments.upload'));
  await capture(phone, 'upload-empty');
  await phone.pickFile(t('payments.chooseScreenshot'), RECEIPT_1500);
  await expect(phone.getText(t('payments.recognition.read.title'))).toBeVisible({ timeout: 90_000 });
  await capture(phone, 'upload-read');
  await phone.getButton(t('payments.addPurpose')).scrollIntoViewIfNeeded();
  await capture(phone, 'upload-read-end');
  await phone.setAirplaneMode(true);
  await phone.tap(t('payments.submitAmount', { amount: '₹1,500' }));
  await capture(phone, 'payments-offline');
});

test('shares, warnings and drafts', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(await createGroup(LONG_GROUP_NAME), await addMember(group));
  await createDue(group, member, 1500_00, { note: 'Monthly savings, January' });
  const phone = await openPhone(member, group.id);
  await phone.openTab(t('common.tabs.Payments'));
  await shareReceipt(phone, FAILED_RECEIPT);
  await expect(phone.getHeading(t('payments.share.chooseGroup'))).toBeVisible();
  await capture(phone, 'share-group-choice');
  await phone.page.mouse.click(10, 10);
  await expect(phone.getHeading(t('payments.share.discardTitle'))).toBeVisible();
  await capture(phone, 'share-discard-dialog');
  await phone.tap(t('payments.share.keep'));
  await phone.tap(/Jyoti Self-Help Group/);
  await expect(phone.getText(t('payments.outcome.failed.title'))).toBeVisible({ timeout: 90_000 });
  await phone.getField(t('common.amount')).fill('10000000');
  await capture(phone, 'upload-warnings');
  await phone.tap(t('payments.addPurpose'));
  await phone.getField(t('payments.note')).focus();
  await capture(phone, 'upload-purpose');
  await phone.tap(t('common.back'));
  await capture(phone, 'draft-save-dialog');
  await phone.tap(t('payments.draft.save'));
  await capture(phone, 'payments-draft');
  await phone.tap(/1,00,00,000/);
  await phone.tap(t('payments.draft.delete'));
  await capture(phone, 'draft-delete-dialog');
});

test('a payment between members', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await addMember(group, LONG_NAME);
  const phone = await openPhone(await addMember(group), group.id);
  await phone.openTab(t('common.tabs.Payments'));
  await phone.tap(t('payments.upload'));
  await phone.choose(t('payments.direction.to_member'));
  await phone.tap(t('payments.submit'));
  await capture(phone, 'upload-errors');
  await phone.tap(new RegExp(`^${t('payments.counterparty.own.to_member')}`));
  await capture(phone, 'upload-member-picker');
  await phone.tap(new RegExp(LONG_NAME));
  await capture(phone, 'upload-to-member');
});

test('pay now', async ({ openPhone, capture, captureStates, t }) => {
  const group = await createGroup(LONG_GROUP_NAME);
  const member = await addMember(group);
  await createDue(group, member, MAX_AMOUNT_PAISE);
  const phone = await openPhone(member, group.id);
  await phone.tap(t('home.payNow'));
  await capture(phone, 'pay-now-no-upi');
  await setUpiId(group, 'jyotishg@okaxis');
  await expect(phone.getButton(t('payments.payNow.copyUpiId'))).toBeVisible();
  await capture(phone, 'pay-now');
  await phone.getText(t('payments.payNow.scan')).evaluate(element => element.scrollIntoView());
  await capture(phone, 'pay-now-qr');
  await captureStates(phone, 'pay-now', /^\/orgs\/[^/]+(\/settings)?$/, () => phone.tap(t('home.payNow')));
});

test("an admin's list, search and entry", async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await submitPayment(group, await addMember(group), 500_00);
  await submitPayment(group, await addMember(group, LONG_NAME), MAX_AMOUNT_PAISE);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Payments'));
  await capture(phone, 'payments-admin');
  await phone.tap(t('payments.search'));
  await phone.getField(t('payments.searchHint')).fill('Sunita');
  await capture(phone, 'payments-search');
  await phone.getField(t('payments.searchHint')).fill('Meena');
  await expect(phone.getText(t('payments.emptyFilterTitle'))).toBeVisible();
  await capture(phone, 'payments-search-empty');
  await phone.tap(t('payments.closeSearch'));
  await phone.tap(t('payments.upload'));
  await phone.tap(new RegExp(`^${t('payments.member')}`));
  await phone.tap(/Sunita Devi/);
  await phone.getField(t('common.amount')).fill('500');
  await phone.choose(t('payments.method.cash'));
  await expect(phone.getText(t('payments.duplicateTitle'))).toBeVisible();
  await capture(phone, 'upload-admin-cash');
});

test('a payout, and an edit after a rejection', async ({ openPhone, capture, t }) => {
  const group = await createGroupWithPayout();
  await submitPayment(group, group.admin, 250_00);
  await rejectLatestPayment(group, 'Amount does not match');
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Payments'));
  await phone.tap(/₹250/);
  await phone.tap(t('verification.editAndResubmit'));
  await capture(phone, 'upload-edit');
  await phone.restart();
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('dues.title'));
  await phone.tap(/Sunita Devi.*₹400|₹400.*Sunita Devi/);
  await phone.tap(/₹400/);
  await expect(phone.getHeading(t('payments.payoutTitle'))).toBeVisible();
  await capture(phone, 'upload-payout');
});

// The edit form reads the payment that the detail screen cached, so only the payout form waits for a request.
test('states of the payout form', async ({ openPhone, captureStates, t }) => {
  const group = await createGroupWithPayout();
  const phone = await openPhone(group.admin, group.id);
  await captureStates(phone, 'upload-payout', /\/dues\/[\da-f-]{36}$/, async () => {
    await phone.openTab(t('common.tabs.More'));
    await phone.tap(t('dues.title'));
    await phone.tap(/Sunita Devi.*₹400|₹400.*Sunita Devi/);
    await phone.tap(/₹400/);
  });
});
