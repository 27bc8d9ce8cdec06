import { damagedAudio } from './decode';
import { RATE } from './samples';

const MAX_HEADER_BYTES = 1 << 20;
const BLOCK_ALIGN_AT = 12;

export interface WavLayout {
  /** The body of the "fmt " chunk. */
  format: Uint8Array;
  /** Where the samples begin. */
  dataStart: number;
}

function monoFormat(): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0);
  format.writeUInt16LE(1, 2);
  format.writeUInt32LE(RATE, 4);
  format.writeUInt32LE(RATE * 2, 8);
  format.writeUInt16LE(2, BLOCK_ALIGN_AT);
  format.writeUInt16LE(16, 14);
  return format;
}

/** Headerless 16 kHz mono 16-bit samples, as the browser sends them. */
export const PCM_LAYOUT: WavLayout = { format: monoFormat(), dataStart: 0 };

export function frameBytes({ format }: WavLayout): number {
  return Buffer.from(format).readUInt16LE(BLOCK_ALIGN_AT);
}

/**
 * Undefined until the whole header has arrived. The data's stated length is
 * ignored, since a recorder only writes it on stopping.
 */
export function readWavLayout(start: Uint8Array): WavLayout | undefined {
  const bytes = Buffer.from(start.buffer, start.byteOffset, start.length);
  const name = (at: number) => bytes.toString('latin1', at, at + 4);
  if (bytes.length >= 12 && name(8) !== 'WAVE') throw damagedAudio();
  let format = new Uint8Array();
  for (let at = 12; at + 8 <= bytes.length;) {
    const body = at + 8;
    const length = bytes.readUInt32LE(at + 4);
    if (name(at) === 'data') {
      const layout = { format, dataStart: body };
      if (format.length < 16 || !frameBytes(layout)) throw damagedAudio();
      return layout;
    }
    if (name(at) === 'fmt ') {
      format = new Uint8Array(bytes.subarray(body, body + length));
    }
    at = body + length + (length % 2);
    if (at > MAX_HEADER_BYTES) throw damagedAudio();
  }
  return undefined;
}

function chunk(name: string, ...body: Uint8Array[]): Buffer {
  const whole = Buffer.concat([Buffer.from(name), Buffer.alloc(4), ...body]);
  whole.writeUInt32LE(whole.length - 8, 4);
  return whole;
}

export function wavFile(layout: WavLayout, data: Uint8Array): Buffer {
  const chunks = [chunk('fmt ', layout.format), chunk('data', data)];
  return chunk('RIFF', Buffer.from('WAVE'), ...chunks);
}
