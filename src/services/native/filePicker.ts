import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { checkFileSize, type FilePicker } from '../pickedFiles';
import { convertUriToPath, removePath } from './filePaths';
import { files } from './files';

const COPY_NAME = 'picked';

/** Stores the copy in the `cache` area, so that logging out removes one left by a killed app. */
async function storeCopy(sourceUri: string): Promise<{ uri: string; size: number }> {
  const [result] = await keepLocalCopy({
    // The provider chooses the display name, so it is never part of a path.
    files: [{ uri: sourceUri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${result.copyError}`);
  }
  try {
    const size = await files.getSize(result.localUri);
    checkFileSize(size);
    return { uri: await files.copyFile(result.localUri, 'cache', `${COPY_NAME}-${generateUuid()}`), size };
  } finally {
    // The library makes a directory for each copy.
    await removePath(convertUriToPath(result.localUri).slice(0, -`/${COPY_NAME}`.length));
  }
}

export const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: providers label CSV and XLS files inconsistently, and would grey them out.
    const documents = await pick({ mode: 'import' }).catch(error => {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    });
    if (!documents) {
      return null;
    }
    const [{ uri, name, size }] = documents;
    try {
      // A cloud provider may report no size, or 0, before the download.
      if (size) {
        checkFileSize(size);
      }
      return { ...(await storeCopy(uri)), name: name ?? COPY_NAME };
    } finally {
      // On iOS `uri` is the system's temporary copy. On Android it is the user's original.
      if (Platform.OS === 'ios') {
        await removePath(convertUriToPath(uri));
      }
    }
  },

  removeCopy: async file => removePath(convertUriToPath(file.uri)),
};
