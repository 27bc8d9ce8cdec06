/** The recogniser's sample rate. */
export const RATE = 16_000;

/** A run of mono audio. */
export interface Sound {
  samples: Float32Array;
  rate: number;
}

export function joinSamples(parts: Float32Array[]): Float32Array {
  const joined = new Float32Array(
    parts.reduce((total, part) => total + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
