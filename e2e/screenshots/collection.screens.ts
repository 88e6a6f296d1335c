import { createMeeting } from '../collection/meeting';
import { LONG_NAME, test } from './support';

const NAMES = [
  'Geeta More',
  'Kavita Shinde',
  'Lata Pawar',
  'Meenakshi Venkatasubramanian Ramaswamy',
  'Nanda Gaikwad',
  'Pooja Wagh',
];

test('collection sheet', async ({ openPhone, capture, t }) => {
  const group = await createMeeting(NAMES, 1500_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap(t('home.action.collect'));
  for (const name of ['Asha Jadhav', ...NAMES.slice(0, 2)]) {
    await phone.tap(t('collection.paidAllLabel', { name, amount: '₹1,500' }));
  }
  await capture(phone, 'collection-sheet');
  const saveLabel = t('collection.savePayments', { count: 3, amount: '₹4,500' });
  await phone.setAirplaneMode(true);
  await phone.tap(saveLabel);
  await phone.getField(t('collection.fineLabel', { count: 4 })).fill('50');
  await capture(phone, 'collection-confirm');
  await phone.tap(saveLabel);
  await capture(phone, 'collection-summary-offline');
  await phone.setAirplaneMode(false);
  await phone.getButton(t('collection.verifyPayments', { count: 3, amount: '₹4,500' })).waitFor();
  await capture(phone, 'collection-summary');
});

test('collection of attendance only', async ({ openPhone, capture, t }) => {
  const group = await createMeeting(NAMES, 1500_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap(t('home.action.collect'));
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.tap(t('collection.saveAttendance'));
  await phone.tap(t('collection.saveAttendance'));
  await phone.getButton(t('common.done')).waitFor();
  await capture(phone, 'collection-summary-attendance');
});

test('collection of the largest amount', async ({ openPhone, capture, t }) => {
  const name = LONG_NAME;
  const amount = '₹1,00,00,000';
  const group = await createMeeting([name], 1_00_00_000_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap(t('home.action.collect'));
  await phone.tap(t('collection.paidAllLabel', { name, amount }));
  const cashField = phone.getField(t('collection.cashLabel', { name }));
  await cashField.fill('15,38');
  await capture(phone, 'collection-sheet-invalid');
  await cashField.fill('10000000');
  await capture(phone, 'collection-sheet-largest');
  await phone.tap(t('collection.clear'));
  await capture(phone, 'collection-clear');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('collection.savePayments', { count: 1, amount }));
  await phone.tap(t('collection.savePayments', { count: 1, amount }));
  await phone.tap(t('collection.verifyPayments', { count: 1, amount }));
  await capture(phone, 'collection-summary-largest');
  await phone.tap(t('common.done'));
  await capture(phone, 'home-admin-largest');
});
