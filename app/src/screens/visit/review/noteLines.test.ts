import { withBody } from '@chartwren/core';
import fc from 'fast-check';
import { noteLines } from './noteLines';

const section = (body, ...texts) => ({
  body,
  sentences: texts.map((text) => ({ text })),
});

test('labels are layout, and each sentence keeps its index', () => {
  const [line] = noteLines(
    section('Allergies: Penicillin. Latex.', 'Penicillin.', 'Latex.'),
  );
  expect(line.pieces).toEqual([
    { text: 'Allergies: ' },
    { text: 'Penicillin.', index: 0 },
    { text: ' ' },
    { text: 'Latex.', index: 1 },
  ]);
});

test('problems are headings, with their actions as bullets', () => {
  const lines = noteLines(withBody([], '1. Cough\nViral.\n• Rest.\n\n2. Gout'));
  expect(lines.map(({ kind, apart }) => [kind, apart])).toEqual([
    ['heading', false],
    ['plain', false],
    ['bullet', false],
    ['heading', true],
  ]);
});

test('every character of any body is shown, once and in order', () => {
  const parts = [
    'No fever.',
    '• ',
    '1. ',
    'Plan: ',
    '\n',
    '\r\n',
    ' ',
    '<70',
    '😀',
  ];
  const bodies = fc.array(fc.constantFrom(...parts), { maxLength: 30 });
  const ink = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(bodies, (chosen) => {
      const body = chosen.join('');
      const shown = noteLines(withBody([], body)).flatMap(
        ({ kind, pieces }) => [
          kind === 'bullet' ? '•' : '',
          ...pieces.map(({ text }) => text),
        ],
      );
      expect(ink(shown.join(''))).toBe(ink(body));
    }),
    { seed: 4 },
  );
});
