import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'dd96dec43fb81c97',
  getDeviceId: () => 'goldfish',
  getVersion: () => '0.1.0',
}));

test("uses the unique id, not the library's device id, which names the model", async () => {
  expect(await deviceInfo.getDeviceId()).toBe('dd96dec43fb81c97');
});

test('returns the app version', () => {
  expect(deviceInfo.getAppVersion()).toBe('0.1.0');
});
