import { addMember, callApi, createGroup, listPayments } from '../support/api';
import { expect, test } from '../support/test';
import { createRunningChit } from './steps';

test('an admin creates and starts a chit, records an auction and pays its prize', async ({ openPhone }) => {
  const group = await createGroup();
  await addMember(group);
  const phone = await openPhone(group.admin, group.id);
  const getFigure = (name: string) => phone.page.getByRole('group', { name, exact: true });
  await phone.openTab('More');
  await phone.tap('Chits');

  await phone.tap('New chit');
  await phone.getField('Chit name').fill('Diwali chit');
  await phone.getField('Monthly installment per ticket').fill('10000');
  await phone.getField('Number of tickets').fill('3');
  await phone.getField('Commission (%)').fill('8');
  await expect(phone.getText('The commission can be at most 7%.')).toBeVisible();
  await phone.getField('Commission (%)').fill('5');
  await expect(getFigure('Chit value ₹30,000')).toBeVisible();
  await phone.tap('Create chit');

  await phone.tap('Assign tickets');
  await phone.tap('Give one ticket each');
  await phone.tap('Add a ticket for Sunita Devi');
  await phone.tap('Save tickets');
  await phone.tap('Start chit');
  await phone.tap('Start');

  await phone.tap('Record auction 1');
  await phone.tap(/^Winning ticket:/);
  await phone.tap(/Sunita Devi.*Ticket 2/);
  await phone.getField('Discount').fill('9001');
  await expect(phone.getText('The discount can be at most ₹9,000.')).toBeVisible();
  await phone.getField('Discount').fill('6000');
  await expect(getFigure('Next installment ₹8,500')).toBeVisible();
  await phone.tap('Record auction');
  await expect(phone.getHeading('Sunita Devi wins ₹24,000?')).toBeVisible();
  await phone.tap('Record');

  await phone.tap('Pay prize of ₹24,000');
  await phone.choose('Cash');
  await phone.tap('Submit ₹24,000');
  await phone.tap('Verify ₹24,000');
  await expect(phone.getButton('Verify ₹24,000')).toBeHidden();
  await phone.tap('Back');

  await expect(phone.getText('Sunita Devi is owed ₹24,000')).toBeHidden();
  await phone.tap('Record auction 2');
  await phone.tap(/^Winning ticket:/);
  await expect(phone.getButton(/Sunita Devi.*Ticket 3/)).toBeVisible();
  await expect(phone.getButton(/Sunita Devi.*Ticket 2/)).toBeHidden();
});

test("a subscriber's payment targets the ticket that they opened", async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const { tickets } = await createRunningChit(group, [member.id, member.id], 1000_00);
  const phone = await openPhone(member, group.id);
  await phone.openTab('More');
  await phone.tap('Chits');
  await phone.tap(/You hold 2 tickets/);

  await phone.tap(/^Ticket 2/);
  await phone.tap('Pay ₹1,850 now');
  await phone.tap('I have paid');
  await phone.choose('Cash');
  await phone.tap('Submit ₹1,850');

  await expect(phone.getText(/₹1,850.*again/)).toBeVisible();
  await expect.poll(() => listPayments(group)).toHaveLength(1);
  const [{ id }] = await listPayments(group);
  const payment = await callApi(group.admin, 'GET', `/orgs/${group.id}/payments/${id}`);
  expect(payment.allocationTargets).toEqual([tickets[1].id]);
});
