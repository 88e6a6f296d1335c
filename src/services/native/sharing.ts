import { Share } from 'react-native';
import FileShare from 'react-native-share';
import type { Sharing } from '..';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile(uri, mimeType) {
    await FileShare.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
