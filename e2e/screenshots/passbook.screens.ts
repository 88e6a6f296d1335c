import { randomUUID } from 'node:crypto';
import { addMember, callApi, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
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

test("a member's passbook with a long name and the largest amount", async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  const post = (path: string, body: object) => callApi(group.admin, 'POST', `/orgs/${group.id}/${path}`, body);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Members'));
  await phone.tap(new RegExp(LONG_NAME));
  await phone.tap(t('members.moreActions'));
  await phone.tap(t('passbook.title'));
  await capture(phone, 'passbook-empty');

  const openingSavings = { kind: 'opening_savings', amountPaise: 9000_00, date: '2024-04-01' };
  await post('cash-entries', { id: randomUUID(), memberUserId: member.id, ...openingSavings });
  await createDue(group, member, 500_00);
  await createDue(group, member, 50_00, { category: 'fine' });
  await verifyPayment(group, await submitPayment(group, member, 1000_00));
  await createDue(group, member, LARGEST_PAISE);
  const { id, version } = await verifyPayment(group, await submitPayment(group, member, LARGEST_PAISE));
  await post(`payments/${id}/reverse`, { version, reason: 'Cheque bounced' });
  await verifyPayment(group, await submitPayment(group, member, LARGEST_PAISE - 450_00));
  await phone.getHeading(/₹1,00,09,500/).waitFor();
  await capture(phone, 'passbook-long');
  await phone.page.mouse.move(160, 400);
  await phone.page.mouse.wheel(0, 2000);
  await capture(phone, 'passbook-lines');
});
