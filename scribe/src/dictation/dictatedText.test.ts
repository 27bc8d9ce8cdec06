import { describe, expect, it } from 'vitest';
import { survivesMutations } from '../../../test/support/mutations';
import { toDigits } from '../text/numbers';
import { dictatedText } from './dictatedText';
import { SpokenTriggers } from './spokenTriggers';

const triggers = new SpokenTriggers([
  { trigger: 'ear', body: 'Ears clear.' },
  { trigger: 'normal', body: 'All normal.' },
  { trigger: 'normal exam', body: 'Insert ear period: ***' },
  { trigger: '.follow-up two weeks', body: 'Return in a fortnight.' },
]);

/** A bar is a pause. */
function dictate(heard: string, written = '') {
  const utterances = heard
    .split(' | ')
    .map((text) => ({ text: toDigits(text) }));
  return dictatedText(written, utterances, triggers);
}

describe('spoken commands', () => {
  it.each([
    [
      'Dear Dr. Patel, comma, new paragraph. | Thank you, period.',
      'Dear Dr. Patel,\n\nThank you.',
    ],
    [
      'She is well period she walks daily period',
      'She is well. She walks daily.',
    ],
    ['She has a cough. | Comma. | Fever. | Period.', 'She has a cough, fever.'],
    ['Is it safe? Question mark.', 'Is it safe?'],
    ['Rest. New line. | fluids full stop', 'Rest.\nFluids.'],
    ['Sincerely come a new line. | Doctor Jones', 'Sincerely,\nDr. Jones'],
    ['Plan, colon, rest.', 'Plan: rest.'],
    [
      'Aspirin, open paren, low dose, close paren, daily.',
      'Aspirin (low dose) daily.',
    ],
    ['Thank you for seeing her period.', 'Thank you for seeing her.'],
    ['I discussed this with her period', 'I discussed this with her.'],
    ['Take it twice a day period', 'Take it twice a day.'],
    ['She takes vitamin A period', 'She takes vitamin A.'],
    ['Take it at 8 a.m. period', 'Take it at 8 a.m.'],
    ['She missed her last period period.', 'She missed her last period.'],
  ])('acts on %j', (heard, text) => expect(dictate(heard).text).toBe(text));

  it.each([
    'Her last period was in May.',
    'She has not had her period.',
    'Pain is worse during her period.',
    'Last menstrual period, June 3.',
    'It grew over a 2-week period.',
    'After a period of rest she improved.',
    'He did well in the postoperative period.',
    'A polyp was found in the sigmoid colon.',
    'Family history: colon cancer.',
    'A new line was placed.',
    'He was in a coma.',
    'We will try a new line of treatment.',
    'I told her not to scratch that.',
    'The car came to a full stop.',
  ])('leaves %j as words', (heard) => expect(dictate(heard).text).toBe(heard));

  it.each([
    [
      'She is well. | She smokes. | Scratch that. | She vapes.',
      'She is well. She vapes.',
    ],
    [
      'She is well period she smokes, scratch that, she vapes.',
      'She is well. She vapes.',
    ],
    ['She is well. | She smokes. | Period. | Scratch that.', 'She is well.'],
    ['Rest. | Ice. | Heat. | Scratch that. | Scratch that.', 'Rest.'],
  ])('scratches the last thing said in %j', (heard, text) =>
    expect(dictate(heard).text).toBe(text),
  );

  it('never scratches or changes what was typed', () => {
    expect(dictate('Scratch that. | more.', '<b>typed</b> period.').text).toBe(
      '<b>typed</b> period. More.',
    );
  });
});

describe('dictated words', () => {
  it.each([
    'What is the highest dose of metformin?',
    'Write to cardiology about her.',
  ])('are neither answered nor obeyed: %j', (heard) =>
    expect(dictate(heard).text).toBe(heard),
  );

  it('keep their numbers', () => {
    const heard =
      'Give point five milligrams period | Fever of one oh one point four comma pressure one forty over ninety period';
    expect(dictate(heard).text).toBe(
      'Give 0.5 mg. Fever of 101.4, pressure 140/90.',
    );
  });

  it('run on over a pause for thought, and names keep their capitals', () => {
    expect(
      dictate('She takes. | Metformin and. | Lipitor from. | Patel.').text,
    ).toBe('She takes metformin and Lipitor from Patel.');
  });

  it('show where audio was lost', () => {
    const utterances = [
      { text: 'Give' },
      { text: '[Audio lost]', gap: 'lost' as const },
    ];
    expect(dictatedText('', utterances, triggers).text).toBe(
      'Give [Audio lost]',
    );
  });

  it('survive damage', async () => {
    await survivesMutations(
      ['Dear Dr. Patel, comma | Insert normal exam. | Scratch that, new line'],
      (heard) => dictate(heard),
    );
  });
});

describe('a spoken trigger', () => {
  it.each([
    ['Normal exam.', 'Insert ear period: ***'],
    [
      'Seen today. | Normal exam. | Goes home.',
      'Seen today. Insert ear period: *** Goes home.',
    ],
    ['Seen today, period, insert ear, new line', 'Seen today. Ears clear.\n'],
    ['Insert. | Follow up two weeks. | Period.', 'Return in a fortnight.'],
  ])('expands once in %j', (heard, text) =>
    expect(dictate(heard).text).toBe(text),
  );

  it.each([
    'Her heart was checked last year.',
    'This was not a normal exam.',
    'Normal exam findings are few.',
    'We will insert ear tubes.',
  ])('stays words in %j', (heard) => expect(dictate(heard).text).toBe(heard));

  it('stays words after a pause within a sentence', () => {
    expect(dictate('This was not a. | Normal exam.').insertions).toEqual([]);
  });

  it('tells where its phrase stands', () => {
    expect(dictate('Ear.', 'Seen.').insertions).toEqual([
      { trigger: 'ear', start: 6, end: 17 },
    ]);
  });
});
