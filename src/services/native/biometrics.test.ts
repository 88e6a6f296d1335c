import { biometrics } from './biometrics';
import { nativeKeychain } from './testing/keychain';

jest.mock('react-native-keychain', () => require('./testing/keychain').loadKeychain());

const PROMPT = { title: 'Unlock', cancelLabel: 'Use password' };

function createError(code: string): Error {
  return Object.assign(new Error('Text from the system'), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeKeychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'service', storage: 'KeystoreAESGCM' });
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue({ username: 'mandali', password: 'enabled' });
});

test.each([
  ['Fingerprint', 'fingerprint'],
  ['TouchID', 'fingerprint'],
  ['FaceID', 'face'],
  ['Face', 'face'],
  [null, null],
])('maps biometry type %s to %s', async (type, expected) => {
  nativeKeychain.getSupportedBiometryType.mockResolvedValue(type);
  expect(await biometrics.getKind()).toBe(expected);
});

test('authenticates with the translated prompt', async () => {
  expect(await biometrics.authenticate(PROMPT)).toBe('success');
  expect(nativeKeychain.getGenericPasswordForOptions.mock.calls[0][0].authenticationPrompt).toEqual({
    title: 'Unlock',
    cancel: 'Use password',
  });
});

test('is unavailable once the system has removed the item', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false);
  expect(await biometrics.authenticate(PROMPT)).toBe('unavailable');
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_AUTH_INTERACTION_NOT_ALLOWED', 'cancelled'],
  ['E_BIOMETRIC_TIMEOUT', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'locked_out'],
  ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'locked_out'],
  ['E_AUTH_INVALIDATED', 'unavailable'],
  ['E_BIOMETRIC_NOT_ENROLLED', 'unavailable'],
  ['E_BIOMETRIC_UNAVAILABLE', 'unavailable'],
  ['E_PASSCODE_NOT_SET', 'unavailable'],
  ['E_AUTH_ERROR', 'failed'],
  ['E_BIOMETRIC_TEMPORARILY_UNAVAILABLE', 'failed'],
  ['E_INTERNAL_ERROR', 'failed'],
])('maps error %s to %s', async (code, expected) => {
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(createError(code));
  expect(await biometrics.authenticate(PROMPT)).toBe(expected);
});

test('enables with storage that requires authentication', async () => {
  expect(await biometrics.enable(PROMPT)).toBe('success');
  expect(nativeKeychain.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    storage: 'KeystoreAESGCM',
    accessControl: 'BiometryCurrentSet',
  });
});

test('stores nothing when no biometric is enrolled', async () => {
  nativeKeychain.getSupportedBiometryType.mockResolvedValue(null);
  expect(await biometrics.enable(PROMPT)).toBe('unavailable');
  expect(nativeKeychain.setGenericPasswordForOptions).not.toHaveBeenCalled();
});

test.each(['setGenericPasswordForOptions', 'getGenericPasswordForOptions'] as const)(
  'removes the item when enabling is cancelled in %s',
  async method => {
    nativeKeychain[method].mockImplementation(async () => {
      nativeKeychain.resetGenericPasswordForOptions.mockClear();
      throw createError('E_AUTH_CANCELED');
    });
    expect(await biometrics.enable(PROMPT)).toBe('cancelled');
    expect(nativeKeychain.resetGenericPasswordForOptions).toHaveBeenCalledTimes(1);
  },
);
