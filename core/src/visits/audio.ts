import { z } from 'zod';
import { countSchema } from '../fields';

/** A browser records `pcm`, iOS `wav` and Android `aac`. */
export const audioFormatSchema = z
  .enum(['pcm', 'wav', 'aac', 'file'])
  .describe(
    '`file` is a WAV, MP3, M4A, AAC, WebM, Ogg or FLAC file, read at Finish. The others are read as they come: `pcm` is headerless 16 kHz mono 16-bit, `wav` a WAV that may still be growing, and `aac` ADTS',
  );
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
  segment: queryCount.describe(
    'Which file or unbroken run of capture, from 0. All chunks of one file share it',
  ),
  format: audioFormatSchema,
  start: queryCount.describe("The chunk's first byte within its segment"),
  sha256: z.hash('sha256').describe('Of this chunk, in hexadecimal'),
  bytesBefore: queryCount
    .optional()
    .describe(
      'The length of all earlier segments together. It tells the server that they are whole, so that it can read on before Finish',
    ),
  after: z
    .literal('call')
    .optional()
    .describe('On every chunk of a segment that follows a call'),
});
export type ChunkPlace = z.infer<typeof chunkPlaceSchema>;
