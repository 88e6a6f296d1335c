import { getUniqueId, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '..';

export const deviceInfo: DeviceInfo = {
  getDeviceId: getUniqueId,
  getAppVersion: getVersion,
};
