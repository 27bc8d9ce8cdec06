import { ChartwrenError } from '@chartwren/core';
import { randomBytes } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { Cipher, KEY_BYTES } from './cipher';
import type { Db } from './db';

const refusal = (message: string): ChartwrenError =>
  new ChartwrenError('conflict', `${message} Nothing was changed.`);

/** A key file holds 32 bytes as hexadecimal text. */
export function readKeyFile(file: string): Cipher {
  const hex = readFileSync(file, 'utf8').replace(/\s/g, '');
  const key = Buffer.from(hex, 'hex');
  if (key.length !== KEY_BYTES || hex.length !== 2 * KEY_BYTES) {
    throw refusal(`${file} is not a Chartwren master key.`);
  }
  return new Cipher(key);
}

/** Written whole or not at all, and readable only by its owner. */
export function createKeyFile(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const text = `${randomBytes(KEY_BYTES).toString('hex')}\n`;
  writeFileSync(`${file}.part`, text, { mode: 0o600, flush: true });
  renameSync(`${file}.part`, file);
}

/** Tells one master key from another, and reveals nothing of it. */
export const keyFingerprint = (master: Cipher): Buffer =>
  master.match('master key');

/** Undefined for a database that has never been given a key. */
function storedFingerprint(db: Db): Buffer | undefined {
  if (!db.get("SELECT 1 FROM sqlite_schema WHERE name = 'installation'")) {
    return undefined;
  }
  return db.get<{ key_fingerprint: Buffer }>(
    'SELECT key_fingerprint FROM installation',
  )?.key_fingerprint;
}

/** Makes a key only for a new database, and refuses any but the right one. */
export function loadMasterKey(file: string, db: Db): Cipher {
  const expected = storedFingerprint(db);
  if (!existsSync(file)) {
    if (expected) {
      throw refusal(
        `The master key is missing, and the data cannot be read without it. Put your copy at ${file}.`,
      );
    }
    createKeyFile(file);
  }
  const master = readKeyFile(file);
  if (expected && !expected.equals(keyFingerprint(master))) {
    throw refusal(
      `Wrong master key: ${file} is not the key that this data was encrypted with.`,
    );
  }
  return master;
}
