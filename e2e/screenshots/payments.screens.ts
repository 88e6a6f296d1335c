import { RECEIPT_1500 } from '../support/Phone';
import { expect, test } from './support';

test('payments and upload', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await phone.openTab(t('common.tabs.Payments'));
  await capture(phone, 'payments');
  await phone.tap(t('payments.upload'));
  await capture(phone, 'upload-empty');
  await phone.pickFile(t('payments.chooseScreenshot'), RECEIPT_1500);
  await expect(phone.getText(t('payments.recognition.read.title'))).toBeVisible({ timeout: 90_000 });
  await capture(phone, 'upload-read');
  await phone.setAirplaneMode(true);
  await phone.tap(t('payments.submitAmount', { amount: '₹1,500' }));
  await capture(phone, 'payments-offline');
});
