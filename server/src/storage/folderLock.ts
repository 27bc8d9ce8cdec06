import { ChartwrenError } from '@chartwren/core';
import Sqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Claims the data folder for this process, and returns a function that lets it
 * go. SQLite's lock is the operating system's, so a crash leaves none behind.
 */
export function lockDataFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(folder, 'server.lock'), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (cause) {
    lock.close();
    throw new ChartwrenError(
      'conflict',
      `A Chartwren server is already using ${folder}. Stop it first.`,
      { cause },
    );
  }
  return () => lock.close();
}
