import { describe, expect, it } from 'vitest';
import { countBlanks, findBlanks } from './blanks';
import { TypedTriggers, undoInsertion } from './typedTriggers';

const triggers = new TypedTriggers([
  { trigger: 'ear', body: 'Ears clear.' },
  { trigger: 'normal', body: 'NORMAL' },
  { trigger: 'normal exam', body: 'No findings in the ear or throat.' },
  { trigger: 'exam', body: 'EXAM' },
  { trigger: '.ros', body: 'Denies ***.' },
  { trigger: 'c++ (x)', body: '$& $1' },
]);

function type(keys: string, text = '') {
  for (const key of keys)
    text = triggers.expand(text, text + key)?.text ?? text + key;
  return text;
}

describe('a typed trigger', () => {
  it.each([
    ['ear ', 'Ears clear. '],
    ['EAR\n', 'Ears clear.\n'],
    ['Seen. .ros ', 'Seen. Denies ***. '],
    ['c++ (x) ', '$& $1 '],
  ])('expands %j as its word ends', (keys, text) => {
    expect(type(keys)).toBe(text);
  });

  it.each(['heart ', 'year ', 'early ', "ear's ", 'ear-ache ', 'ear', 'éear '])(
    'leaves %j alone',
    (keys) => expect(type(keys)).toBe(keys),
  );

  it('takes the longest trigger, and never expands what it inserted', () => {
    expect(type('normal exam and more ')).toBe(
      'No findings in the ear or throat. and more ',
    );
  });

  it('falls back on the shorter trigger once the longer is ruled out', () => {
    expect(type('normal ')).toBe('normal ');
    expect(type('normal gait ')).toBe('NORMAL gait ');
  });

  it('expands in the middle of a text, and puts the caret after it', () => {
    expect(triggers.expand('A ear.', 'A ear,.')).toMatchObject({
      text: 'A Ears clear.,.',
      caret: 14,
    });
  });

  it('stays undone as the typing goes on', () => {
    const { text, insertion } = triggers.expand('Left Ear', 'Left Ear ')!;
    expect(type(' hurts ', undoInsertion(text, insertion))).toBe(
      'Left Ear  hurts ',
    );
  });

  it('is not fired by deleting or pasting', () => {
    expect(triggers.expand('ear x', 'ear ')).toBeUndefined();
    expect(
      triggers.expand('', 'A long pasted sentence that ends with the ear.'),
    ).toBeUndefined();
  });
});

it('finds each run of three or more stars as one blank', () => {
  expect(findBlanks('*** and ****, 2*3, **b**')).toEqual([
    { start: 0, end: 3 },
    { start: 8, end: 12 },
  ]);
  expect(countBlanks('None')).toBe(0);
});
