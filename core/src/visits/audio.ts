import { z } from 'zod';
import { countSchema } from '../fields';

/**
 * `pcm` is headerless 16 kHz mono 16-bit (browser), `wav` a growing WAV (iOS)
 * and `aac` ADTS (Android). `file` is an imported recording of any supported
 * kind, which is read once all of it has arrived.
 */
export const audioFormatSchema = z.enum(['pcm', 'wav', 'aac', 'file']);
export type AudioFormat = z.infer<typeof audioFormatSchema>;

/** One unbroken run of capture. Pause, Park and a call each end one. */
export const segmentSchema = z.object({
  /** Its place in the recording, from 0. */
  segment: countSchema,
  format: audioFormatSchema,
  bytes: countSchema,
});
export type Segment = z.infer<typeof segmentSchema>;

/** Bytes of a segment, from `start` up to but not including `end`. */
export const byteRangeSchema = z.object({
  segment: countSchema,
  start: countSchema,
  end: countSchema,
});
export type ByteRange = z.infer<typeof byteRangeSchema>;

const queryCount = z.coerce.number<number>().int().nonnegative();

/**
 * Where a chunk's bytes belong. Ranges may overlap, since the open chunk is
 * sent before it is sealed; overlapping bytes must be equal.
 */
export const chunkPlaceSchema = z.object({
  segment: queryCount,
  format: audioFormatSchema,
  start: queryCount,
  sha256: z.hash('sha256'),
  /**
   * The length of all earlier segments together. It tells the server that they
   * are whole, so that it can read on before Finish.
   */
  bytesBefore: queryCount.optional(),
  /** On every chunk of a segment that follows a call. */
  after: z.literal('call').optional(),
});
export type ChunkPlace = z.infer<typeof chunkPlaceSchema>;
