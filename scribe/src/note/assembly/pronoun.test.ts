import { expect, test } from 'vitest';
import { parseTranscript } from '../../text/parseTranscript';
import { pronounOf } from './pronoun';

test.each([
  ['d: Good morning, Mrs. Okafor.\np: My hip aches.', 'She'],
  ['d: Hi, Mr. Lindqvist.\np: My hip aches.', 'He'],
  ['d: Sam is 40. She presents with a rash.', 'She'],
  ['d: Mr. Abe Novak is a 70-year-old with gout.', 'He'],
  ['d: Hi, Maria.\np: My hip aches.', null],
  ['d: Hello, Mrs. Okafor.\np: My son has a rash.', null],
  ['d: Hello, Mrs. Okafor.\nother: It is the ear again.', null],
  ['d: Hi, Mr. Cho. Hi, Mrs. Cho.\np: My hip aches.', null],
  ['p: Hello, Ms. Reyes.\nd: What brings you in?', null],
])('%j is written of as "%s"', (talk, pronoun) => {
  expect(pronounOf([], parseTranscript(talk))).toBe(pronoun);
});
