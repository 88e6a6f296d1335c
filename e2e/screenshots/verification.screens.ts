import { test } from './support';

test('payment detail', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await phone.openTab(t('common.tabs.Payments'));
  await phone
    .getButton(new RegExp(`${t('payments.toGroup')}.*UPI`))
    .first()
    .click();
  await capture(phone, 'payment-detail');
  await phone.tap(t('payments.screenshot'));
  await capture(phone, 'image-viewer');
});

test('verify queue', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await phone.tap(new RegExp(`^${t('home.action.verify')}, `));
  await phone.tap(t('verification.skip'));
  await capture(phone, 'verify-queue');
  await phone.tap(t('verification.reject'));
  await capture(phone, 'verify-reject');
});
