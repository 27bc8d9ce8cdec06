import dayjs from 'dayjs';
import { accessSync, constants, existsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { roomForBackup } from '../backup/takeBackup';
import type { Settings } from '../settings';
import { describeBytes, freeBytes } from '../storage/disk';
import { readInstallation } from '../storage/installation';
import { keyId } from '../storage/masterKey';
import { hasData, withStorage } from '../storage/storage';
import { fail, ok, warn, type Verdict } from './verdict';

const LOW_DISK_BYTES = 2e9;
const STALE_BACKUP_DAYS = 2;
const GROUP_AND_OTHERS = 0o077;

const nearestExisting = (path: string): string =>
  existsSync(path) ? path : nearestExisting(dirname(path));

export async function checkData(settings: Settings): Promise<Verdict> {
  const { dataFolder, keyFile } = settings;
  accessSync(nearestExisting(dataFolder), constants.W_OK);
  if (!hasData(dataFolder)) {
    return warn(`None yet in ${dataFolder}. "chartwren serve" starts afresh.`);
  }
  return withStorage(settings, ({ db, master }) => {
    if (db.sqlite.pragma('quick_check', { simple: true }) !== 'ok') {
      return fail('The database is damaged. Restore a backup.');
    }
    const isShared = statSync(keyFile).mode & GROUP_AND_OTHERS;
    return isShared && process.platform !== 'win32'
      ? warn(`Other users can read ${keyFile}. Set its mode to 600.`)
      : ok(`Key ${keyId(master)} opens ${dataFolder}`);
  });
}

export async function checkBackups(settings: Settings): Promise<Verdict> {
  if (!hasData(settings.dataFolder)) return ok('Nothing to back up yet.');
  return withStorage(settings, (storage) => {
    const { keyExportedAt, backedUpAt } = readInstallation(storage);
    const room = roomForBackup(storage);
    if (!keyExportedAt) {
      return warn('The key has no copy yet. Run "chartwren keys export".');
    }
    if (freeBytes(settings.dataFolder) < room) {
      return fail(`A backup needs ${describeBytes(room)} free by the data.`);
    }
    if (!backedUpAt)
      return warn('None under this key. Run "chartwren backup".');
    const isStale = dayjs().diff(backedUpAt, 'day') >= STALE_BACKUP_DAYS;
    return (isStale ? warn : ok)(`The last was taken at ${backedUpAt}`);
  });
}

export function checkDisk({ dataFolder }: Settings): Verdict {
  const free = freeBytes(nearestExisting(dataFolder));
  return (free < LOW_DISK_BYTES ? warn : ok)(`${describeBytes(free)} free.`);
}
