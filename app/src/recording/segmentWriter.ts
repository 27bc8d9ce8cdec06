import type { ByteRange } from '@chartwren/core';
import { joinBytes } from '../storage/bytes';
import type { Bytes } from '../storage/types';
import type { Chunk, ChunkStore } from './chunkStore';
import type { Spool } from './types';

/**
 * Moves one segment from its spool into encrypted chunks. The open chunk is
 * saved part by part, so the server is never sent what the device could lose.
 */
export class SegmentWriter {
  private parts: { chunk: Chunk; bytes: Bytes }[] = [];

  constructor(
    private readonly chunks: ChunkStore,
    private readonly spool: Spool,
    private readonly onSaved: (range: ByteRange) => Promise<void>,
    private end = 0,
  ) {}

  async save(elapsedMs: number): Promise<void> {
    const start = this.end;
    const bytes = await this.spool.read(start);
    if (bytes.length === 0) return;

    const { id, segment, after } = this.spool.place;
    const range = { segment, start, end: start + bytes.length };
    const chunk = { ...range, format: this.spool.format, elapsedMs, after };
    await this.chunks.write(id, chunk, bytes);
    this.parts.push({ chunk, bytes });
    this.end = range.end;
    await this.spool.wipe(range.end);
    await this.onSaved(range);
  }

  /** Joins the open chunk's parts. They go only once it is safely written. */
  async seal(): Promise<void> {
    const { parts } = this;
    const [first, last] = [parts[0], parts.at(-1)];
    this.parts = [];
    if (!first || !last || first === last) return;

    const { id } = this.spool.place;
    const whole = { ...last.chunk, start: first.chunk.start };
    const bytes = joinBytes(parts.map((part) => part.bytes));
    try {
      await this.chunks.write(id, whole, bytes);
    } catch {
      // With no room for a second copy, the parts serve just as well.
      return;
    }
    await Promise.all(parts.map(({ chunk }) => this.chunks.remove(id, chunk)));
  }
}
