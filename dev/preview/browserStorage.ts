import type { FileArea, Files, KeyValueStorage } from '../../src/services';

export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}/`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(prefix + key)])),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    removeMany: async keys => keys.forEach(key => localStorage.removeItem(prefix + key)),
  };
}

export async function readBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`The download failed with status ${response.status}.`);
  }
  return response.blob();
}

async function storeBlob(blob: Blob, area: FileArea, name: string): Promise<string> {
  await (await caches.open(area)).put(`/${name}`, new Response(blob));
  return URL.createObjectURL(blob);
}

/** Keeps files in the browser's Cache Storage, so they survive a reload as a phone's survive a restart. */
export const browserFiles: Files = {
  getSize: async uri => (await readBlob(uri)).size,
  readFirstBytes: async (uri, byteCount) =>
    new Uint8Array(await (await readBlob(uri)).slice(0, byteCount).arrayBuffer()),
  copyFile: async (sourceUri, area, name) => storeBlob(await readBlob(sourceUri), area, name),
  downloadFile: async (url, area, name, headers) => storeBlob(await readBlob(url, headers), area, name),
  async findFile(area, name) {
    const response = await (await caches.open(area)).match(`/${name}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  removeFile: async (area, name) => void (await (await caches.open(area)).delete(`/${name}`)),
  clearCache: async () => void (await caches.delete('cache')),
  toFormFile: uri => readBlob(uri),
};
