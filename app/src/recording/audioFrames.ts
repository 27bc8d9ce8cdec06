import type { Bytes } from '../storage/types';

const RIFF_HEADER = 12;
const RIFF_CHUNK_HEADER = 8;
const ADTS_HEADER = 7;

export interface WavLayout {
  /** Where the samples begin. iOS pads the header to 4 KB. */
  headerBytes: number;
  frameBytes: number;
}

/** Undefined until the whole header has been written. */
export function wavLayout(head: Bytes): WavLayout | undefined {
  const view = new DataView(head.buffer, head.byteOffset, head.length);
  let frameBytes = 0;
  for (let at = RIFF_HEADER; at + RIFF_CHUNK_HEADER <= head.length;) {
    const name = String.fromCharCode(...head.subarray(at, at + 4));
    const size = view.getUint32(at + 4, true);
    at += RIFF_CHUNK_HEADER;
    if (name === 'data' && frameBytes) return { headerBytes: at, frameBytes };
    if (name === 'fmt ' && at + 14 <= head.length) {
      frameBytes = view.getUint16(at + 12, true);
    }
    at += size + (size % 2);
  }
  return undefined;
}

/** How many bytes can be taken without cutting the last ADTS frame short. */
export function wholeAdtsBytes(bytes: Bytes): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let end = 0;
  while (end + ADTS_HEADER <= bytes.length) {
    const size = (view.getUint32(end + 3) >>> 13) & 0x1fff;
    const isFrame = view.getUint16(end) >>> 4 === 0xfff && size >= ADTS_HEADER;
    // Whatever cannot be read is still kept, for the server's decoder to try.
    if (!isFrame) return bytes.length;
    if (end + size > bytes.length) break;
    end += size;
  }
  return end;
}
