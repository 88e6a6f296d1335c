import { addMember, createGroup, listPayments, submitPayment, verifyPayment } from '../support/api';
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

  await expect(phone.getText('Reference ID · same')).toBeVisible();
  await expect(phone.getText('Amount · same')).toBeHidden();
});
