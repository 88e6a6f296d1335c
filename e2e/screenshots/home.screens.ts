import { addMember, createDue, createGroup, submitPayment } from '../support/api';
import { breakRequests, test } from './support';

test('member home', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await capture(phone, 'home-member');
  await phone.tap(t('home.hideAmounts'));
  await phone.setAirplaneMode(true);
  await capture(phone, 'home-member-offline-hidden');
  await phone.openTab(t('common.tabs.More'));
  await capture(phone, 'more-member');
});

test('admin home', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await capture(phone, 'home-admin');
  await phone.getHeading(t('home.recentPayments')).evaluate(element => element.scrollIntoView());
  await capture(phone, 'home-admin-scrolled');
  await phone.openTab(t('common.tabs.More'));
  await capture(phone, 'more-admin');
});

test('home of a new group', async ({ openPhone, capture }) => {
  const group = await createGroup('Savitribai Phule Mahila Bachat Gat Sangh');
  await capture(await openPhone(group.admin, group.id), 'home-new-group');
});

test('home while loading and after a failure', async ({ openSeededPhone, capture }) => {
  const phone = await openSeededPhone('member');
  await breakRequests(phone, /dashboard/, 'hang');
  await capture(phone, 'home-loading', { isLoading: true });
  await breakRequests(phone, /dashboard/, 'fail');
  await capture(phone, 'home-error');
});

test('member home with the largest amount awaiting verification', async ({ openPhone, capture }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 1_00_00_000_00);
  await submitPayment(group, member, 1_00_00_000_00);
  await capture(await openPhone(member, group.id), 'home-member-largest');
});
