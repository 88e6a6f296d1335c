import { addMember, createGroup, listPayments, submitPayment, verifyPayment } from '../support/api';
import { expect, test } from '../support/test';

test('a second payment with the same reference is verified only after a confirmed warning', async ({ openPhone }) => {
  const group = await createGroup();
  const fields = { referenceId: '700918245531' };
  await verifyPayment(group, await submitPayment(group, await addMember(group, 'Rekha Kale'), 1500_00, fields));
  const { id } = await submitPayment(group, await addMember(group), 1500_00, fields);
  const getStatus = async () => (await listPayments(group)).find(payment => payment.id === id).status;
  const phone = await openPhone(group.admin, group.id);

  await phone.tap('Verify, 1');
  await expect(phone.getText('This reference was used before')).toBeVisible();
  await phone.tap('Verify ₹1,500');
  await expect(phone.getHeading('Verify a possible duplicate?')).toBeVisible();
  expect(await getStatus()).toBe('submitted');

  await phone.tap('Verify anyway');
  await expect.poll(getStatus).toBe('verified');
});
