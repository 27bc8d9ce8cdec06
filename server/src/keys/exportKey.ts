import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { auditOperator } from '../audit/operator';
import { contains, type Settings } from '../settings';
import { writeKeyFile } from '../storage/masterKey';
import { refusal } from '../storage/refusal';
import type { Storage } from '../storage/storage';

/** Copies the master key to `file`, which allows backups from then on. */
export function exportKey(
  storage: Storage,
  { keyFile, dataFolder }: Settings,
  file: string,
): void {
  if (existsSync(file)) throw refusal(`${file} already exists.`);
  if (contains(dataFolder, resolve(file))) {
    throw refusal('The key must be kept outside the data folder.');
  }
  writeKeyFile(file, readFileSync(keyFile, 'utf8'));
  storage.db.transaction(() => {
    storage.db.run('UPDATE installation SET key_exported_at = @now', {
      now: new Date().toISOString(),
    });
    auditOperator(storage, 'key-export');
  });
}
