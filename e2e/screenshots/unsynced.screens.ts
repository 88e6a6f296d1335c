import { addMember, createGroup, submitPayment, verifyPayment } from '../support/api';
import { test } from './support';

test('waiting, refused and discarded items', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const payment = await submitPayment(group, member, 500_00);
  const phone = await openPhone(member, group.id);
  await phone.openTab(t('common.tabs.Payments'));
  await phone.tap(/₹500/);
  await phone.tap(t('common.edit'));
  await phone.getField(t('common.amount')).fill('10000000');
  await phone.setAirplaneMode(true);
  await phone.tap(t('payments.submitAmount', { amount: '₹1,00,00,000' }));
  await phone.getText(t('verification.waitingToSync')).waitFor();
  await phone.restart();
  await phone.openTab(t('common.tabs.Payments'));
  await phone.tap(t('unsynced.badgeLabel', { status: t('unsynced.toSync', { count: 1 }) }));
  await capture(phone, 'unsynced-waiting');
  await verifyPayment(group, payment);
  await phone.setAirplaneMode(false);
  await phone.getButton(t('unsynced.retry')).waitFor();
  await capture(phone, 'unsynced-refused');
  await phone.tap(t('common.discard'));
  await capture(phone, 'unsynced-discard-dialog');
  await phone.tap(t('common.discard'));
  await phone.getText(t('unsynced.emptyTitle')).waitFor();
  await capture(phone, 'unsynced-empty');
});
