import { test } from './support';

test('admin history', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Transactions'));
  await capture(phone, 'transactions-admin');
  await phone.choose(t('common.period.custom'));
  await capture(phone, 'transactions-dates');
  await phone.getField(t('history.search')).fill('Zubeida');
  await phone.getHeading(t('history.noMatchTitle')).scrollIntoViewIfNeeded();
  await capture(phone, 'transactions-no-match');
  await phone.tap(t('common.back'));
  await phone.tap(t('more.item.Activity'));
  await capture(phone, 'activity');
});

test('member transactions', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Transactions'));
  await capture(phone, 'transactions-member');
});
