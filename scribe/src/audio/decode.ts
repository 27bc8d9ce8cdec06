// The only importer of @audio/decode. Its AAC decoder is GPL, so the package
// stays an installed dependency and is never bundled.
import decode from '@audio/decode';
import { ChartwrenError } from '@chartwren/core';
import audioType from 'audio-type';
import { refuseTooLong, statedSeconds } from './length';
import type { Sound } from './samples';

/** The WebM reader is many times slower when it is given more at once. */
const PIECE_BYTES = 16_384;
const SAMPLE_RATES = { min: 2_000, max: 768_000 };

const DECODERS = {
  wav: decode.wav,
  mp3: decode.mp3,
  m4a: decode.m4a,
  mp4: decode.m4a,
  mov: decode.m4a,
  aac: decode.aac,
  webm: decode.webm,
  mkv: decode.webm,
  oga: decode.oga,
  opus: decode.opus,
  flac: decode.flac,
};
export type Container = keyof typeof DECODERS;

export const SUPPORTED_AUDIO = 'WAV, MP3, M4A, AAC, WebM, Ogg or FLAC';

/** Judged by the first bytes, whatever the file is called. */
export function containerOf(bytes: Uint8Array): Container | undefined {
  const type = audioType(new Uint8Array(bytes.subarray(0, PIECE_BYTES)));
  return type && type in DECODERS ? (type as Container) : undefined;
}

function mixDown(channels: Float32Array[]): Float32Array {
  const mono = new Float32Array(channels[0]?.length ?? 0);
  for (const channel of channels) {
    for (let i = 0; i < mono.length; i++) {
      // A damaged float file can hold values that are not numbers.
      const sample = Math.max(-1, Math.min(1, channel[i] || 0));
      mono[i]! += sample / channels.length;
    }
  }
  return mono;
}

/** Decodes in memory, a little at a time, so that long files stay small. */
export async function* decodeAudio(
  bytes: Uint8Array,
  container: Container,
): AsyncGenerator<Sound> {
  const decoder = await DECODERS[container]();
  try {
    for (let at = 0; at < bytes.length + PIECE_BYTES; at += PIECE_BYTES) {
      const piece = new Uint8Array(bytes.subarray(at, at + PIECE_BYTES));
      const { channelData, sampleRate: rate } = await decoder(
        piece.length ? piece : undefined,
      );
      if (!channelData.length) continue;
      if (!(rate >= SAMPLE_RATES.min && rate <= SAMPLE_RATES.max)) {
        throw new RangeError(`Sample rate ${rate}`);
      }
      yield { samples: mixDown(channelData), rate };
    }
  } catch (cause) {
    throw damagedAudio(cause);
  } finally {
    decoder.free();
  }
}

export function damagedAudio(cause?: unknown): ChartwrenError {
  return new ChartwrenError(
    'damaged_audio',
    'The recording is damaged, and its audio cannot be read.',
    { cause },
  );
}

/** Refuses what the header alone rules out. `seconds` is 0 when not stated. */
export async function inspectFile(
  bytes: Uint8Array,
): Promise<{ container: Container; seconds: number }> {
  if (!bytes.length) {
    throw new ChartwrenError('empty_file', 'The file is empty.');
  }
  const container = containerOf(bytes);
  if (!container) {
    throw new ChartwrenError(
      'unsupported_format',
      `This is not a ${SUPPORTED_AUDIO} recording.`,
    );
  }
  const seconds = await statedSeconds(bytes);
  refuseTooLong(seconds);
  return { container, seconds };
}

/** Decodes a whole file, inspecting it first unless its container is given. */
export async function* decodeFile(
  bytes: Uint8Array,
  container?: Container,
): AsyncGenerator<Sound> {
  container ??= (await inspectFile(bytes)).container;
  let empty = true;
  for await (const sound of decodeAudio(bytes, container)) {
    empty = false;
    yield sound;
  }
  // Some decoders answer junk with nothing rather than with an error.
  if (empty) throw damagedAudio();
}
