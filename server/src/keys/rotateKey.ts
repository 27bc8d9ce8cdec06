import { readFileSync } from 'node:fs';
import { auditOperator } from '../audit/operator';
import type { Settings } from '../settings';
import type { Cipher } from '../storage/cipher';
import { lockDataFolder } from '../storage/folderLock';
import {
  createKeyFile,
  keyFingerprint,
  keyId,
  loadMasterKey,
  nextKeyFile,
  readKeyFile,
  writeKeyFile,
} from '../storage/masterKey';
import { requireData, withStorage, type Storage } from '../storage/storage';

const HOLDERS_OF_KEYS = ['installation', 'users'];

/**
 * Both keys are on disk before the one transaction that changes over, so the
 * data opens after a crash at any point.
 */
export async function rotateKey(settings: Settings) {
  const { dataFolder, keyFile } = settings;
  requireData(dataFolder);
  const unlock = lockDataFolder(dataFolder);
  return withStorage(settings, (storage) => {
    const retiredFile = `${keyFile}.retired-${keyId(storage.master)}`;
    writeKeyFile(retiredFile, readFileSync(keyFile, 'utf8'));
    createKeyFile(nextKeyFile(keyFile));
    rewrap(storage, readKeyFile(nextKeyFile(keyFile)));
    return { retiredFile, id: keyId(loadMasterKey(keyFile, storage.db)) };
  }).finally(unlock);
}

function rewrap(storage: Storage, next: Cipher): void {
  const { db, master } = storage;
  db.sqlite.function('rewrapped', (key: Buffer) =>
    next.sealBytes(master.openBytes(key)),
  );
  db.transaction(() => {
    for (const table of HOLDERS_OF_KEYS) {
      db.run(`UPDATE ${table} SET wrapped_key = rewrapped(wrapped_key)`);
    }
    db.run(
      `UPDATE installation
       SET key_fingerprint = @fingerprint, key_exported_at = NULL, backed_up_at = NULL`,
      { fingerprint: keyFingerprint(next) },
    );
    auditOperator(storage, 'key-rotate');
    db.eraseDeleted();
  });
}
