import { addMember, createGroup } from '../support/api';
import { readReceipt } from '../support/flows';
import { expect, test } from '../support/test';

test('a screenshot prefills the amount and reference, and is saved as Submitted', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);

  await readReceipt(phone);
  await expect(phone.getField('Amount')).toHaveValue('1,500');
  await expect(phone.getField('Reference ID')).toHaveValue('618784452726');
  await phone.tap('Submit ₹1,500');

  await expect(phone.getButton(/To the group.*₹1,500.*Submitted/)).toBeVisible();
});
