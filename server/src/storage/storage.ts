import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { settingName, type Settings } from '../settings';
import { Cipher } from './cipher';
import { DATABASE_FILE, Db } from './db';
import { keyFingerprint, loadMasterKey } from './masterKey';
import { Owners } from './owner';
import { refusal } from './refusal';

type Places = Pick<Settings, 'dataFolder' | 'keyFile'>;

export interface Storage {
  db: Db;
  /** Wraps the other keys and nothing else, so rotating it is quick. */
  master: Cipher;
  /** For what belongs to no account: mail, codes and the audit chain. */
  serverCipher: Cipher;
  owners: Owners;
  /** The data folder was empty until now. */
  isNew: boolean;
}

/** Opens the data folder. The key is checked before anything is changed. */
export function openStorage({ dataFolder, keyFile }: Places): Storage {
  const db = new Db(dataFolder);
  try {
    const master = loadMasterKey(keyFile, db);
    const owners = new Owners(db, master);
    db.migrate();
    const added = db.run(
      `INSERT OR IGNORE INTO installation (id, key_fingerprint, wrapped_key)
       VALUES (1, @fingerprint, @key)`,
      { fingerprint: keyFingerprint(master), key: owners.newWrappedKey() },
    );
    const serverCipher = unwrapServerKey(db, master);
    return { db, master, serverCipher, owners, isNew: added > 0 };
  } catch (error) {
    db.close();
    throw error;
  }
}

export const hasData = (dataFolder: string): boolean =>
  existsSync(join(dataFolder, DATABASE_FILE));

/** A command must never make a new data folder by mistake. */
export function requireData(dataFolder: string): void {
  if (hasData(dataFolder)) return;
  throw refusal(
    `There is no Chartwren data in ${dataFolder}. Run this as the server's user, with its ${settingName('dataFolder')}.`,
  );
}

/** Opens existing data for the length of a command. */
export async function withStorage<T>(
  places: Places,
  work: (storage: Storage) => T | Promise<T>,
): Promise<T> {
  requireData(places.dataFolder);
  const storage = openStorage(places);
  try {
    return await work(storage);
  } finally {
    storage.db.close();
  }
}

function unwrapServerKey(db: Db, master: Cipher): Cipher {
  const row = db.get<{ wrapped_key: Buffer }>(
    'SELECT wrapped_key FROM installation',
  );
  if (!row) throw new Error('The installation has no key');
  return new Cipher(master.openBytes(row.wrapped_key));
}
