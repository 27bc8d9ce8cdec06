import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { crc32, createGunzip } from 'node:zlib';
import { ChartwrenError } from '@chartwren/core';
import yauzl from 'yauzl';
import { refusal, type TextFile } from './parsed';

export interface FoundFile extends TextFile {
  /** Of its content, once that has been read. */
  sha256(): string;
}

type Bytes = AsyncIterable<Buffer>;

function found(name: string, bytes: () => Bytes): FoundFile {
  const hash = createHash('sha256');
  async function* text() {
    const decoder = new TextDecoder();
    try {
      for await (const piece of bytes()) {
        hash.update(piece);
        yield decoder.decode(piece, { stream: true });
      }
    } catch (error) {
      throw refusal({ name }, `cannot be read: ${reasonOf(error)}`, error);
    }
  }
  return { name, text, sha256: () => hash.copy().digest('hex') };
}

function reasonOf(error: unknown): string {
  return (error as Error).message.replace(/\.$/, '');
}

function plainFile(folder: string, name: string): FoundFile {
  return found(name, (): Readable => {
    const stream = createReadStream(join(folder, name));
    if (!/\.gz$/i.test(name)) return stream;
    // An error reaches the reader through the last stream.
    return pipeline(stream, createGunzip(), () => undefined);
  });
}

/** yauzl leaves checking a member's CRC to its caller. */
async function* zipMember(path: string, member: string): Bytes {
  const zip = await yauzl.openPromise(path);
  for await (const entry of zip.eachEntry()) {
    if (entry.fileName !== member) continue;
    let crc = 0;
    for await (const piece of (await zip.openReadStreamPromise(
      entry,
    )) as Bytes) {
      crc = crc32(piece, crc);
      yield piece;
    }
    if (crc !== entry.crc32) throw new Error('its checksum is wrong');
  }
}

async function zipMembers(folder: string, name: string): Promise<FoundFile[]> {
  const path = join(folder, name);
  const zip = await yauzl.openPromise(path);
  const members: FoundFile[] = [];
  for await (const { fileName } of zip.eachEntry()) {
    members.push(found(`${name}/${fileName}`, () => zipMember(path, fileName)));
  }
  return members;
}

/** Every file under a folder, those inside zip archives included. */
export async function findFiles(
  folder: string,
): Promise<{ files: FoundFile[]; refused: string[] }> {
  const names = await readdir(folder, { recursive: true }).catch(
    (cause: unknown) => {
      const message = `${folder} is not a folder that can be read.`;
      throw new ChartwrenError('file_not_found', message, { cause });
    },
  );
  const files: FoundFile[] = [];
  const refused: string[] = [];
  for (const name of names.map((it) => it.replaceAll('\\', '/')).sort()) {
    try {
      if (/\.zip$/i.test(name)) files.push(...(await zipMembers(folder, name)));
      else files.push(plainFile(folder, name));
    } catch (error) {
      refused.push(`${name} is not a whole zip archive: ${reasonOf(error)}.`);
    }
  }
  return { files, refused };
}
