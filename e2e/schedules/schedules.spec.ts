import { addMember, createGroup, submitPayment, verifyPayment } from '../support/api';
import { expect, test } from '../support/test';

test('a schedule from the first steps bills what its preview showed', async ({ openPhone }) => {
  const group = await createGroup();
  await verifyPayment(group, await submitPayment(group, await addMember(group), 200_00));
  const phone = await openPhone(group.admin, group.id);

  await phone.tap(/^Set the savings for every month/);
  await phone.getField('Amount for each member').fill('200');
  await expect(phone.getText('₹400 in dues will be added now')).toBeVisible();
  await expect(phone.getText(/1 member's advance pays ₹200 at once/)).toBeVisible();
  await phone.tap('Start recurring due');
  await phone.tap('Start');
  await phone.openTab('More');
  await phone.tap(/^Dues/);
  await phone.tap(/^Recurring dues/);
  await phone.tap(/^Savings.*₹200.*Running/);
  await phone.tap(/₹200 of ₹400 collected.*1 to pay/);

  await expect(phone.getButton(/Asha Jadhav.*₹200.*Open/)).toBeVisible();
  await expect(phone.getButton(/Sunita Devi.*₹200.*Paid/)).toBeVisible();
});
