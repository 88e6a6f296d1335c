import { addMember, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { expect, test } from '../support/test';

async function createVerifiedPayment() {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 500_00);
  await verifyPayment(group, await submitPayment(group, member, 500_00));
  return { group, member };
}

test('a reversal is recorded in the timeline with its reason', async ({ openPhone }) => {
  const { group } = await createVerifiedPayment();
  const phone = await openPhone(group.admin, group.id);

  await phone.tap(/Sunita Devi.*₹500/);
  await phone.tap('Reverse payment');
  await phone.tap('Wrong amount');
  await phone.tap('Reverse ₹500');

  await expect(phone.getText('Reversed by Asha Jadhav: Wrong amount')).toBeVisible();
});

test('a shared receipt has its number and what the payment settled', async ({ openPhone }) => {
  const { group, member } = await createVerifiedPayment();
  const phone = await openPhone(member, group.id);

  await phone.tap(/To the group.*₹500/);
  await expect(phone.getHeading('Settled')).toBeVisible();
  await phone.tap('Share receipt');

  await expect
    .poll(() => phone.getOutputs('share'))
    .toEqual([expect.stringMatching(/Receipt no\. 1\n.*Settled: Savings \(₹500\)/s)]);
});

test('a payment that was never opened opens offline after a restart', async ({ openPhone }) => {
  const { group, member } = await createVerifiedPayment();
  const phone = await openPhone(member, group.id);
  await phone.waitForCache('payments');
  await phone.setAirplaneMode(true);
  await phone.restart();

  await phone.openTab('Payments');
  await phone.tap(/To the group.*₹500/);

  await expect(phone.getText('You paid Jyoti Self-Help Group')).toBeVisible();
});

test('a due that the payment settled opens from its detail', async ({ openPhone }) => {
  const { group, member } = await createVerifiedPayment();
  const phone = await openPhone(member, group.id);

  await phone.tap(/To the group.*₹500/);
  await phone.tap(/^Savings.*₹500/);

  await expect(phone.getText('₹500 paid with receipt no. 1')).toBeVisible();
});
