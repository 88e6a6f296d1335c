import type { TFunction } from 'i18next';
import type { Phone } from '../support/Phone';
import { addMember, callApi, createGroup, submitPayment, verifyPayment } from '../support/api';
import { LONG_NAME, test } from './support';

const DAY_MS = 24 * 60 * 60 * 1000;

async function openSchedules(phone: Phone, t: TFunction): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Dues'));
  await phone.tap(new RegExp(`^${t('schedules.title')}`));
}

test("a member's view", async ({ openSeededPhone, capture, captureStates, t }) => {
  const phone = await openSeededPhone('member');
  await openSchedules(phone, t);
  await capture(phone, 'schedules-member');
  await phone.tap(new RegExp(`${t('schedules.status.active')}$`));
  await capture(phone, 'schedule-member');
  await captureStates(phone, 'schedules', /\/schedules$/, () => openSchedules(phone, t));
  await captureStates(phone, 'schedule', /\/schedules\/.+/, async () => {
    await openSchedules(phone, t);
    await phone.tap(new RegExp(`${t('schedules.status.active')}$`));
  });
});

test('the form', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await verifyPayment(group, await submitPayment(group, await addMember(group), 300_00));
  const phone = await openPhone(group.admin, group.id);
  await openSchedules(phone, t);
  await capture(phone, 'schedules-empty');
  await phone.tap(t('common.back'));
  await phone.tap(t('dues.addDue'));
  await capture(phone, 'schedule-from-due-form');
  await phone.tap(t('dues.form.recurringAction'));
  await phone.getField(t('schedules.form.amount')).fill('500');
  await capture(phone, 'schedule-form');
  await phone.tap(new RegExp(`^${t('schedules.form.day')}:`));
  await capture(phone, 'schedule-form-day');
  await phone.choose('30');
  await phone.choose(t('schedules.frequency.weekly'));
  await phone.getField(t('schedules.form.amount')).fill('10000000');
  await capture(phone, 'schedule-form-weekly');
  await phone.tap(t('schedules.create.submit'));
  await capture(phone, 'schedule-confirm');
  await phone.setAirplaneMode(true);
  await capture(phone, 'schedule-confirm-offline');
});

test('a schedule with a long note and the largest amount', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await verifyPayment(group, await submitPayment(group, await addMember(group), 1_000_000_000));
  const startDate = new Date(Date.now() - 14 * DAY_MS).toISOString().slice(0, 10);
  const terms = { frequency: 'weekly', day: 3, amountPaise: 1_000_000_000, note: LONG_NAME, startDate };
  for (const body of [terms, { frequency: 'monthly', day: 31, amountPaise: 50_00, category: 'fee' }]) {
    await callApi(group.admin, 'POST', `/orgs/${group.id}/schedules`, { id: crypto.randomUUID(), ...body });
  }
  const phone = await openPhone(group.admin, group.id);
  await openSchedules(phone, t);
  await phone.tap(new RegExp(`^${LONG_NAME}`));
  await capture(phone, 'schedule-running');
  await phone.tap(t('schedules.change.open'));
  await capture(phone, 'schedule-change');
  await phone.tap(t('common.back'));
  await phone.tap(t('schedules.pause.open'));
  await capture(phone, 'schedule-pause');
  await phone.tap(t('schedules.pause.confirm'));
  await phone.tap(t('schedules.resume.open'));
  await capture(phone, 'schedule-resume');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('schedules.end.open'));
  await capture(phone, 'schedule-end');
  await phone.tap(t('schedules.end.confirm'));
  await capture(phone, 'schedule-ended');
  await phone
    .getButton(/₹2,00,00,000/)
    .first()
    .click();
  await capture(phone, 'schedule-period-dues');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.back'));
  await capture(phone, 'schedules-admin');
  await phone.tap(t('common.back'));
  await capture(phone, 'schedules-from-dues');
});
