import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('copies the text', () => {
  clipboard.copyText('K7M2QX');
  expect(NativeClipboard.setString).toHaveBeenCalledWith('K7M2QX');
});
