import { logInTestAccount, test } from './support';

test('group picker', async ({ openPhone, capture }) => {
  const phone = await openPhone(await logInTestAccount('Asha Jadhav'));
  await capture(phone, 'group-picker');
  await phone.tap(/Jyoti/);
  await phone.tap(/Jyoti/);
  await capture(phone, 'group-switcher');
});
