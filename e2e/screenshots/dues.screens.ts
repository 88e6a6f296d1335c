import { addMember, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { LONG_NAME, test } from './support';

test("a member's dues", async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Dues'));
  await phone.choose(t('common.all'));
  await capture(phone, 'dues-member');
  await phone
    .getButton(new RegExp(`${t('dues.state.paid')}$`))
    .first()
    .click();
  await capture(phone, 'due-paid');
  await phone.tap(t('common.back'));
  await phone.tap(t('dues.addOwnDebt'));
  await capture(phone, 'due-form-member');
});

test("the group's dues and the form", async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Dues'));
  await capture(phone, 'dues-admin');
  await phone.tap(t('dues.filterByCategory'));
  await capture(phone, 'dues-filter');
  await phone.tap(t('dues.category.fee'));
  await phone.choose(t('dues.filter.overdue'));
  await capture(phone, 'dues-filtered');
  await phone.tap(t('dues.addDue'));
  await phone.getField(t('common.amount')).fill('10000.01');
  await phone.choose(t('dues.form.split.total'));
  await capture(phone, 'due-form');
  await phone.tap(/₹10,000.01/);
  await capture(phone, 'due-form-confirm');
  await phone.tap(t('common.cancel'));
  await phone.choose(t('dues.form.scope.selected'));
  await phone.tap(new RegExp(`^${t('dues.form.members')}:`));
  await phone.page.getByRole('checkbox').nth(1).click();
  await capture(phone, 'due-form-members');
  await phone.tap(t('common.done'));
  await phone.choose(t('dues.form.scope.between'));
  await phone.tap(t('dues.addDue'));
  await capture(phone, 'due-form-between-errors');
});

test('an overdue due with a long name and the largest amount', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  await createDue(group, member, 1_000_000_000, { dueDate: '2026-12-15', note: 'Monthly savings' });
  await verifyPayment(group, await submitPayment(group, member, 250_000_000));
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Dues'));
  await capture(phone, 'dues-long');
  await phone.tap(new RegExp(LONG_NAME));
  await capture(phone, 'due-overdue');
  await phone.tap(t('dues.waiver.open'));
  await capture(phone, 'due-waive');
  await phone.tap(t('dues.reason.agreed'));
  await phone.tap(t('dues.waiver.confirm', { amount: '₹75,00,000' }));
  await phone.getText(t('dues.step.waived', { name: group.admin.name })).evaluate(element => element.scrollIntoView());
  await capture(phone, 'due-waived');
});

test('a batch of the largest amount in the Outbox', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await addMember(group, LONG_NAME);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Dues'));
  await phone.tap(t('dues.addDue'));
  await phone.getField(t('common.amount')).fill('10000000');
  await capture(phone, 'due-form-largest');
  await phone.setAirplaneMode(true);
  await phone.tap(/₹2,00,00,000/);
  await phone.tap(/₹2,00,00,000/);
  await phone.getHeading(t('dues.title')).waitFor();
  await capture(phone, 'dues-pending-batch');
});

test('states of a due that is in no cached list', async ({ openPhone, captureStates, t }) => {
  const group = await createGroup();
  await createDue(group, group.admin, 1500_00);
  const phone = await openPhone(group.admin, group.id);
  await captureStates(phone, 'due', /\/dues/, async () => {
    await phone.openTab(t('common.tabs.More'));
    await phone.tap(t('more.item.Activity'));
    await phone.tap(/₹1,500/);
  });
});
