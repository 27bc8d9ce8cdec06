import { ChartwrenError } from '@chartwren/core';

const RUNS = 100_000;
const AWKWARD = [...'\0\n\r\t "\'\\<>&|[]{}():;,.-%$*0\uFEFFé😀'];

/** Mulberry32: whole numbers below `limit`, the same for the same seed. */
export function seededRandom(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return Math.floor((((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32) * limit);
  };
}

function mutate<T extends string | Uint8Array>(
  input: T,
  donor: T,
  random: (limit: number) => number,
): T {
  const at = random(input.length + 1);
  const resume = random(10) ? at + random(6) : input.length;
  const from = random(donor.length);
  const graft = random(2) ? donor.slice(from, from + random(20)) : undefined;
  if (typeof input === 'string') {
    const middle = (graft as string) ?? AWKWARD[random(AWKWARD.length)];
    return (input.slice(0, at) + middle + input.slice(resume)) as T;
  }
  const noise = Uint8Array.from({ length: random(5) }, () => random(256));
  const middle = (graft as Uint8Array) ?? noise;
  const parts = [input.subarray(0, at), middle, input.subarray(resume)];
  return new Uint8Array(Buffer.concat(parts)) as T;
}

/**
 * Gives `parse` seeded mutations of the samples. Each must bring a result or a
 * ChartwrenError; anything else fails the test and shows the input.
 */
export async function survivesMutations<T extends string | Uint8Array>(
  samples: T[],
  parse: (input: T) => unknown,
): Promise<{ parsed: number; refused: number }> {
  const random = seededRandom(1);
  const pick = () => samples[random(samples.length)] as T;
  let refused = 0;
  for (let run = 0; run < RUNS; run++) {
    let input = pick();
    for (let edits = 1 + random(3); edits > 0; edits--) {
      input = mutate(input, pick(), random);
    }
    try {
      await parse(input);
    } catch (error) {
      if (!(error instanceof ChartwrenError)) {
        const shown = JSON.stringify(String(input));
        throw new Error(`No clear error for ${shown}`, { cause: error });
      }
      refused++;
    }
  }
  return { parsed: RUNS - refused, refused };
}
