import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '..';

const SERVICE_PREFIX = 'mandali.secret.';
const MARKER_KEY = 'isKeychainInitialized';

const installationStorage = createAsyncStorage('installation');
let initialization: Promise<void> | undefined;

/** The iOS keychain outlives the app, so a reinstall would otherwise resume the previous session. */
async function removeSecretsOfPreviousInstallation(): Promise<void> {
  if ((await installationStorage.getItem(MARKER_KEY)) !== null) {
    return;
  }
  const services = await getAllGenericPasswordServices({ skipUIAuth: true });
  for (const service of services.filter(name => name.startsWith(SERVICE_PREFIX))) {
    await resetGenericPassword({ service });
  }
  await installationStorage.setItem(MARKER_KEY, 'true');
}

async function resolveService(key: string): Promise<string> {
  initialization ??= removeSecretsOfPreviousInstallation().catch(error => {
    initialization = undefined;
    throw error;
  });
  await initialization;
  return SERVICE_PREFIX + key;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const item = await getGenericPassword({ service: await resolveService(key) });
    return item ? item.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: await resolveService(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}".`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: await resolveService(key) });
  },
};
