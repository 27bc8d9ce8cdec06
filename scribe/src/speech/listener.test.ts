import { describe, expect, test } from 'vitest';
import { RATE } from '../audio/samples';
import { PCM_LAYOUT, wavFile } from '../audio/wav';
import { transcribeRecording } from '../wholeRecording';
import { HOP } from './detector';
import { createListener } from './listener';
import { FRAME_SECONDS } from './recogniser';

// A "word" here is two seconds at a steady level, which gives its number.
const FRAME = FRAME_SECONDS * RATE;
const LEVEL = 50;

function counting(words, from = 1) {
  const pcm = new Int16Array(words * 3 * RATE);
  for (let i = 0; i < words; i++) {
    pcm.fill((from + i) * LEVEL, 3 * i * RATE, (3 * i + 2) * RATE);
  }
  return Buffer.from(pcm.buffer);
}

const every = (samples, size) =>
  Array.from({ length: samples.length / size }, (_, i) => samples[i * size]);

async function recognise(samples) {
  const levels = every(samples, FRAME).map((x) => (x * 32768) / LEVEL);
  const words = [...new Set(levels)].filter(Boolean).map((level) => ({
    text: `${Math.round(level)}.`,
    start: levels.indexOf(level) * FRAME_SECONDS,
    end: (levels.lastIndexOf(level) + 1) * FRAME_SECONDS,
    confidence: 1,
  }));
  return { words, states: levels.map(() => new Float32Array(4)) };
}

const listenerThat = (keep = (_word, _words) => true, time = (word) => word) =>
  createListener({
    detect: async (_, samples) => every(samples, HOP).map(Math.sign),
    recognise: async (samples) => {
      const { words, states } = await recognise(samples);
      const kept = words.filter((word) => keep(word, words));
      return { words: kept.map(time), states };
    },
  });

const pcm = (bytes, more = {}) => ({
  segment: 0,
  format: 'pcm',
  bytes,
  ...more,
});
const step = (listener, pieces, more = {}) =>
  listener.step({
    checkpoint: null,
    pieces,
    final: true,
    mode: 'visit',
    ...more,
  });
const texts = ({ utterances }) => utterances.map(({ text }) => text);
const upTo = (length) => Array.from({ length }, (_, i) => `${i + 1}.`);

describe('the speech step', () => {
  test('hears the same however the audio is divided', async () => {
    const audio = counting(30);
    const whole = await step(listenerThat(), [pcm(audio)]);
    expect(texts(whole)).toEqual(upTo(30));
    for (const size of [77_777, 960_000]) {
      const utterances = [];
      let checkpoint = null;
      for (let at = 0; at < audio.length; at += size) {
        const pieces = [pcm(audio.subarray(at, at + size))];
        const final = at + size >= audio.length;
        const output = await step(listenerThat(), pieces, {
          checkpoint,
          final,
        });
        utterances.push(...output.utterances);
        checkpoint = output.checkpoint;
      }
      expect(utterances).toEqual(whole.utterances);
    }
  });

  test('takes a long file in several steps, with each word once', async () => {
    const bytes = wavFile(PCM_LAYOUT, counting(320));
    const heard = await transcribeRecording(listenerThat(), { bytes });
    expect(texts(heard)).toEqual(upTo(320));
    expect(heard.audioSeconds).toBeCloseTo(960);
  });

  test('listens again to a sentence that was skipped', async () => {
    const skipper = listenerThat((word, all) => word.text !== '2.' || !all[1]);
    expect(texts(await step(skipper, [pcm(counting(3))]))).toEqual(upTo(3));
  });

  test.each([
    [
      'start',
      (word) => ({ ...word, start: Math.max(word.start, word.end - 1) }),
    ],
    ['end', (word) => ({ ...word, end: Math.min(word.end, word.start + 1) })],
  ])('writes a word once, though its %s is mistimed', async (_, time) => {
    const heard = await step(listenerThat(undefined, time), [pcm(counting(3))]);
    expect(texts(heard)).toEqual(upTo(3));
  });

  test('shows speech that gives no words as a gap', async () => {
    const deaf = listenerThat(({ text }) => !['2.', '3.'].includes(text));
    const { utterances } = await step(deaf, [pcm(counting(4))]);
    expect(utterances[1]).toMatchObject({ gap: 'unclear', text: '[unclear]' });
  });

  test('marks lost audio and a call where they happened', async () => {
    const heard = await step(listenerThat(), [
      pcm(counting(1)),
      pcm({ lost: 96_000 }),
      pcm(counting(1, 3)),
      pcm(counting(1, 4), { segment: 1, afterCall: true }),
    ]);
    expect(heard.utterances.map(({ gap, text }) => gap ?? text)).toEqual([
      '1.',
      'lost',
      '3.',
      'call',
      '4.',
    ]);
  });

  test.each([
    ['was never written', (wav) => wav.fill(0, 0, 44)],
    ['has no sample rate', (wav) => wav.writeUInt32LE(0, 24)],
    ['names no known coding', (wav) => wav.writeUInt16LE(0x7777, 20)],
    ['runs past the end', (wav) => wav.writeUInt32LE(900_000, 16)],
  ])('marks a gap and goes on, where a WAV header %s', async (_, damage) => {
    const [first, second] = [1, 2].map((word) =>
      wavFile(PCM_LAYOUT, counting(1, word)),
    );
    damage(first);
    const { utterances } = await step(
      listenerThat(({ text }) => text.length === 2),
      [
        { segment: 0, format: 'wav', bytes: first },
        { segment: 1, format: 'wav', bytes: second },
      ],
    );
    expect(utterances.map(({ gap, text }) => gap ?? text)).toEqual([
      'lost',
      '1.',
      '2.',
    ]);
  });

  test('sums the speech of a visit that is resumed after Finish', async () => {
    const first = await step(listenerThat(), [pcm(counting(3))]);
    const more = [pcm(counting(3, 4), { segment: 1 })];
    const { checkpoint } = first;
    const second = await step(listenerThat(), more, { checkpoint });
    expect(texts(second)).toEqual(['4.', '5.', '6.']);
    expect(first.speechSeconds).toBeLessThan(10);
    expect(second.speechSeconds).toBeGreaterThan(10);
  });

  test('reads a dictation at its first pause', async () => {
    const live = { final: false, mode: 'dictation' };
    const heard = await step(listenerThat(), [pcm(counting(1))], live);
    expect(texts(heard)).toEqual(['1.']);
  });
});
