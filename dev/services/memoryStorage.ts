import type { Files, KeyValueStorage } from '../../src/services';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

/** `contents` maps each URI to its bytes. A test adds the files that it picks or downloads. */
export function createMemoryFiles(contents = new Map<string, Uint8Array>()): Files {
  function readFile(uri: string): Uint8Array {
    const content = contents.get(uri);
    if (!content) {
      throw new Error(`File ${uri} does not exist.`);
    }
    return content;
  }

  async function copyFile(sourceUri: string, area: string, name: string): Promise<string> {
    contents.set(`${area}/${name}`, readFile(sourceUri));
    return `${area}/${name}`;
  }

  return {
    getSize: async uri => readFile(uri).length,
    readFirstBytes: async (uri, byteCount) => readFile(uri).slice(0, byteCount),
    copyFile,
    downloadFile: copyFile,
    findFile: async (area, name) => (contents.has(`${area}/${name}`) ? `${area}/${name}` : null),
    removeFile: async (area, name) => void contents.delete(`${area}/${name}`),
    clearCache: async () => contents.forEach((_, uri) => uri.startsWith('cache/') && contents.delete(uri)),
    toFormFile: async (uri, type) => ({ uri, name: 'image', type }),
  };
}
