import { browserDatabase } from './browserDatabase';
import type { Files } from './types';

function inside(folder: string): IDBKeyRange {
  return IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
}

export const files: Files = {
  async read(path) {
    return (await browserDatabase()).get('files', path);
  },

  async write(path, bytes) {
    // The default durability reports success before the disk has the data.
    const { store, done } = (await browserDatabase()).transaction(
      'files',
      'readwrite',
      { durability: 'strict' },
    );
    await Promise.all([store.put(bytes, path), done]);
  },

  async list(folder) {
    const database = await browserDatabase();
    const paths = await database.getAllKeys('files', inside(folder));
    const names = paths.map((path) =>
      path.slice(folder.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  },

  async remove(path) {
    const database = await browserDatabase();
    const { store, done } = database.transaction('files', 'readwrite');
    await Promise.all([store.delete(path), store.delete(inside(path)), done]);
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
