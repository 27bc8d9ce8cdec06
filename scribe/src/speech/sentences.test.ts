import { expect, test } from 'vitest';
import { hopsIn } from './detector';
import { toSentences } from './sentences';

/** Words with a second between each and the next. */
const halting = (text) =>
  text.split(' ').map((word, i) => ({
    text: word,
    from: hopsIn(i),
    to: hopsIn(i) + 1,
    confidence: 1,
    frames: [{ state: Float32Array.of(1), spoken: true }],
  }));

test.each([
  ['take point five', ['take', 'point five']],
  ['Twenty five.', ['Twenty five.']],
  ['twenty? Five.', ['twenty?', 'Five.']],
])('a pause ends a sentence, but no number, in "%s"', (said, sentences) => {
  const texts = toSentences(halting(said), 0).map(({ text }) => text);
  expect(texts).toEqual(sentences);
});

test('a barely heard word is listed as unsure, unless it is a hesitation', () => {
  const words = halting('Um, uh-huh, uh 5 mm. Hm.').map((word) => ({
    ...word,
    confidence: 0.1,
  }));
  const unsure = toSentences(words, 0).flatMap((sentence) => sentence.unsure);
  expect(unsure).toEqual(['uh-huh', '5', 'mm']);
});
