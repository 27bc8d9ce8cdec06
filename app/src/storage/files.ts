import * as fs from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { fromByteArray, toByteArray } from 'base64-js';
import { makeFolderFor, phonePath, removeIfThere } from './phoneFolders';
import type { Bytes, Files } from './types';

// iOS will not move a file over another. So a write goes to PARTIAL, becomes
// WHOLE, and only then takes the old file's place. A WHOLE file that a kill
// left behind is the newest content.
const PARTIAL = '.partial';
const WHOLE = '.whole';

const turn = new Mutex();

async function read(path: string): Promise<Bytes | undefined> {
  for (const file of [path + WHOLE, path]) {
    if (await fs.exists(file)) {
      return toByteArray(await fs.readFile(file, 'base64')) as Bytes;
    }
  }
  return undefined;
}

async function promote(path: string): Promise<void> {
  await removeIfThere(path);
  await fs.moveFile(path + WHOLE, path);
}

async function write(path: string, bytes: Bytes): Promise<void> {
  await makeFolderFor(path);
  if (await fs.exists(path + WHOLE)) await promote(path);
  try {
    await fs.writeFile(path + PARTIAL, fromByteArray(bytes), 'base64');
  } catch (error) {
    await removeIfThere(path + PARTIAL);
    throw error;
  }
  await fs.moveFile(path + PARTIAL, path + WHOLE);
  await promote(path);
}

async function list(folder: string): Promise<string[]> {
  if (!(await fs.exists(folder))) return [];
  const names = (await fs.readdir(folder))
    .filter((name) => !name.endsWith(PARTIAL))
    .map((name) => name.replace(WHOLE, ''));
  return [...new Set(names)];
}

async function remove(path: string): Promise<void> {
  for (const suffix of [PARTIAL, '', WHOLE]) await removeIfThere(path + suffix);
}

export const files: Files = {
  read: (path) => turn.runExclusive(() => read(phonePath(path))),
  write: (path, bytes) =>
    turn.runExclusive(() => write(phonePath(path), bytes)),
  list: (folder) => turn.runExclusive(() => list(phonePath(folder))),
  remove: (path) => turn.runExclusive(() => remove(phonePath(path))),
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
};
