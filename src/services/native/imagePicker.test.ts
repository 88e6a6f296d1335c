import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('./imageResizer', () => ({ imageResizer: { downscaleImage: async () => 'file:///converted.jpg' } }));

const launch = jest.mocked(launchImageLibrary);

test.each([
  [{ assets: [{ uri: 'file:///a.jpg', type: 'image/jpg' }] }, { status: 'picked', uri: 'file:///a.jpg' }],
  [{ assets: [{ uri: 'file:///a.gif', type: 'image/gif' }] }, { status: 'picked', uri: 'file:///converted.jpg' }],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' as const }, { status: 'denied' }],
])('maps %j', async (response, expected) => {
  launch.mockResolvedValue(response);
  expect(await imagePicker.pickImage()).toEqual(expected);
});

test('rejects on another error', async () => {
  launch.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });
  await expect(imagePicker.pickImage()).rejects.toThrow('Unsupported file type');
});

test('asks for a re-encoded image of a bounded size', async () => {
  launch.mockResolvedValue({ didCancel: true });
  await imagePicker.pickImage();
  expect(launch).toHaveBeenLastCalledWith(expect.objectContaining({ quality: 0.9, maxWidth: 3200, maxHeight: 3200 }));
});
