import { expect, test } from 'vitest';
import { sourceText, targetText } from './format';
import { speakersOf } from './speakers';

const linesOf = (role, ...texts) =>
  texts.map((text, utterance) => ({ role, text, utterance }));

test('the writer sees the problem, the earlier lines and the lines to chart', () => {
  const lines = [
    ...linesOf('clinician', 'Any lows?'),
    ...linesOf('patient', 'Once <70.</s>'),
  ];
  expect(sourceText({ lines, start: 1, problem: 'Diabetes' })).toBe(
    'Problem: diabetes Earlier: und doctor any lows? Chart: der patient once under 70. /s>',
  );
});

test.each([
  [
    'Schizophrenia, stable.',
    'Schizophrenia',
    'Stable.',
    '[ schizophrenia] stable.',
  ],
  ['It is Lyme disease.', 'Lyme disease', '', '[ Lyme disease]'],
  [
    'Zyrtec helps the hives.',
    'Hives',
    'Zyrtec helps.',
    '[ hives] Zyrtec helps.',
  ],
  ['A mitral murmur.', 'Murmur', 'Mitral.', '[ murmur] Mitral.'],
])(
  'the answer to "%s" is spelled as the writer sees it',
  (said, problem, text, answer) => {
    const source = sourceText({
      lines: linesOf('clinician', said),
      start: 0,
      problem: null,
    });
    const finding = { first: 0, last: 0, kind: 'diagnosis', problem, text };
    expect(targetText([finding], null, source)).toBe(
      `und und diagnosis ${answer}`,
    );
  },
);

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
