import type { SecureStorage } from '..';

const mockInstallationStorage = { getItem: jest.fn(), setItem: jest.fn() };
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: () => mockInstallationStorage }));
jest.mock('react-native-keychain', () => require('./testing/keychain').loadKeychain());

let secureStorage: SecureStorage;
let nativeKeychain: typeof import('./testing/keychain').nativeKeychain;

beforeEach(() => {
  jest.resetModules();
  ({ secureStorage } = require('./secureStorage'));
  ({ nativeKeychain } = require('./testing/keychain'));
  mockInstallationStorage.getItem.mockResolvedValue('true');
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false);
});

test('returns the stored value', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue({ username: 'token', password: 'abc' });
  expect(await secureStorage.getItem('token')).toBe('abc');
});

test('returns null for a missing item', async () => {
  expect(await secureStorage.getItem('token')).toBeNull();
});

test('stores each key in its own service, on this device only, without a prompt', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'service', storage: 'keychain' });
  await secureStorage.setItem('token', 'abc');
  expect(nativeKeychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'mandali.secret.token',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'token',
    'abc',
  );
});

test('rejects when the keychain stores nothing', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(secureStorage.setItem('token', 'abc')).rejects.toThrow('did not store');
});

test('removes an item', async () => {
  await secureStorage.removeItem('token');
  expect(nativeKeychain.resetGenericPasswordForOptions.mock.calls).toEqual([[{ service: 'mandali.secret.token' }]]);
});

test('removes only its own secrets of a previous installation, once', async () => {
  mockInstallationStorage.getItem.mockResolvedValue(null);
  nativeKeychain.getAllGenericPasswordServices.mockResolvedValue(['mandali.secret.token', 'deviceUID']);
  await Promise.all([secureStorage.getItem('token'), secureStorage.getItem('hash')]);
  expect(nativeKeychain.resetGenericPasswordForOptions.mock.calls).toEqual([[{ service: 'mandali.secret.token' }]]);
});

test('recovers from a failed initialization', async () => {
  mockInstallationStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  await expect(secureStorage.getItem('token')).rejects.toThrow('database is locked');
  expect(await secureStorage.getItem('token')).toBeNull();
});
