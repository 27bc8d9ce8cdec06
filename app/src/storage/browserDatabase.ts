import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { Bytes } from './types';

interface Stores extends DBSchema {
  files: { key: string; value: Bytes };
  keys: { key: string; value: CryptoKey };
}

let opening: Promise<IDBPDatabase<Stores>> | undefined;

export function browserDatabase(): Promise<IDBPDatabase<Stores>> {
  opening ??= openDB<Stores>('chartwren', 1, {
    upgrade(database) {
      database.createObjectStore('files');
      database.createObjectStore('keys');
    },
    terminated() {
      opening = undefined;
    },
  });
  return opening;
}
