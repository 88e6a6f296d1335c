import RNFS from 'react-native-fs';
import { v4 as generateUuid } from 'uuid';
import type { FileArea, Files } from '..';
import { convertPathToUri, convertUriToPath, removePath } from './filePaths';

const TIMEOUT_MS = 15_000;

// The FileProvider of react-native-share covers the cache directory only.
const DIRECTORIES: Record<FileArea, string> = {
  durable: `${RNFS.DocumentDirectoryPath}/files`,
  cache: `${RNFS.CachesDirectoryPath}/files`,
};

/** Escapes what would leave the directory, or be read as URI syntax by react-native-fs on Android. */
function getPath(area: FileArea, name: string): string {
  if (name === '') {
    throw new Error('name must not be empty.');
  }
  const fileName = name.replace(/^\.|[/\\:%#?~]/g, character => `~${character.charCodeAt(0).toString(16)}`);
  return `${DIRECTORIES[area]}/${fileName}`;
}

/** Gives the file its name only once `write` has completed, so that a partial file is never found. */
async function storeFile(area: FileArea, name: string, write: (path: string) => Promise<void>): Promise<string> {
  const path = getPath(area, name);
  const temporaryPath = getPath(area, `${generateUuid()}.partial`);
  await RNFS.mkdir(DIRECTORIES[area], { NSURLIsExcludedFromBackupKey: true });
  try {
    await write(temporaryPath);
    // iOS refuses to move onto an existing file.
    await removePath(path);
    await RNFS.moveFile(temporaryPath, path);
  } catch (error) {
    await removePath(temporaryPath);
    throw error;
  }
  return convertPathToUri(path);
}

async function getSize(uri: string): Promise<number> {
  return (await RNFS.stat(convertUriToPath(uri))).size;
}

export const files: Files = {
  getSize,

  async readFirstBytes(uri, byteCount) {
    // A length of 0 reads the whole file on iOS, and reading an empty file rejects on Android.
    const length = Math.min(byteCount, await getSize(uri));
    const content = length === 0 ? '' : await RNFS.read(convertUriToPath(uri), length, 0, 'ascii');
    return Uint8Array.from(content, character => character.charCodeAt(0));
  },

  copyFile: (sourceUri, area, name) => storeFile(area, name, path => RNFS.copyFile(convertUriToPath(sourceUri), path)),

  downloadFile: (url, area, name, headers) =>
    storeFile(area, name, async path => {
      const { statusCode } = await RNFS.downloadFile({
        fromUrl: url,
        toFile: path,
        headers,
        connectionTimeout: TIMEOUT_MS,
        readTimeout: TIMEOUT_MS,
      }).promise;
      if (statusCode !== 200) {
        throw new Error(`The download returned status ${statusCode}, expected 200.`);
      }
    }),

  async findFile(area, name) {
    const path = getPath(area, name);
    return (await RNFS.exists(path)) ? convertPathToUri(path) : null;
  },

  removeFile: async (area, name) => removePath(getPath(area, name)),

  clearCache: () => removePath(DIRECTORIES.cache),

  async toFormFile(uri, mimeType) {
    const path = convertUriToPath(uri);
    // React Native reports the upload of a missing file as a network error, which would be retried for ever.
    if (!(await RNFS.exists(path))) {
      throw new Error('uri refers to no file.');
    }
    return { uri, name: path.slice(path.lastIndexOf('/') + 1), type: mimeType };
  },
};
