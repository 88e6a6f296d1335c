import { fillCashPayment, rejectLatestPayment } from '../payments/steps';
import { addMember, createGroup, listPayments, submitPayment, verifyPayment } from '../support/api';
import { expect, test } from '../support/test';

test('a rejected payment is edited and submitted again', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await submitPayment(group, member, 500_00);
  await rejectLatestPayment(group, 'It was ₹400');
  const phone = await openPhone(member, group.id);

  await phone.tap(/It was ₹400/);
  await phone.tap('Edit and resubmit');
  await phone.getField('Amount').fill('400');
  await phone.tap('Submit ₹400');

  await expect(phone.getText('Submitted again by Sunita Devi')).toBeVisible();
});

test('a queued edit that loses to a verification is explained', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await submitPayment(group, member, 500_00);
  const phone = await openPhone(member, group.id);
  await phone.tap(/To the group.*₹500/);
  await phone.tap('Edit');
  await phone.getField('Amount').fill('400');
  await phone.setAirplaneMode(true);
  await phone.tap('Submit ₹400');
  await expect(phone.getText('Saved on this phone. It goes to your admin when you are online.')).toBeVisible();

  await verifyPayment(group, (await listPayments(group))[0]);
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Your edit was not saved')).toBeVisible();
});

test("the submitter is warned of a duplicate without the other member's name", async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await submitPayment(group, await addMember(group, 'Rekha Kale'), 300_00, { referenceId: 'UTR42' });
  await submitPayment(group, member, 500_00, { referenceId: 'UTR42' });
  const phone = await openPhone(member, group.id);

  await phone.tap(/To the group.*₹500/);

  await expect(phone.getText('This may be a duplicate')).toBeVisible();
  await expect(phone.getText(/Rekha/)).toBeHidden();
});

test('a payment that is still on the phone is edited from its detail, and is stored once', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  await fillCashPayment(phone, '5000');
  await phone.setAirplaneMode(true);
  await phone.tap('Submit ₹5,000');

  await phone.tap(/To the group.*₹5,000/);
  await phone.tap('Edit');
  await phone.getField('Amount').fill('500');
  await phone.tap('Submit ₹500');
  await phone.setAirplaneMode(false);

  await expect.poll(() => listPayments(group)).toMatchObject([{ amountPaise: 500_00 }]);
});
