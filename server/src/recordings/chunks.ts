import type { ByteRange } from '@chartwren/core';
import type { Owner } from '../storage/owner';
import type { AudioFiles } from './audioFiles';
import { bytesWithin } from './ranges';
import type { Cursor } from './recordingRows';

export interface Chunk extends ByteRange {
  bytesMatch: Buffer;
  /** Null once it is transcribed. */
  file: string | null;
}

const OF_RECORDING = 'user_id = @user AND recording_id = @id';

export function chunksOverlapping(
  owner: Owner,
  id: string,
  range: ByteRange,
): Chunk[] {
  return owner.all(
    `SELECT segment, start_byte AS start, end_byte AS "end", bytes_match AS bytesMatch, file
     FROM chunks WHERE ${OF_RECORDING} AND segment = @segment
       AND end_byte > @start AND start_byte < @end`,
    { ...range, id },
  );
}

export function addChunk(owner: Owner, id: string, chunk: Chunk): void {
  owner.run(
    `INSERT INTO chunks
       (user_id, recording_id, segment, start_byte, end_byte, bytes_match, file)
     VALUES (@user, @id, @segment, @start, @end, @bytesMatch, @file)`,
    { ...chunk, id },
  );
}

/** The rows stay, to tell a repeated chunk from a conflicting one. */
export function releaseChunksBehind(
  owner: Owner,
  id: string,
  cursor: Cursor,
): void {
  owner.run(
    `UPDATE chunks INDEXED BY chunks_with_file SET file = NULL
     WHERE ${OF_RECORDING} AND file IS NOT NULL
       AND (segment, end_byte) <= (@segment, @byte)`,
    { ...cursor, id },
  );
}

export function dropChunks(owner: Owner, id: string): void {
  owner.run(`DELETE FROM chunks WHERE ${OF_RECORDING}`, { id });
}

export function heldFiles(owner: Owner, id: string): string[] {
  const held = owner.all<{ file: string }>(
    `SELECT file FROM chunks WHERE ${OF_RECORDING} AND file IS NOT NULL`,
    { id },
  );
  return held.map(({ file }) => file);
}

export function dropChunksWhose(
  owner: Owner,
  id: string,
  fileIsBad: (file: string) => boolean,
): void {
  owner.run(
    `DELETE FROM chunks WHERE ${OF_RECORDING}
       AND file IN (SELECT value FROM json_each(@bad))`,
    { id, bad: JSON.stringify(heldFiles(owner, id).filter(fileIsBad)) },
  );
}

/** Whether new bytes at `range` differ from a stored chunk that they overlap. */
export async function contradicts(
  owner: Owner,
  files: AudioFiles,
  stored: Chunk,
  range: ByteRange,
  bytes: Uint8Array,
): Promise<boolean> {
  const shared = bytesWithin(stored, range, bytes);
  if (shared.length === stored.end - stored.start) {
    return !owner.match(shared).equals(stored.bytesMatch);
  }
  const held = stored.file && (await files.read(owner, stored.file));
  if (!held) return false;
  return Buffer.compare(shared, bytesWithin(range, stored, held)) !== 0;
}
