import { setTimeout } from 'node:timers/promises';
import { callApi, createGroup } from '../support/api';
import { test } from './support';

test('settings and invite', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Invite'));
  await capture(phone, 'invite');
  await phone.tap(new RegExp(t('settings.invite.regenerate')));
  await capture(phone, 'invite-regenerate');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('common.back'));
  await phone.tap(t('more.item.GroupSettings'));
  await capture(phone, 'settings');
  await phone.tap(new RegExp(`^${t('organizations.createBranch.title')}`));
  await capture(phone, 'branch-create');
});

test('editing settings', async ({ openPhone, capture, t }) => {
  const group = await createGroup('Shri Godavari Mahila Cooperative Society');
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Invite'));
  await capture(phone, 'invite-long-name');
  await phone.tap(t('common.back'));
  await phone.tap(t('more.item.GroupSettings'));
  await phone.tap(new RegExp(`^${t('settings.currency')}:`));
  await capture(phone, 'settings-currency');
  await phone.tap(/NPR/);
  await phone.tap(new RegExp(`^${t('settings.timeZone')}:`));
  await capture(phone, 'settings-time-zone');
  await phone.tap(t('settings.timeZones.Asia/Kathmandu'));
  await phone.getField(t('settings.upiId')).fill('jyoti@okbank');
  await phone.tap(t('common.save'));
  await capture(phone, 'settings-upi-confirm');
});

test('plans', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Plans'));
  await capture(phone, 'plans');
  await phone.setDevice({ billingOutcome: 'failure' });
  await phone.tap(/₹199/);
  await capture(phone, 'plans-failed');
  await phone.setDevice({ billingOutcome: 'success' });
  await phone.tap(/₹199/);
  await phone.getText(t('settings.plans.purchased')).waitFor();
  await capture(phone, 'plans-pro');
});

test('an expired plan with no store', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const expiresAt = Math.ceil(Date.now() / 1000) + 3;
  await callApi(group.admin, 'POST', `/orgs/${group.id}/plan`, { receipt: `fake:${group.id}:${expiresAt}` });
  await setTimeout(expiresAt * 1000 - Date.now());
  const phone = await openPhone(group.admin, group.id);
  await phone.setDevice({ billingOutcome: 'unavailable' });
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Plans'));
  await phone.getText(t('settings.plans.expired')).waitFor();
  await capture(phone, 'plans-expired');
});
