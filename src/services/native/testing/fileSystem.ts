/** File contents by path, one character per byte. */
export const disk = new Map<string, string>();

function readFile(path: string): string {
  const content = disk.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return content;
}

function listPaths(path: string): string[] {
  return [...disk.keys()].filter(key => key === path || key.startsWith(`${path}/`));
}

async function copyFile(source: string, destination: string): Promise<void> {
  if (disk.has(destination)) {
    throw new Error(`An item already exists at '${destination}'`);
  }
  disk.set(destination, readFile(source));
}

/** react-native-fs with the stricter platform's behaviour: no overwriting, no unlinking of a missing file. */
export const fileSystem = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  pathForGroup: async (group: string) => `/${group}`,
  mkdir: jest.fn(async () => undefined),
  downloadFile: jest.fn(),
  exists: async (path: string) => listPaths(path).length > 0,
  readdir: async (path: string) => listPaths(path).map(key => key.slice(path.length + 1)),
  stat: async (path: string) => ({ size: readFile(path).length }),
  copyFile,
  async read(path: string, length: number) {
    if (readFile(path) === '') {
      throw new Error('length=12; regionStart=0; regionLength=-1');
    }
    return readFile(path).slice(0, length);
  },
  async moveFile(source: string, destination: string) {
    await copyFile(source, destination);
    disk.delete(source);
  },
  async unlink(path: string) {
    if (listPaths(path).length === 0) {
      throw new Error('File does not exist');
    }
    listPaths(path).forEach(key => disk.delete(key));
  },
};
