import { addMember, callApi, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { expect, LONG_NAME, test } from './support';

test('payment detail', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await phone.openTab(t('common.tabs.Payments'));
  const row = phone.getButton(new RegExp(`${t('payments.toGroup')}.*UPI.*${t('payments.status.verified')}`)).first();
  await row.click();
  await capture(phone, 'payment-detail');
  await phone.getText(t('verification.timeline')).evaluate(element => element.scrollIntoView());
  await capture(phone, 'payment-detail-timeline');
  await phone.setAirplaneMode(true);
  await phone.restart();
  await phone.openTab(t('common.tabs.Payments'));
  await row.click();
  await capture(phone, 'payment-detail-offline');
  await phone.tap(t('payments.screenshot'));
  await capture(phone, 'image-viewer');
});

test('verify queue', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await phone.tap(new RegExp(`^${t('home.action.verify')}, `));
  await phone.tap(t('verification.skip'));
  await phone.getText(t('verification.willSettle')).waitFor();
  await capture(phone, 'verify-queue');
  await phone.tap(t('verification.reject'));
  await capture(phone, 'verify-reject');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('verification.batch.title'));
  await phone.tap(t('verification.batch.selectAll'));
  await capture(phone, 'verify-batch');
  await phone.tap(/ · ₹[\d,]+$/);
  await capture(phone, 'verify-batch-confirm');
  await phone.tap(t('common.cancel'));
  await phone.tap(new RegExp(t('verification.flag.duplicate.title')));
  await capture(phone, 'payment-detail-flagged');
  await phone.tap(t('verification.compare'));
  await capture(phone, 'verify-compare');
  await phone.getButton(t('verification.openOther')).scrollIntoViewIfNeeded();
  await capture(phone, 'verify-compare-end');
});

test('warnings and reversal', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  await createDue(group, member, 500_00);
  await verifyPayment(group, await submitPayment(group, member, 800_00));
  await submitPayment(group, member, 1_00_00_000_00, { ocrRaw: { amountPaise: 1000_00, outcome: 'failed' } });
  const phone = await openPhone(group.admin, group.id);
  await phone.tap(new RegExp(`^${t('home.action.verify')}, `));
  await capture(phone, 'verify-warnings');
  await phone.tap(t('verification.verifyAmount', { amount: '₹1,00,00,000' }));
  await capture(phone, 'verify-warning-confirm');
  await phone.restart();
  await phone.tap(new RegExp(`${LONG_NAME}.*₹800`));
  await phone.tap(t('verification.reverse'));
  await phone.tap(t('verification.reverseReason.amount'));
  await capture(phone, 'payment-reverse');
  await phone.tap(t('verification.reverseConfirm', { amount: '₹800' }));
  await expect(phone.getText(t('verification.reversedTitle'))).toBeInViewport();
  await capture(phone, 'payment-detail-reversed');
});

test('rejected, queued and refused payment', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const { id, version, paidAt } = await submitPayment(group, member, 500_00);
  const reason = t('verification.rejectReason.missing');
  await callApi(group.admin, 'POST', `/orgs/${group.id}/payments/${id}/reject`, { version, reason });
  const phone = await openPhone(member, group.id);
  await phone.tap(new RegExp(reason));
  await capture(phone, 'payment-detail-rejected');
  await phone.tap(t('verification.editAndResubmit'));
  await phone.getField(t('common.amount')).fill('400');
  await phone.setAirplaneMode(true);
  await phone.tap(t('payments.submitAmount', { amount: '₹400' }));
  await capture(phone, 'payment-detail-queued');
  const edit = { direction: 'to_org', method: 'cash', amountPaise: 500_00, paidAt, status: 'rejected' };
  const updatedAt = new Date().toISOString();
  await callApi(member, 'PUT', `/orgs/${group.id}/payments/${id}`, { ...edit, updatedAt });
  await phone.setAirplaneMode(false);
  await phone.getText(t('verification.refusedEditTitle')).waitFor();
  await capture(phone, 'payment-detail-refused');
});

test('duplicates of the largest amount', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  const first = await submitPayment(group, member, 1_00_00_000_00);
  await submitPayment(group, member, 1_00_00_000_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap(new RegExp(`^${t('home.action.verify')}, `));
  await phone.tap(t('verification.skip'));
  await phone.tap(t('verification.verifyAmount', { amount: '₹1,00,00,000' }));
  await capture(phone, 'verify-duplicate-confirm');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('verification.compare'));
  await capture(phone, 'verify-compare-long');
  const rejection = { version: first.version, reason: 'Entered twice' };
  await callApi(group.admin, 'POST', `/orgs/${group.id}/payments/${first.id}/reject`, rejection);
  await phone.getText(t('verification.compareEmptyTitle')).waitFor();
  await capture(phone, 'verify-compare-empty');
});

test('a batch that empties the queue', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await submitPayment(group, await addMember(group, LONG_NAME), 1_00_00_000_00);
  await submitPayment(group, await addMember(group), 500_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap(new RegExp(`^${t('home.action.verify')}, `));
  await phone.tap(t('verification.batch.title'));
  await phone.tap(t('verification.batch.selectAll'));
  await capture(phone, 'verify-batch-long');
  await phone.tap(/ · ₹[\d,]+$/);
  await phone.tap(t('verification.verifyAmount', { amount: '₹1,00,00,500' }));
  await phone.getText(t('verification.queueEmptyTitle')).waitFor();
  await capture(phone, 'verify-batch-empty');
});

test('states of a detail', async ({ openPhone, captureStates }) => {
  const group = await createGroup();
  const { id } = await submitPayment(group, await addMember(group), 500_00);
  const phone = await openPhone(group.admin, group.id);
  const detailPath = new RegExp(`/payments/${id}$`);
  await captureStates(phone, 'payment-detail', detailPath, () => phone.tap(/Sunita Devi.*₹500/));
});
