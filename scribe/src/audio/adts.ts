import { decodeAudio } from './decode';
import { joinSamples, type Sound } from './samples';

const HEADER_BYTES = 7;
const FRAME_SAMPLES = 1024;
const RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000, 7350,
];

function headerAt(bytes: Uint8Array, at: number) {
  const byte = (offset: number) => bytes[at + offset] ?? 0;
  if (byte(0) !== 0xff || (byte(1) & 0xf6) !== 0xf0) return undefined;
  const rate = RATES[(byte(2) >> 2) & 0xf];
  const length = ((byte(3) & 3) << 11) | (byte(4) << 3) | (byte(5) >> 5);
  return rate && length > HEADER_BYTES ? { rate, length } : undefined;
}

/**
 * The whole frames in bytes cut anywhere, and the bytes to offer again. A
 * frame counts once the next one's header confirms it, or the stream has ended.
 */
export function splitFrames(
  bytes: Uint8Array,
  ended: boolean,
): { frames: Uint8Array[]; rest: Uint8Array } {
  const frames = [];
  let at = 0;
  while (at + HEADER_BYTES <= bytes.length) {
    const header = headerAt(bytes, at);
    const end = at + (header?.length ?? 0);
    const isLast = end + HEADER_BYTES > bytes.length;
    if (isLast && !ended) break;
    const whole = isLast
      ? end <= bytes.length
      : headerAt(bytes, end)?.rate === header?.rate;
    if (header && whole) {
      frames.push(new Uint8Array(bytes.subarray(at, end)));
      at = end;
    } else at++;
  }
  return { frames, rest: new Uint8Array(bytes.subarray(at)) };
}

/** AAC frames overlap, so a fresh decoder first hears the ones `before`. */
export async function decodeFrames(
  before: Uint8Array[],
  frames: Uint8Array[],
): Promise<Sound | undefined> {
  const bytes = Buffer.concat([...before, ...frames]);
  const sounds = [];
  for await (const sound of decodeAudio(bytes, 'aac')) sounds.push(sound);
  const [first] = sounds;
  const header = headerAt(bytes, 0);
  if (!first || !header) return undefined;
  // The decoder doubles low sample rates.
  const length = (frames.length * FRAME_SAMPLES * first.rate) / header.rate;
  const samples = joinSamples(sounds.map((sound) => sound.samples));
  return { samples: samples.subarray(-length), rate: first.rate };
}
