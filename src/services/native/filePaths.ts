import RNFS from 'react-native-fs';

const FILE_SCHEME = 'file://';

/** react-native-fs strips the scheme of a URI without decoding it, so it is given paths only. */
export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`uri must start with ${FILE_SCHEME}, but has the scheme "${uri.split(':')[0]}".`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export async function removePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
