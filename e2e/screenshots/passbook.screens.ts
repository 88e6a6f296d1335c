import { API_URL } from '../support/config';
import { LONG_NAME, test } from './support';

const LARGEST_PAISE = 1_00_00_000_00;

test('own passbook', async ({ openSeededPhone, capture, captureStates, t }) => {
  const phone = await openSeededPhone('member');
  async function openPassbook(): Promise<void> {
    await phone.openTab(t('common.tabs.Balances'));
    await phone.tap(new RegExp(`^${t('passbook.title')}`));
  }
  await openPassbook();
  await capture(phone, 'passbook');
  await phone.tap(t('passbook.share'));
  await capture(phone, 'passbook-share');
  await phone.tap(new RegExp(`^${t('passbook.format.pdf')}`));
  await phone.choose(t('common.period.lastMonth'));
  await capture(phone, 'passbook-period');
  await phone.choose(t('common.period.custom'));
  await capture(phone, 'passbook-dates');
  await phone.choose(t('common.period.lastYear'));
  await phone.getHeading(t('passbook.emptyPeriodTitle')).scrollIntoViewIfNeeded();
  await capture(phone, 'passbook-empty-period');
  await captureStates(phone, 'passbook', /\/passbook$/, openPassbook);
});

test("an admin's view of every kind of line", async ({ openPhone, capture, t }) => {
  // BODY
});
