import { withLock } from '@chartwren/scribe/models/lock';
import { existsSync, statSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { auditOperator } from '../audit/operator';
import type { Settings } from '../settings';
import type { Cipher } from '../storage/cipher';
import { DATABASE_FILE } from '../storage/db';
import { describeBytes, freeBytes, renameDurably } from '../storage/disk';
import { readInstallation } from '../storage/installation';
import { refusal } from '../storage/refusal';
import type { Storage } from '../storage/storage';
import { readBackup, sealBackup } from './backupFile';

/** What a running server must be left for the audio that arrives meanwhile. */
const SPARE_BYTES = 200e6;

/** The time in UTC, as a part of a file's name. */
export const timeStamp = (): string =>
  new Date().toISOString().replace(/:|\.\d+/g, '');

export const roomForBackup = (storage: Storage): number =>
  readInstallation(storage).databaseBytes + SPARE_BYTES;

/** Gives `work` an empty folder, clearing what a killed command left there. */
export async function inScratchFolder(
  folder: string,
  work: () => Promise<void>,
): Promise<void> {
  const clear = () => rm(folder, { recursive: true, force: true });
  await clear();
  await mkdir(folder, { mode: 0o700 });
  await work().finally(clear);
}

/**
 * Backs up the database alone: audio and speech checkpoints are files beside
 * it. The server may be running. Resolves to the file that it wrote.
 */
export async function takeBackup(
  storage: Storage,
  { dataFolder }: Settings,
  target: string,
): Promise<string> {
  const file = fileAt(target);
  if (!readInstallation(storage).keyExportedAt) {
    throw refusal(
      'A backup is of no use without the master key, which it does not hold. First run "chartwren keys export FILE", and keep that file somewhere safe.',
    );
  }
  const scratch = join(dataFolder, 'backing-up');
  const snapshot = join(scratch, DATABASE_FILE);
  await withLock(scratch, () =>
    inScratchFolder(scratch, async () => {
      requireRoom(roomForBackup(storage), dataFolder);
      // It reads one state of the database, and holds up no writer.
      storage.db.run('VACUUM INTO @snapshot', { snapshot });
      // Throws if the snapshot may be under another key than the one in hand.
      readInstallation(storage);
      await writeChecked(storage.master, snapshot, file);
    }),
  );
  storage.db.transaction(() => {
    storage.db.run('UPDATE installation SET backed_up_at = @now', {
      now: new Date().toISOString(),
    });
    auditOperator(storage, 'backup');
  });
  return file;
}

function fileAt(target: string): string {
  const isFolder =
    /[/\\]$/.test(target) ||
    statSync(target, { throwIfNoEntry: false })?.isDirectory();
  const file = isFolder
    ? join(target, `chartwren-${timeStamp()}.backup`)
    : target;
  if (existsSync(file)) throw refusal(`${file} already exists.`);
  // It is not made: it may be a disk that has failed to mount.
  if (!existsSync(dirname(file))) {
    throw refusal(`There is no folder ${dirname(file)}.`);
  }
  return file;
}

function requireRoom(bytes: number, folder: string): void {
  if (freeBytes(folder) >= bytes) return;
  throw refusal(`A backup needs ${describeBytes(bytes)} free in ${folder}.`);
}

/** The file gets its name only once it has been read back whole. */
async function writeChecked(master: Cipher, snapshot: string, file: string) {
  const part = `${file}.part`;
  try {
    const options = { mode: 0o600, flush: true };
    await writeFile(part, sealBackup(master, snapshot), options);
    await readBackup(master, part);
    renameDurably(part, file);
  } finally {
    await rm(part, { force: true });
  }
}
