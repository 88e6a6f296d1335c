import { keyValueStorage } from './keyValueStorage';

test('returns stored values, and null for a missing key', async () => {
  await keyValueStorage.setItem('a', '1');
  expect(await keyValueStorage.getMany(['a', 'b'])).toEqual({ a: '1', b: null });
});

test('removes several keys', async () => {
  await keyValueStorage.setItem('a', '1');
  await keyValueStorage.setItem('b', '2');
  await keyValueStorage.removeMany(['a']);
  expect(await keyValueStorage.getAllKeys()).toEqual(['b']);
});
