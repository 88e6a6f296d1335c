import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { BiometricPrompt, BiometricResult, Biometrics } from '..';

// The item holds no secret. Being able to read it is the proof of a successful scan.
const SERVICE = 'mandali.biometrics';

const RESULTS_BY_ERROR_CODE: Record<string, BiometricResult> = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'locked_out',
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'locked_out',
  [ERROR_CODE.AUTH_INVALIDATED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_UNAVAILABLE]: 'unavailable',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'unavailable',
};

function mapError(error: { code?: string }): BiometricResult {
  return RESULTS_BY_ERROR_CODE[error.code ?? ''] ?? 'failed';
}

function buildOptions({ title, cancelLabel }: BiometricPrompt) {
  return {
    service: SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
}

async function getKind(): ReturnType<Biometrics['getKind']> {
  const type = await getSupportedBiometryType();
  if (type === null) {
    return null;
  }
  return type === BIOMETRY_TYPE.FINGERPRINT || type === BIOMETRY_TYPE.TOUCH_ID ? 'fingerprint' : 'face';
}

function authenticate(prompt: BiometricPrompt): Promise<BiometricResult> {
  return getGenericPassword(buildOptions(prompt)).then(item => (item ? 'success' : 'unavailable'), mapError);
}

async function disable(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

async function enable(prompt: BiometricPrompt): Promise<BiometricResult> {
  // With no strong biometric enrolled, Android would store the item unprotected.
  if ((await getKind()) === null) {
    return 'unavailable';
  }
  // Android cannot write with a key that it has invalidated.
  await disable();
  // Android prompts for the write and iOS for the read, so each shows one prompt.
  const result = await setGenericPassword('mandali', 'enabled', {
    ...buildOptions(prompt),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  }).then(() => authenticate(prompt), mapError);
  if (result !== 'success') {
    await disable();
  }
  return result;
}

export const biometrics: Biometrics = { getKind, enable, authenticate, disable };
