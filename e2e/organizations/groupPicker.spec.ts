import { addMember, createGroup, PASSWORD, receiveCode } from '../support/api';
import { expect, test } from '../support/test';

test('after Admin login, a user who administers no group is told so', async ({ openPhone }) => {
  const member = await addMember(await createGroup());
  const phone = await openPhone();

  await phone.tap('Admin login');
  await phone.getField('Mobile number').fill(member.phone);
  await phone.getField('Password').fill(PASSWORD);
  await phone.getField('6-digit code').fill(await receiveCode(member.phone, () => phone.tap('Send code')));

  await expect(phone.getText(/^You are not an admin of any group/)).toBeVisible();
  await expect(phone.getButton(/Jyoti/)).toBeVisible();
});
