import { addMember, createGroup, submitPayment, verifyPayment } from '../support/api';
import { expect, test } from '../support/test';

async function openHistory(openPhone, menuItem: string) {
  const group = await createGroup();
  const member = await addMember(group);
  await verifyPayment(group, await submitPayment(group, member, 200_00, { paidAt: '2020-03-31T23:30:00+05:30' }));
  await verifyPayment(group, await submitPayment(group, member, 300_00, { note: 'बचत ₹300' }));
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab('More');
  await phone.tap(menuItem);
  return phone;
}

test('the totals follow the period', async ({ openPhone }) => {
  const phone = await openHistory(openPhone, 'Transactions');
  await expect(phone.getHeading('The group received ₹500')).toBeVisible();

  await phone.choose('This financial year');

  await expect(phone.getHeading('The group received ₹300')).toBeVisible();
});

test('the shared CSV holds only the filtered rows', async ({ openPhone }) => {
  const phone = await openHistory(openPhone, 'Transactions');
  await phone.getField('Search name, amount or reference').fill('बचत');
  await expect(phone.getHeading('The group received ₹300')).toBeVisible();

  await phone.tap('Export CSV');

  await expect.poll(() => phone.getOutputs('shareFile')).toHaveLength(1);
  const [uri] = await phone.getOutputs('shareFile');
  const csv = await phone.page.evaluate(async url => (await fetch(url)).text(), uri);
  expect(csv.trim().split('\n').slice(1)).toEqual([expect.stringContaining('बचत ₹300')]);
});

test('an activity entry opens its record', async ({ openPhone }) => {
  const phone = await openHistory(openPhone, 'Activity');

  await phone.tap(/^Asha Jadhav verified Sunita Devi's payment of ₹200/);

  await expect(phone.getText('31 Mar 2020, 11:30 pm')).toBeVisible();
});
