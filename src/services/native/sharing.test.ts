import { NativeModules, Share } from 'react-native';

const openShareSheet = jest.fn();
NativeModules.RNShare = { open: openShareSheet, getConstants: () => ({}) };
const { sharing }: typeof import('./sharing') = require('./sharing');

test('resolves when a text share is dismissed', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await sharing.shareText('Join code: K7M2QX');
  expect(share).toHaveBeenCalledWith({ message: 'Join code: K7M2QX' });
});

test('resolves when a file share is dismissed', async () => {
  openShareSheet.mockResolvedValue({ success: false, message: 'CANCELED' });
  await sharing.shareFile('file:///caches/files/export.csv', 'text/csv');
  expect(openShareSheet.mock.lastCall[0]).toMatchObject({
    urls: ['file:///caches/files/export.csv'],
    type: 'text/csv',
  });
});

test('rejects when the share sheet fails', async () => {
  openShareSheet.mockRejectedValue(new Error('not_available'));
  await expect(sharing.shareFile('file:///caches/files/export.csv', 'text/csv')).rejects.toThrow('not_available');
});
