import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Cipher, KEY_BYTES } from './cipher';
import type { Db } from './db';
import { renameDurably } from './disk';
import { refusal } from './refusal';

/** A key file holds 32 bytes as hexadecimal text. */
export function readKeyFile(file: string): Cipher {
  if (!existsSync(file)) {
    throw refusal(
      `The master key is missing, and the data cannot be read without it. Put your copy at ${file}.`,
    );
  }
  const hex = readFileSync(file, 'utf8').replace(/\s/g, '');
  const key = Buffer.from(hex, 'hex');
  if (key.length !== KEY_BYTES || hex.length !== 2 * KEY_BYTES) {
    throw refusal(`${file} is not a Chartwren master key.`);
  }
  return new Cipher(key);
}

/** Written whole or not at all, and readable only by its owner. */
export function writeKeyFile(file: string, text: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(`${file}.part`, text, { mode: 0o600, flush: true });
  renameDurably(`${file}.part`, file);
}

export function createKeyFile(file: string): void {
  writeKeyFile(file, `${randomBytes(KEY_BYTES).toString('hex')}\n`);
}

/** Where a rotation keeps the new key until the data has changed over to it. */
export const nextKeyFile = (file: string): string => `${file}.next`;

/** Tells one master key from another, and reveals nothing of it. */
export const keyFingerprint = (master: Cipher): Buffer =>
  master.match('master key');

/** What messages and backups call a key. */
export const keyId = (master: Cipher): string =>
  keyFingerprint(master).toString('hex', 0, 4);

/** Undefined for a database that has never been given a key. */
function storedFingerprint(db: Db): Buffer | undefined {
  if (!db.get("SELECT 1 FROM sqlite_schema WHERE name = 'installation'")) {
    return undefined;
  }
  return db.get<{ key_fingerprint: Buffer }>(
    'SELECT key_fingerprint FROM installation',
  )?.key_fingerprint;
}

function finishRotation(file: string, expected: Buffer): void {
  const next = nextKeyFile(file);
  if (existsSync(next) && expected.equals(keyFingerprint(readKeyFile(next)))) {
    renameDurably(next, file);
  }
}

/** Makes a key only for a new database, and refuses any but the right one. */
export function loadMasterKey(file: string, db: Db): Cipher {
  const expected = storedFingerprint(db);
  if (expected) finishRotation(file, expected);
  else if (!existsSync(file)) createKeyFile(file);
  const master = readKeyFile(file);
  if (expected && !expected.equals(keyFingerprint(master))) {
    throw refusal(
      `Wrong master key: ${file} is not the key that this data was encrypted with.`,
    );
  }
  return master;
}
