import type { ByteRange } from '@chartwren/core';
import { capture } from './capture';
import type { ChunkStore } from './chunkStore';
import { SegmentWriter } from './segmentWriter';

/** At the rates that phones are asked to record. */
const BYTES_PER_MS = { aac: 6, uncompressed: 32 };

/** Encrypts what a phone had captured, but not saved, when it was cut short. */
export async function salvageSpool(
  id: string,
  chunks: ChunkStore,
  onSaved: (range: ByteRange) => Promise<void>,
): Promise<void> {
  const spool = await capture.findSpool(id);
  if (!spool) return;
  const last = (await chunks.list(id)).at(-1);
  const saved = last?.segment === spool.place.segment ? last.end : 0;
  const rate = BYTES_PER_MS[spool.format === 'aac' ? 'aac' : 'uncompressed'];
  const unsavedMs = (await spool.read(saved)).length / rate;

  const writer = new SegmentWriter(chunks, spool, onSaved, saved);
  await writer.save((last?.elapsedMs ?? 0) + unsavedMs);
  await capture.removeSpool(id);
}
