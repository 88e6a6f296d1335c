import { NativeModules } from 'react-native';

export const nativeKeychain = {
  getSupportedBiometryType: jest.fn(),
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  getAllGenericPasswordServices: jest.fn(),
};

/** Loads the library's own JavaScript over `nativeKeychain`. */
export function loadKeychain(): unknown {
  NativeModules.RNKeychainManager = nativeKeychain;
  return jest.requireActual('react-native-keychain');
}
