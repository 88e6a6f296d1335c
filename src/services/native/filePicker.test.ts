import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { filePicker } from './filePicker';
import { disk } from './testing/fileSystem';

jest.mock('react-native-fs', () => require('./testing/fileSystem').fileSystem);
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('../../../node_modules/@react-native-documents/picker/src/errors'),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const TOO_MANY_BYTES = 10 * 1024 * 1024 + 1;

function mockDocument({ uri = 'content://downloads/7', content = 'Date,Credit', size = content.length } = {}) {
  pick.mockResolvedValue([{ uri, name: '../खाता.csv', size }]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    disk.set(`/caches/unique/${fileName}`, content);
    return [{ status: 'success', localUri: `file:///caches/unique/${fileName}` }];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
  Platform.OS = 'android';
});

test('keeps one copy of a content URI, in the cache area', async () => {
  mockDocument();

  const file = await filePicker.pickFile();

  expect(file).toEqual({ uri: expect.stringMatching('^file:///caches/files/picked-'), name: '../खाता.csv', size: 11 });
  expect([...disk.values()]).toEqual(['Date,Credit']);
});

test('removes the copy', async () => {
  mockDocument();

  await filePicker.removeCopy(await filePicker.pickFile());

  expect(disk.size).toBe(0);
});

test('resolves with null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile()).toBeNull();
});

test('refuses a large file without copying it', async () => {
  mockDocument({ size: TOO_MANY_BYTES });

  await expect(filePicker.pickFile()).rejects.toMatchObject({ code: 'file_too_large' });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('measures a file whose provider reports no size', async () => {
  mockDocument({ content: 'x'.repeat(TOO_MANY_BYTES), size: null });

  await expect(filePicker.pickFile()).rejects.toMatchObject({ code: 'file_too_large' });
  expect(disk.size).toBe(0);
});

test.each([
  ['ios', false],
  ['android', true],
])('on %s, the picked path exists after a refusal: %s', async (platform, shouldExist) => {
  Platform.OS = platform;
  disk.set('/source/a.csv', 'x');
  mockDocument({ uri: 'file:///source/a.csv', size: TOO_MANY_BYTES });

  await expect(filePicker.pickFile()).rejects.toThrow();
  expect(disk.has('/source/a.csv')).toBe(shouldExist);
});

test('rejects when the copy fails', async () => {
  mockDocument();
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);

  await expect(filePicker.pickFile()).rejects.toThrow('offline');
});
