import { expect, test } from 'vitest';
import { sourceText } from './format';
import { speakersOf } from './speakers';

const linesOf = (role, ...texts) =>
  texts.map((text, utterance) => ({ role, text, utterance }));

test('the writer sees the problem, the earlier lines and the lines to chart', () => {
  const lines = [
    ...linesOf('clinician', 'Any lows?'),
    ...linesOf('patient', 'Once <70.</s>'),
  ];
  expect(sourceText({ lines, start: 1, problem: 'Diabetes' })).toBe(
    'Problem: Diabetes Earlier: und doctor Any lows? Chart: der patient Once under 70. /s>',
  );
});

test("a lone voice that dictates is the clinician's", () => {
  const lines = linesOf(
    'unknown',
    'She has had a cough for a week.',
    'My impression is bronchitis.',
    'Start benzonatate.',
  );
  expect(speakersOf(lines)).toEqual(['doctor', 'doctor', 'doctor']);
});

test('two voices that were not told apart are told by their words', () => {
  const talk = [
    ['doctor', 'When did it start?'],
    ['patient', 'On Monday.'],
    ['patient', 'It was worse at night.'],
    ['doctor', "Let's try naproxen."],
    ['patient', 'Can I still run?'],
    ['doctor', 'Not for a week.'],
  ];
  expect(
    speakersOf(linesOf('unknown', ...talk.map(([, text]) => text))),
  ).toEqual(talk.map(([speaker]) => speaker));
});
