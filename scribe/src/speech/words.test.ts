import { expect, test } from 'vitest';
import { toDigits } from '../text/numbers';
import { toWords } from './words';

function written(pieces) {
  const words = toWords(
    pieces
      .split('|')
      .map((text) => ({ text, start: 0, end: 0, confidence: 0.5 })),
  );
  return toDigits(words.map(({ text }) => text).join(' '));
}

test.each([
  ['▁lor|azepam|.|5|▁m|g', 'lorazepam 0.5 mg'],
  ['▁risperid|one|.|2|5|▁m|g', 'risperidone 0.25 mg'],
  ['▁was|▁|.|9', 'was 0.9'],
  ['▁|2|.|5|▁m|g', '2.5 mg'],
  ['▁two|.|5|▁m|g', '2.5 mg'],
  ['▁Stop|.|▁|5|▁days', 'Stop. 5 days'],
  ['▁aml|odipine|.|▁five|▁m|g', 'amlodipine 5 mg'],
])('the pieces %s are written "%s"', (pieces, text) => {
  expect(written(pieces)).toBe(text);
});
