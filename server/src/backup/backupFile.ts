import { randomUUID } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';
import { Cipher, SEAL_BYTES } from '../storage/cipher';
import { keyId } from '../storage/masterKey';
import { refusal } from '../storage/refusal';
import {
  damagedBackup,
  formatHeader,
  HEADER_BYTES,
  parseHeader,
  type Header,
} from './header';

/** After its header, a backup is the database, sealed in frames of this size. */
export const FRAME_BYTES = 2 ** 20;

/** Each frame's key follows from the header and its place, so neither can change. */
function* frames(master: Cipher, head: Buffer, bytes: number) {
  for (let start = 0; start < bytes; start += FRAME_BYTES) {
    const secret = master.match(`backup ${start} ${head.toString('hex')}`);
    const length = Math.min(FRAME_BYTES, bytes - start);
    yield { cipher: new Cipher(secret), length };
  }
}

/** Shorter than asked for only at the end of the file. */
async function readNext(file: FileHandle, length: number): Promise<Buffer> {
  const bytes = Buffer.alloc(length);
  for (let filled = 0; filled < length;) {
    const { bytesRead } = await file.read(bytes, filled, length - filled, null);
    if (bytesRead === 0) return bytes.subarray(0, filled);
    filled += bytesRead;
  }
  return bytes;
}

/** The bytes of a backup of that database file. */
export async function* sealBackup(master: Cipher, database: string) {
  const file = await open(database);
  try {
    const { size: bytes } = await file.stat();
    const head = formatHeader({
      takenAt: new Date().toISOString(),
      keyId: keyId(master),
      salt: randomUUID(),
      bytes,
    });
    yield head;
    for (const { cipher, length } of frames(master, head, bytes)) {
      yield cipher.sealBytes(await readNext(file, length));
    }
  } finally {
    await file.close();
  }
}

/** Checks a whole backup, and hands the database to `take` piece by piece. */
export async function readBackup(
  master: Cipher,
  backup: string,
  take?: (piece: Buffer) => Promise<void>,
): Promise<Header> {
  const file = await open(backup);
  try {
    const head = await readNext(file, HEADER_BYTES);
    const header = parseHeader(head);
    if (header.keyId !== keyId(master)) {
      throw refusal(
        `Wrong master key: the backup needs key ${header.keyId}, and this one is ${keyId(master)}.`,
      );
    }
    for (const { cipher, length } of frames(master, head, header.bytes)) {
      const sealed = await readNext(file, length + SEAL_BYTES);
      if (sealed.length < length + SEAL_BYTES) {
        throw damagedBackup('it is cut short');
      }
      const piece = openFrame(cipher, sealed);
      await take?.(piece);
    }
    return header;
  } finally {
    await file.close();
  }
}

function openFrame(cipher: Cipher, sealed: Buffer): Buffer {
  try {
    return cipher.openBytes(sealed);
  } catch {
    throw damagedBackup('it has changed since it was taken');
  }
}
