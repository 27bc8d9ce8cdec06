import { Platform } from 'react-native';

/** A phone's files and keychain, in memory. */
export const disk = {
  files: new Map(),
  secrets: new Map(),
  capacity: 8e9,
  /** Called before each change, so that a test can kill the app right there. */
  beforeChange: () => {},

  reset() {
    this.files = new Map();
    this.secrets = new Map();
    this.capacity = 8e9;
    this.beforeChange = () => {};
  },

  used() {
    return [...this.files.values()].reduce(
      (sum, { length }) => sum + length,
      0,
    );
  },

  paths(pattern) {
    return [...this.files.keys()].filter((path) => path.match(pattern));
  },
};

const within = (path) =>
  [...disk.files.keys()].filter(
    (each) => each === path || each.startsWith(`${path}/`),
  );

function contentOf(path) {
  if (!disk.files.has(path)) throw new Error(`ENOENT: ${path}`);
  return disk.files.get(path);
}

/** react-native-fs, refusing all that either system refuses. */
export const fileSystemModule = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  mkdir: async () => {},
  exists: async (path) => disk.files.has(path) || within(path).length > 0,
  stat: async (path) => ({ size: contentOf(path).length }),
  getFSInfo: async () => ({ freeSpace: disk.capacity - disk.used() }),
  readFile: async (path, encoding) => contentOf(path).toString(encoding),

  async readdir(path) {
    const names = within(path).map((each) => each.slice(path.length + 1));
    return [...new Set(names.map((name) => name.split('/')[0]))];
  },

  async read(path, length, position, encoding) {
    const content = contentOf(path);
    if (Platform.OS === 'android' && position >= content.length) {
      throw new Error('Read past the end');
    }
    const end = length === 0 ? undefined : position + length;
    return content.subarray(position, end).toString(encoding);
  },

  async writeFile(path, text, encoding) {
    const content = Buffer.from(text, encoding);
    const fits = disk.used() + content.length <= disk.capacity;
    disk.files.set(path, content.subarray(0, fits ? content.length / 2 : 0));
    if (!fits) throw new Error('ENOSPC');
    disk.beforeChange();
    disk.files.set(path, content);
  },

  async write(path, text, position, encoding) {
    disk.beforeChange();
    const content = Buffer.from(contentOf(path));
    content.write(text, position, encoding);
    disk.files.set(path, content);
  },

  async moveFile(from, to) {
    disk.beforeChange();
    if (disk.files.has(to)) throw new Error(`EEXIST: ${to}`);
    disk.files.set(to, contentOf(from));
    disk.files.delete(from);
  },

  async unlink(path) {
    disk.beforeChange();
    for (const each of within(path)) disk.files.delete(each);
  },
};

export const secureStoreModule = {
  getItemAsync: async (name) => disk.secrets.get(name) ?? null,
  setItemAsync: async (name, secret) => void disk.secrets.set(name, secret),
  deleteItemAsync: async (name) => void disk.secrets.delete(name),
};
