import {
  addMember,
  callApi,
  createGroup,
  type Group,
  listPayments,
  submitPayment,
  type User,
  verifyPayment,
} from '../support/api';
import { expect, test } from '../support/test';

test('a batch verifies the unflagged payments and leaves a flagged one', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await submitPayment(group, member, 200_00);
  await submitPayment(group, member, 300_00);
  await submitPayment(group, member, 900_00, { ocrRaw: { amountPaise: 90_00 } });
  const phone = await openPhone(group.admin, group.id);

  await phone.tap('Verify, 3');
  await phone.tap('Verify several');
  await phone.tap('Select all');
  await phone.tap('Verify 2 payments · ₹500');
  await phone.tap('Verify ₹500');

  await expect(phone.getText('Verified 2 payments, ₹500 in all.')).toBeVisible();
  const submitted = (await listPayments(group)).filter(payment => payment.status === 'submitted');
  expect(submitted.map(payment => payment.amountPaise)).toEqual([900_00]);
});

test('skipping reaches the next proof, which warns that its amount differs', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await submitPayment(group, member, 200_00);
  await submitPayment(group, member, 900_00, { ocrRaw: { amountPaise: 90_00 } });
  const phone = await openPhone(group.admin, group.id);

  await phone.tap('Verify, 2');
  await phone.tap('Skip for now');

  await expect(phone.getText('The screenshot was read as ₹90, but ₹900 was entered.')).toBeVisible();
});

test('a comparison marks the fields that two payments share', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await verifyPayment(group, await submitPayment(group, member, 200_00, { referenceId: 'UTR42' }));
  await submitPayment(group, member, 300_00, { referenceId: 'UTR42' });
  const phone = await openPhone(group.admin, group.id);

  await phone.tap('Verify, 1');
  await phone.tap('Compare');

  await expect(phone.getText('Reference ID · same in both')).toBeVisible();
  await expect(phone.getText('Amount · same in both')).toBeHidden();
});

function editAmount(group: Group, member: User, { id, paidAt }, amountPaise: number) {
  const fields = { direction: 'to_org', method: 'cash', status: 'submitted', updatedAt: new Date().toISOString() };
  return callApi(member, 'PUT', `/orgs/${group.id}/payments/${id}`, { ...fields, paidAt, amountPaise });
}

test('a batch reports the payment that was edited during its confirmation', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await submitPayment(group, member, 200_00);
  const payment = await submitPayment(group, member, 300_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap('Verify, 2');
  await phone.tap('Verify several');
  await phone.tap('Select all');
  await phone.tap('Verify 2 payments · ₹500');

  await editAmount(group, member, payment, 3000_00);
  await phone.tap('Verify ₹500');

  await expect(phone.getText(/^1 payment was not verified/)).toBeVisible();
  await expect(phone.getButton(/₹3,000.*has just changed/)).toBeVisible();
});

test('a warning dialog does not verify an edit that arrived while it was open', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const payment = await submitPayment(group, member, 900_00, { ocrRaw: { amountPaise: 90_00 } });
  const phone = await openPhone(group.admin, group.id);
  await phone.tap('Verify, 1');
  await phone.tap('Verify ₹900');

  await editAmount(group, member, payment, 9000_00);
  await expect(phone.page.getByText('Verify ₹9,000', { exact: true })).toBeAttached();
  await phone.tap('Verify anyway');

  await expect(phone.getText('This payment has just changed. Look at it again.')).toBeVisible();
});
