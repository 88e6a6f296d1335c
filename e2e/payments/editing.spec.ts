import { addMember, createGroup, listPayments } from '../support/api';
import { readReceipt } from '../support/flows';
import { expect, test } from '../support/test';
import { rejectLatestPayment } from './steps';

test('a rejected payment is edited offline, and is submitted again with its screenshot', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  await readReceipt(phone);
  await phone.tap('Submit ₹1,500');
  await expect(phone.getButton(/₹1,500.*Submitted/)).toBeVisible();
  const { id, imageKey } = await rejectLatestPayment(group, 'Amount does not match');
  await phone.tap(/₹1,500.*Rejected/);
  await phone.tap('Edit and resubmit');
  await phone.getField('Amount').fill('1400');
  await expect(phone.getText(/screenshot seems to show ₹1,500/)).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.tap('Submit ₹1,400');
  await expect(phone.getHeading('Edit payment')).toBeHidden();
  await phone.tap('Back');
  await expect(phone.getButton(/₹1,400.*Pending sync/)).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getButton(/₹1,400.*Submitted/)).toBeVisible();
  expect(await listPayments(group)).toMatchObject([{ id, imageKey, amountPaise: 1400_00, status: 'submitted' }]);
});
