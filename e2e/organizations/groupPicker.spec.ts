import { addMember, createGroup } from '../support/api';
import { requestLoginCode } from '../support/flows';
import { expect, test } from '../support/test';

test('after Admin login, a user who administers no group is told so', async ({ openPhone }) => {
  const member = await addMember(await createGroup());
  const phone = await openPhone();

  await phone.tap('Admin login');
  await phone.getField('6-digit code').fill(await requestLoginCode(phone, member));

  await expect(phone.getText(/^You are not an admin of any group/)).toBeVisible();
  await expect(phone.getButton(/Jyoti/)).toBeVisible();
});
