import { files } from './files';
import { disk, fileSystem } from './testing/fileSystem';

jest.mock('react-native-fs', () => require('./testing/fileSystem').fileSystem);

const SOURCE_PATH = '/picker/my proof.png';
const SOURCE_URI = 'file:///picker/my%20proof.png';
const CSV_URL = 'https://api.example.com/transactions.csv';

function mockDownload(content: string, settle: () => Promise<{ statusCode: number }>): void {
  fileSystem.downloadFile.mockImplementation(({ toFile }) => {
    disk.set(toFile, content);
    return { jobId: 1, promise: settle() };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
  disk.set(SOURCE_PATH, '\x89PNG\r\n');
});

test('reads the size through a percent-encoded URI', async () => {
  expect(await files.getSize(SOURCE_URI)).toBe(6);
});

test('rejects a URI that is not a file', async () => {
  await expect(files.getSize(CSV_URL)).rejects.toThrow('scheme "https"');
});

test('reads the first bytes', async () => {
  expect([...(await files.readFirstBytes(SOURCE_URI, 2))]).toEqual([0x89, 0x50]);
});

test('reads no bytes from an empty file', async () => {
  disk.set(SOURCE_PATH, '');
  expect(await files.readFirstBytes(SOURCE_URI, 12)).toHaveLength(0);
});

test('replaces a file of the same name', async () => {
  disk.set('/documents/files/proof.png', 'old');
  expect(await files.copyFile(SOURCE_URI, 'durable', 'proof.png')).toBe('file:///documents/files/proof.png');
  expect(disk.get('/documents/files/proof.png')).toBe('\x89PNG\r\n');
});

test('keeps a file that is copied onto itself', async () => {
  const uri = await files.copyFile(SOURCE_URI, 'durable', 'proof.png');
  expect(await files.getSize(await files.copyFile(uri, 'durable', 'proof.png'))).toBe(6);
});

test('excludes durable files from iOS backups', async () => {
  await files.copyFile(SOURCE_URI, 'durable', 'proof.png');
  expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/files', { NSURLIsExcludedFromBackupKey: true });
});

test.each(['..', '../escape.png', 'a/b:c#d?e%f.png', 'मंडली हिसाब.csv'])('stores %s inside its area', async name => {
  const uri = await files.copyFile(SOURCE_URI, 'cache', name);
  expect(uri).toMatch(/^file:\/\/\/caches\/files\/[^./][\w%~.-]*$/);
  expect(await files.findFile('cache', name)).toBe(uri);
  expect(await files.getSize(uri)).toBe(6);
});

test('rejects an empty name, which would address the whole area', async () => {
  await expect(files.removeFile('durable', '')).rejects.toThrow('name must not be empty');
});

test('downloads with the given headers', async () => {
  mockDownload('a,b', async () => ({ statusCode: 200 }));
  const uri = await files.downloadFile(CSV_URL, 'cache', 'export.csv', { Authorization: 'Bearer abc' });
  expect(await files.getSize(uri)).toBe(3);
  expect(fileSystem.downloadFile.mock.calls[0][0].headers).toEqual({ Authorization: 'Bearer abc' });
});

test.each([
  ['status 206', async () => ({ statusCode: 206 })],
  ['status 403', async () => ({ statusCode: 403 })],
  ['unexpected end of stream', () => Promise.reject(new Error('unexpected end of stream'))],
])('leaves no file after %s', async (message, settle) => {
  mockDownload('a,', settle);
  await expect(files.downloadFile(CSV_URL, 'cache', 'export.csv')).rejects.toThrow(message);
  expect([...disk.keys()]).toEqual([SOURCE_PATH]);
});

test('removes a file, and ignores a missing one', async () => {
  await files.copyFile(SOURCE_URI, 'durable', 'proof.png');
  await files.removeFile('durable', 'proof.png');
  await files.removeFile('durable', 'proof.png');
  expect(await files.findFile('durable', 'proof.png')).toBeNull();
});

test('clears the cache area and keeps durable files', async () => {
  await files.copyFile(SOURCE_URI, 'cache', 'proof.png');
  await files.copyFile(SOURCE_URI, 'durable', 'proof.png');
  await files.clearCache();
  expect([...disk.keys()]).toEqual([SOURCE_PATH, '/documents/files/proof.png']);
});

test("describes a file as React Native's FormData needs it", async () => {
  const expected = { uri: SOURCE_URI, name: 'my proof.png', type: 'image/png' };
  expect(await files.toFormFile(SOURCE_URI, 'image/png')).toEqual(expected);
});

test('rejects the upload of a missing file', async () => {
  await expect(files.toFormFile('file:///missing.png', 'image/png')).rejects.toThrow('no file');
});
