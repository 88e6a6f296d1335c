import { addMember, createDue, createGroup, submitPayment } from '../support/api';
import { LONG_NAME, test } from './support';

test('member home', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await capture(phone, 'home-member');
  await phone.getHeading(t('balances.heldByGroup')).evaluate(element => element.scrollIntoView());
  await capture(phone, 'home-member-scrolled');
  await phone.tap(t('home.hideAmounts'));
  await phone.setAirplaneMode(true);
  await capture(phone, 'home-member-offline-hidden');
  await phone.openTab(t('common.tabs.More'));
  await capture(phone, 'more-member');
});

test('admin home', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await capture(phone, 'home-admin');
  await phone.getHeading(t('home.ownMoney')).evaluate(element => element.scrollIntoView());
  await capture(phone, 'home-admin-scrolled');
  await phone.openTab(t('common.tabs.More'));
  await capture(phone, 'more-admin');
});

test('home of a new group', async ({ openPhone, capture }) => {
  const group = await createGroup('Savitribai Phule Mahila Bachat Gat Sangh');
  await capture(await openPhone(group.admin, group.id), 'home-new-group');
});

test('member home with the largest amount awaiting verification', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  await createDue(group, member, 1_00_00_000_00);
  await submitPayment(group, member, 1_00_00_000_00);
  const phone = await openPhone(member, group.id);
  await capture(phone, 'home-member-largest');
  await phone.openTab(t('common.tabs.More'));
  await capture(phone, 'more-long');
  await phone.openTab(t('common.tabs.Balances'));
  await capture(phone, 'balances-largest');
});
