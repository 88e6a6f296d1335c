import { addMember, createGroup, submitPayment } from '../support/api';
import { expect, test } from '../support/test';

test('search narrows the payments to those that match', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await submitPayment(group, member, 500_00);
  await submitPayment(group, member, 750_00);
  const phone = await openPhone(member, group.id);
  await phone.openTab('Payments');

  await phone.tap('Search payments');
  await phone.getField('Name, amount or reference').fill('750');

  await expect(phone.getButton(/To the group/)).toHaveText([/₹750/]);
});
