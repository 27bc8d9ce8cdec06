import {
  audioFormatSchema,
  type AudioFormat,
  type ByteRange,
  type ChunkPlace,
  type Segment,
} from '@chartwren/core';
import type { Bytes } from '../storage/types';
import type { Vault } from '../storage/vault';
import type { Take } from './types';

const FOLDER = 'audio';
const NAME = /^(\d+)-(\d+)-(\d+)-(\d+)(-call)?\.(\w+)\.enc$/;

export interface Chunk extends ByteRange {
  format: AudioFormat;
  /** How long the whole recording was at this chunk's end. */
  elapsedMs: number;
  after?: 'call';
}

type Piece =
  { bytes: Bytes; place: Omit<ChunkPlace, 'sha256'> } | { lostUntil: number };

function fileOf(id: string, chunk: Chunk): string {
  const { segment, start, end, elapsedMs, after, format } = chunk;
  const figures = [segment, start, end, Math.round(elapsedMs)].join('-');
  return `${FOLDER}/${id}/${figures}${after ? '-call' : ''}.${format}.enc`;
}

function chunkOf(name: string): Chunk | undefined {
  const [, segment, start, end, elapsedMs, call, type] = NAME.exec(name) ?? [];
  const format = audioFormatSchema.safeParse(type).data;
  return (
    format && {
      segment: Number(segment),
      start: Number(start),
      end: Number(end),
      elapsedMs: Number(elapsedMs),
      after: call ? 'call' : undefined,
      format,
    }
  );
}

function segmentsOf(chunks: Chunk[]): Segment[] {
  const lastOfEach = new Map(chunks.map((chunk) => [chunk.segment, chunk]));
  return [...lastOfEach.values()].map(({ segment, format, end }) => ({
    segment,
    format,
    bytes: end,
  }));
}

/**
 * An account's encrypted audio. File names are the only index, so no kill can
 * leave one that disagrees with the audio. Chunks may overlap.
 */
export class ChunkStore {
  constructor(private readonly vault: Vault) {}

  write(id: string, chunk: Chunk, bytes: Bytes): Promise<void> {
    return this.vault.write(fileOf(id, chunk), bytes);
  }

  remove(id: string, chunk: Chunk): Promise<void> {
    return this.vault.remove(fileOf(id, chunk));
  }

  removeAll(id: string): Promise<void> {
    return this.vault.remove(`${FOLDER}/${id}`);
  }

  recordingIds(): Promise<string[]> {
    return this.vault.list(FOLDER);
  }

  async list(id: string): Promise<Chunk[]> {
    return (await this.vault.list(`${FOLDER}/${id}`))
      .flatMap((name) => chunkOf(name) ?? [])
      .sort((a, b) => a.segment - b.segment || a.end - b.end);
  }

  async take(id: string): Promise<Take> {
    const chunks = await this.list(id);
    const durationSec = Math.floor((chunks.at(-1)?.elapsedMs ?? 0) / 1000);
    return { segments: segmentsOf(chunks), durationSec };
  }

  /** The bytes at the start of a range, or how far they cannot be read. */
  async readFrom(
    id: string,
    range: ByteRange,
    maxBytes: number,
  ): Promise<Piece> {
    const { segment, start } = range;
    const unreadable = new Set<string>();
    for (;;) {
      // Listed afresh each time, since sealing replaces the open chunk's files.
      const all = await this.list(id);
      const ahead = all.filter(
        (each) =>
          each.segment === segment &&
          each.end > start &&
          !unreadable.has(fileOf(id, each)),
      );
      const chunk = ahead.findLast((each) => each.start <= start);
      if (!chunk) {
        const starts = ahead.map((each) => each.start);
        return { lostUntil: Math.min(range.end, ...starts) };
      }

      const whole = await this.vault.read(fileOf(id, chunk));
      if (whole) {
        const end = Math.min(range.end, start + maxBytes);
        const bytesBefore = segmentsOf(all)
          .filter((earlier) => earlier.segment < segment)
          .reduce((sum, { bytes }) => sum + bytes, 0);
        const { format, after } = chunk;
        return {
          bytes: whole.slice(start - chunk.start, end - chunk.start),
          place: { segment, format, start, after, bytesBefore },
        };
      }
      unreadable.add(fileOf(id, chunk));
    }
  }
}
