import { ChartwrenError, type AudioFormat } from '@chartwren/core';
import { decodeFrames, splitFrames } from './adts';
import { containerOf, decodeAudio, decodeFile, type Container } from './decode';
import type { Sound } from './samples';
import {
  frameBytes,
  PCM_LAYOUT,
  readWavLayout,
  wavFile,
  type WavLayout,
} from './wav';

/** Fixed groups decode to the same samples however the bytes arrive. */
const AAC_GROUP = 6;
const AAC_LEAD_IN = 3;

/** How far a growing segment has been decoded. Plain data, for a checkpoint. */
export interface SegmentReader {
  segment: number;
  format: AudioFormat;
  /** Bytes of the segment seen so far, lost ones included. */
  position: number;
  undecoded: Uint8Array;
  layout: WavLayout | undefined;
  frames: Uint8Array[];
  leadIn: Uint8Array[];
}

export function openSegment(
  segment: number,
  format: AudioFormat,
): SegmentReader {
  return {
    segment,
    format,
    position: 0,
    undecoded: new Uint8Array(),
    layout: format === 'pcm' ? PCM_LAYOUT : undefined,
    frames: [],
    leadIn: [],
  };
}

/** A run of audio, or the place where some may be missing. */
export type Read = Sound | 'lost';

/** Undefined until the whole header has arrived. */
async function layoutOf(
  start: Uint8Array,
): Promise<WavLayout | 'damaged' | undefined> {
  try {
    const layout = readWavLayout(start);
    if (!layout) return undefined;
    const trial = wavFile(layout, new Uint8Array(2 * frameBytes(layout)));
    for await (const { samples } of decodeAudio(trial, 'wav')) {
      if (samples.length) return layout;
    }
  } catch {
    // Whatever is wrong with it, it must not cost the visit its other segments.
  }
  return 'damaged';
}

/** With no usable header, a WAV is read as the app asks for it to be written. */
async function* readSamples(
  reader: SegmentReader,
  ended: boolean,
): AsyncGenerator<Read> {
  const { undecoded, position } = reader;
  let layout = reader.layout ?? (await layoutOf(undecoded));
  if (layout === 'damaged' || (!layout && ended && undecoded.length)) {
    layout = PCM_LAYOUT;
    yield 'lost';
  }
  reader.layout = layout;
  if (!layout) return;
  const size = frameBytes(layout);
  const intoData = position - undecoded.length - layout.dataStart;
  const from = Math.ceil(Math.max(0, intoData) / size) * size - intoData;
  const length = Math.floor((undecoded.length - from) / size) * size;
  if (length <= 0) return;
  reader.undecoded = new Uint8Array(undecoded.subarray(from + length));
  const data = undecoded.subarray(from, from + length);
  yield* decodeAudio(wavFile(layout, data), 'wav');
}

async function* readFrames(
  reader: SegmentReader,
  ended: boolean,
): AsyncGenerator<Sound> {
  const { frames, rest } = splitFrames(reader.undecoded, ended);
  reader.undecoded = rest;
  reader.frames = reader.frames.concat(frames);
  while (reader.frames.length >= (ended ? 1 : AAC_GROUP)) {
    const group = reader.frames.splice(0, AAC_GROUP);
    const sound = await decodeFrames(reader.leadIn, group);
    reader.leadIn = group.slice(-AAC_LEAD_IN);
    if (sound) yield sound;
  }
}

/** An M4A sent as `aac` would pass for silence. Any bytes can be PCM. */
function refuseMislabelled(format: AudioFormat, start: Uint8Array): void {
  const container = format === 'pcm' ? undefined : containerOf(start);
  if (!container || container === format) return;
  throw new ChartwrenError(
    'unsupported_format',
    `This is ${container.toUpperCase()} audio, sent as "${format}". Send it with the format "file".`,
  );
}

/** The audio that the segment's next bytes complete. */
export function readBytes(
  reader: SegmentReader,
  bytes: Uint8Array,
  container?: Container,
): AsyncGenerator<Read> {
  if (reader.format === 'file') return decodeFile(bytes, container);
  if (reader.position === 0) refuseMislabelled(reader.format, bytes);
  reader.position += bytes.length;
  reader.undecoded = Buffer.concat([reader.undecoded, bytes]);
  return reader.format === 'aac'
    ? readFrames(reader, false)
    : readSamples(reader, false);
}

/** The audio still held when the bytes end or break off. A torn end is left. */
export async function* readRest(reader: SegmentReader): AsyncGenerator<Read> {
  if (reader.format === 'aac') yield* readFrames(reader, true);
  if (reader.format === 'wav') yield* readSamples(reader, true);
}

export function skipLostBytes(reader: SegmentReader, count: number): void {
  reader.position += count;
  reader.undecoded = new Uint8Array();
  reader.leadIn = [];
  reader.layout ??= PCM_LAYOUT;
}
