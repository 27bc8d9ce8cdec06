import { statSync } from 'node:fs';
import { checkBackup, restoreBackup } from '../../backup/restoreBackup';
import { takeBackup } from '../../backup/takeBackup';
import { exportKey } from '../../keys/exportKey';
import { rotateKey } from '../../keys/rotateKey';
import { readSettings } from '../../settings';
import { describeBytes } from '../../storage/disk';
import { keyId } from '../../storage/masterKey';
import { withStorage } from '../../storage/storage';

const print = (...lines: (string | undefined)[]): void =>
  console.log(lines.filter(Boolean).join('\n'));

export function runBackup(target: string): Promise<void> {
  const settings = readSettings();
  return withStorage(settings, async (storage) => {
    const file = await takeBackup(storage, settings, target);
    print(
      `Wrote and checked ${file} (${describeBytes(statSync(file).size)}).`,
      `Restoring it needs key ${keyId(storage.master)}.`,
    );
  });
}

export async function runRestore(
  file: string,
  options: { check?: boolean; replace?: boolean },
): Promise<void> {
  const settings = readSettings();
  if (options.check) {
    const { takenAt } = await checkBackup(settings, file);
    return print(`The backup of ${takenAt} is whole, and this key opens it.`);
  }
  const { takenAt, keptIn } = await restoreBackup(settings, file, options);
  print(
    `Restored the backup of ${takenAt} to ${settings.dataFolder}`,
    keptIn && `The data that was there is kept in ${keptIn}`,
    'Everyone must sign in again. Accounts are as they were then: see "chartwren users list".',
  );
}

export function runKeyExport(file: string): Promise<void> {
  const settings = readSettings();
  return withStorage(settings, (storage) => {
    exportKey(storage, settings, file);
    print(
      `Wrote key ${keyId(storage.master)} to ${file}`,
      'Move it off this machine, and keep it apart from the backups.',
    );
  });
}

export async function runKeyRotation(): Promise<void> {
  const { id, retiredFile } = await rotateKey(readSettings());
  print(
    `The master key is now ${id}. Export it, and take a new backup.`,
    `Earlier backups open only with the old key, which is now ${retiredFile}`,
    'Keep that for as long as you keep them, away from this machine.',
  );
}
