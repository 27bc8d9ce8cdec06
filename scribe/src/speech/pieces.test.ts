import { expect, test } from 'vitest';
import { wavFile } from '../audio/wav';
import { openCheckpoint } from './checkpoint';
import { readPieces } from './pieces';

/** Mono, 8-bit and 2 kHz: the fewest bytes for a long recording. */
function longWav(minutes) {
  const format = Buffer.from('01000100d0070000d007000001000800', 'hex');
  return wavFile({ format }, Buffer.alloc(minutes * 60 * 2000, 128));
}

test('a long file is heard once, in steps that double', async () => {
  const state = openCheckpoint(null);
  const pieces = [{ segment: 0, format: 'file', bytes: longWav(70) }];
  const minutes = [];
  for (let more = true; more;) {
    let seconds = 0;
    for await (const heard of readPieces(state, { pieces, final: true })) {
      more = heard === 'more';
      if (!more) seconds += heard.samples.length / heard.rate;
    }
    minutes.push(Math.round(seconds / 60));
  }
  expect(minutes).toEqual([15, 15, 30, 10]);
});
