import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { survivesMutations } from '../../../test/support/mutations';
import { splitFrames } from './adts';
import { decodeFile } from './decode';
import { newResampler, resample } from './resample';
import { joinSamples, RATE } from './samples';
import {
  openSegment,
  readBytes,
  readRest,
  skipLostBytes,
} from './segmentReader';
import { PCM_LAYOUT, readWavLayout, wavFile } from './wav';

/** Each holds one second of a 440 Hz tone. */
const tone = (name) => readFileSync(`test/fixtures/audio/tone-${name}`);

async function at16k(sounds) {
  const state = newResampler();
  const parts = [];
  for await (const sound of sounds) parts.push(resample(state, sound));
  return joinSamples(parts);
}

function pitchOf(samples) {
  const middle = samples.subarray(RATE / 4, (RATE * 3) / 4);
  return middle.filter((value, i) => value > 0 !== middle[i + 1] > 0).length;
}

async function* inPieces(format, bytes, cuts) {
  const reader = openSegment(0, format);
  const edges = [0, ...cuts.toSorted((a, b) => a - b), bytes.length];
  for (const [i, edge] of edges.slice(1).entries()) {
    yield* readBytes(reader, bytes.subarray(edges[i], edge));
  }
  yield* readRest(reader);
}

/** As iOS leaves one while recording: padded, and with no lengths yet. */
function growingWav() {
  const whole = tone('22k-24bit.wav');
  const { dataStart } = readWavLayout(whole);
  return Buffer.concat([
    whole.subarray(0, dataStart - 8),
    Buffer.from('FLLR\x02\0\0\0\0\0data\0\0\0\0', 'latin1'),
    whole.subarray(dataStart),
  ]);
}

describe('a whole file', () => {
  test.each([
    '22k-24bit.wav',
    '8k-mulaw.wav',
    '44k-stereo.mp3',
    '48k-stereo.m4a',
    '16k.aac',
    '48k.webm',
    '32k-vorbis.ogg',
    '48k-opus.ogg',
    '11k-6-channels.flac',
  ])('%s keeps its length and pitch', async (name) => {
    const samples = await at16k(decodeFile(tone(name)));
    expect(Math.abs(samples.length / RATE - 1)).toBeLessThan(0.15);
    expect(Math.abs(pitchOf(samples) - 440)).toBeLessThan(4);
  });

  test.each([
    ['empty_file', Buffer.alloc(0)],
    ['unsupported_format', Buffer.from('%PDF-1.7 a referral letter')],
    ['damaged_audio', tone('48k-stereo.m4a').subarray(0, 900)],
    ['damaged_audio', tone('11k-6-channels.flac').subarray(0, 30)],
  ])('is refused with %s', async (code, bytes) => {
    await expect(at16k(decodeFile(bytes))).rejects.toMatchObject({ code });
  });

  test('is refused from its header when it is over six hours', async () => {
    const flac = tone('11k-6-channels.flac');
    const SAMPLE_COUNT_AT = 22;
    flac.writeUInt32BE(7 * 3600 * 11_025, SAMPLE_COUNT_AT);
    await expect(decodeFile(flac).next()).rejects.toThrow(/limited to 6 hours/);
  });
});

describe('a growing segment', () => {
  test.each([
    ['wav', growingWav()],
    ['aac', tone('16k.aac')],
  ])('of %s sounds the same wherever it is cut', async (format, bytes) => {
    const whole = await at16k(inPieces(format, bytes, []));
    expect(Math.abs(pitchOf(whole) - 440)).toBeLessThan(4);
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(bytes.length)), async (cuts) => {
        const joined = await at16k(inPieces(format, bytes, cuts));
        const same = Buffer.from(joined.buffer).equals(
          Buffer.from(whole.buffer),
        );
        expect(same).toBe(true);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test('keeps what came before a torn last frame', async () => {
    const torn = tone('16k.aac').subarray(0, -3);
    const samples = await at16k(inPieces('aac', torn, []));
    expect(samples.length / RATE).toBeGreaterThan(0.85);
  });

  test('keeps the frames around damaged ones', async () => {
    const { frames } = splitFrames(tone('16k.aac'), true);
    frames[8].fill(0xa5, 7);
    const samples = await at16k(inPieces('aac', Buffer.concat(frames), []));
    expect(samples.length / RATE).toBeGreaterThan(0.6);
  });

  test.each([
    ['aac', '48k-stereo.m4a'],
    ['wav', '44k-stereo.mp3'],
  ])('labelled %s but holding %s names the cause', async (format, name) => {
    await expect(at16k(inPieces(format, tone(name), []))).rejects.toThrow(
      'Send it with the format "file"',
    );
  });

  test('finds the samples again after an odd number of lost bytes', async () => {
    const pcm = Buffer.from(Int16Array.of(100, 200, 300, 400).buffer);
    const reader = openSegment(0, 'pcm');
    await at16k(readBytes(reader, pcm.subarray(0, 2)));
    skipLostBytes(reader, 1);
    const rest = await at16k(readBytes(reader, pcm.subarray(3)));
    expect([...rest].map((x) => Math.round(x * 32768))).toEqual([300, 400]);
  });

  test('survives mutated headers and frames', async () => {
    const headers = [wavFile(PCM_LAYOUT, Buffer.alloc(8))];
    const wav = await survivesMutations(headers, readWavLayout);
    expect(wav.refused).toBeGreaterThan(0);
    const frames = [tone('16k.aac').subarray(0, 600)];
    const aac = await survivesMutations(frames, (x) => splitFrames(x, true));
    expect(aac.refused).toBe(0);
  });
});
