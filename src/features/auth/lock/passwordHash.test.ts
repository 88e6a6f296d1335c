import { hashPassword, verifyPassword } from './passwordHash';

const PREFIX_OF_72_BYTES = 'क'.repeat(24);

test.each([
  ['correct horse', 'correct horsE'],
  ['correct horse', ''],
  [`${PREFIX_OF_72_BYTES}ख`, `${PREFIX_OF_72_BYTES}ग`],
  [`${PREFIX_OF_72_BYTES}ख`, PREFIX_OF_72_BYTES],
  [`${PREFIX_OF_72_BYTES}ख`, `${'ग'.repeat(24)}ख`],
  [`${'a'.repeat(23)}😀`, `${'a'.repeat(23)}😁`],
])('the hash of %j accepts it and rejects %j', async (password, wrongPassword) => {
  const passwordHash = await hashPassword(password);
  expect(await verifyPassword(password, passwordHash)).toBe(true);
  expect(await verifyPassword(wrongPassword, passwordHash)).toBe(false);
});
