import type { Bytes } from './types';

export function toBytes(text: string): Bytes {
  return new TextEncoder().encode(text);
}

export function fromBytes(bytes: Bytes): string {
  return new TextDecoder().decode(bytes);
}

export function joinBytes(parts: readonly Bytes[]): Bytes {
  const size = parts.reduce((sum, { length }) => sum + length, 0);
  const whole = new Uint8Array(size);
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

export function toHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
