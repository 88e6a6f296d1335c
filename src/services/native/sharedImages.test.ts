import type { SharedImages } from '..';
import { emitEvent, flushPromises } from './testing/events';

const mockReportError = jest.fn();
jest.mock('./crashReporter', () => ({ crashReporter: { reportError: mockReportError } }));
jest.mock('react-native-fs', () => require('./testing/fileSystem').fileSystem);

const INBOX = '/group.com.mandali.app/SharedImages';
const listener = jest.fn();
const getFileNames = jest.fn();
let reactNative: typeof import('react-native');
let sharedImages: SharedImages;
let disk: Map<string, string>;

/** Loads the service afresh, with the library's own JavaScript over `getFileNames`. */
function loadService(platform: 'android' | 'ios'): void {
  jest.resetModules();
  jest.resetAllMocks();
  reactNative = require('react-native');
  jest.replaceProperty(reactNative.Platform, 'OS', platform);
  reactNative.NativeModules.ReceiveSharingIntent = platform === 'android' ? { getFileNames } : undefined;
  getFileNames.mockResolvedValue({});
  ({ sharedImages } = require('./sharedImages'));
  ({ disk } = require('./testing/fileSystem'));
}

async function resumeApp(): Promise<void> {
  emitEvent(reactNative.AppState, 'background');
  emitEvent(reactNative.AppState, 'active');
  await flushPromises();
}

describe('on Android', () => {
  const SHARE = { 0: { filePath: '/caches/shared_image_1.tmp' } };
  beforeEach(() => loadService('android'));

  test('reports the share that launched the app once', async () => {
    getFileNames.mockResolvedValueOnce(SHARE);
    sharedImages.subscribe(listener);
    await resumeApp();
    expect(listener.mock.calls).toEqual([['file:///caches/shared_image_1.tmp']]);
  });

  test('holds a share until there is a subscriber', async () => {
    sharedImages.subscribe(jest.fn())();
    getFileNames.mockResolvedValueOnce(SHARE);
    await resumeApp();
    sharedImages.subscribe(listener);
    expect(listener.mock.calls).toEqual([['file:///caches/shared_image_1.tmp']]);
  });

  test('reports a failed copy as an error', async () => {
    const error = new Error('The shared image could not be copied: java.lang.SecurityException');
    getFileNames.mockRejectedValueOnce(error);
    sharedImages.subscribe(listener);
    await flushPromises();
    expect(mockReportError).toHaveBeenCalledWith(error);
  });
});

describe('on iOS', () => {
  beforeEach(() => loadService('ios'));

  test('reports complete images from before the launch, oldest first', async () => {
    ['2-b.jpg', '1-a.jpg', '3-c.jpg.sb-1f2e'].forEach(name => disk.set(`${INBOX}/${name}`, 'image'));
    sharedImages.subscribe(listener);
    await flushPromises();
    expect(listener.mock.calls.flat()).toEqual(['file:///caches/1-a.jpg', 'file:///caches/2-b.jpg']);
  });

  test('finds an image on resume when the extension could not open the app', async () => {
    sharedImages.subscribe(listener);
    await flushPromises();
    disk.set(`${INBOX}/1-a.jpg`, 'image');
    await resumeApp();
    expect(listener).toHaveBeenCalledWith('file:///caches/1-a.jpg');
  });

  test('reports an image once when the link and the resume arrive together', async () => {
    sharedImages.subscribe(listener);
    await flushPromises();
    disk.set(`${INBOX}/1-a.jpg`, 'image');
    emitEvent(reactNative.Linking, { url: 'mandali://dataUrl=SharedImages#media' });
    await resumeApp();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(mockReportError).not.toHaveBeenCalled();
  });
});
