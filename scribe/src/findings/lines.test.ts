import { expect, test } from 'vitest';
import { survivesMutations } from '../../../test/support/mutations';
import { toLines } from './lines';

const said = (text) => ({
  speaker: 0,
  role: 'patient',
  start: 0,
  end: 0,
  text,
});
const textsOf = (text) => toLines([said(text)]).map((line) => line.text);

test.each([
  ['And, um,', []],
  [
    'It grew S. aureus and e. coli. Take vitamin D. Rest.',
    ['It grew S. aureus and e. coli.', 'Take vitamin D.', 'Rest.'],
  ],
  ['It hurts. Does it? Yes!', ['It hurts.', 'Does it?', 'Yes!']],
  [
    'Dr. Lee said 0.5 mg b.i.d. with food. Fine.',
    ['Dr. Lee said 0.5 mg b.i.d. with food.', 'Fine.'],
  ],
  [
    'Um, I went to the ER, uh, twice. Uh-huh.',
    ['I went to the ER, twice.', 'Uh-huh.'],
  ],
  ["i don't know , i'm gon na rest .", ["i don't know, i'm gonna rest."]],
  ['<UNSURE>Sugars</UNSURE> <70 or >200 <UNIN/>', ['Sugars <70 or >200']],
])('%s', (text, lines) => {
  expect(textsOf(text)).toEqual(lines);
});

test('talk without punctuation is cut between clauses', () => {
  const clauses = [
    'the x-ray of that ankle does not show any break or anything else that would worry me at all',
    "so i'm going to give you meloxicam 15 mg once a day with food for the next 2 weeks",
  ];
  expect(textsOf(clauses.join(' '))).toEqual(clauses);
});

test('a gap is not talk, and lines keep the index of their utterance', () => {
  const lines = toLines([
    said('A. B.'),
    { ...said('Audio lost'), gap: 'lost' },
    said('C.'),
  ]);
  expect(lines.map(({ utterance }) => utterance)).toEqual([0, 0, 2]);
});

test('no text gives an empty line', async () => {
  const { parsed } = await survivesMutations(
    ['Um, Dr. Lee ? <UNIN/> 0.5 mg.'],
    (text) => {
      if (textsOf(text).includes('')) throw new Error('An empty line');
    },
  );
  expect(parsed).toBeGreaterThan(0);
});
