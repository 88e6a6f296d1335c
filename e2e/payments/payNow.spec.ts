import { RECEIPT_1500 } from '../support/Phone';
import { addMember, createDue, createGroup } from '../support/api';
import { expect, test } from '../support/test';
import { setUpiId } from './steps';

test('Pay now copies the UPI id, says that it changed, and leads to the upload', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 1500_00);
  await setUpiId(group, 'old@okaxis');
  await setUpiId(group, 'jyoti@okaxis');
  const phone = await openPhone(member, group.id);

  await phone.tap('Pay now');
  await phone.tap('Copy UPI ID');
  await phone.tap('Copy amount');

  await expect.poll(() => phone.getOutputs('clipboard')).toEqual(['jyoti@okaxis', '1500']);
  await expect(phone.getText(/This UPI ID was changed/)).toBeVisible();
  await phone.pickFile('Upload the screenshot', RECEIPT_1500);
  await expect(phone.getButton('Submit ₹1,500')).toBeEnabled({ timeout: 90_000 });
});
