import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { noteFrom } from '../../../test/support/labelledTalk';
import { applyNoteChange } from './applyNoteChange';
import { noteSchema } from './note';
import { locateSentences, markedSentences } from './sentences';

const DRAFT = noteFrom(`
  P I take metformin, 500 mg twice a day.
  > 1 medication Takes metformin 500 mg twice daily.
  P The codeine was awful for me.
  D This is gout.
  > 1 diagnosis [Gout]
  D We will start something for it.
  > 1 plan [Gout] Start colchicine.
  D Your diabetes is stable on the present dose.
  > 1 diagnosis [Diabetes] Stable on the present dose.
`);
const PLAN = 'assessmentPlan';
const sectionOf = (note, key = PLAN) =>
  note.sections.find((it) => it.key === key);
const change = (note, details, sectionKey = PLAN) =>
  applyNoteChange(note, {
    sectionKey,
    baseRevision: sectionOf(note, sectionKey).revision,
    ...details,
  });
const retyped = (from, to) =>
  change(DRAFT, {
    type: 'editSection',
    body: sectionOf(DRAFT).body.replace(from, to),
  });
const origins = (note) =>
  sectionOf(note).sentences.map(({ text, origin }) => `${origin}: ${text}`);

describe('editing a section', () => {
  it('keeps the evidence and marks of the sentences that did not change', () => {
    const note = retyped(
      'This is stable on the present dose.',
      'Improving. See Dr. Lee.',
    );

    expect(origins(note)).toEqual([
      'generated: Gout',
      'generated: Start colchicine.',
      'generated: Diabetes',
      'typed: Improving.',
      'typed: See Dr. Lee.',
    ]);
    expect(markedSentences(note)).toEqual(markedSentences(DRAFT));
    expect(note.assessmentPlan).toContain('Improving.');
    expect([note.revision, sectionOf(note).revision]).toEqual([1, 1]);
  });

  it.each([
    ['Start colchicine.', 'Do not Start colchicine.'],
    ['Gout', 'Gout ruled out'],
  ])('gives "%s" to the clinician once it reads "%s"', (from, to) => {
    expect(origins(retyped(from, to))).toContain(`typed: ${to}`);
  });

  it('keeps a mark on a sentence that was only moved', () => {
    const note = change(DRAFT, {
      type: 'editSection',
      body: 'Start colchicine.\r\n1. Gout',
    });

    expect(markedSentences(note)).toMatchObject([
      { sectionKey: PLAN, index: 0 },
    ]);
  });

  it('refuses a change made on an older revision', () => {
    const stale = {
      type: 'editSection',
      sectionKey: PLAN,
      baseRevision: 0,
      body: '',
    };

    expect(() => applyNoteChange(retyped('Gout', 'Podagra'), stale)).toThrow(
      expect.objectContaining({ code: 'stale_revision' }),
    );
  });

  it('stores any text as typed, with each sentence in its place', () => {
    const parts = fc.constantFrom(
      'Gout',
      'Stable.',
      '1. ',
      '• ',
      '\n',
      ' ',
      '**',
      'Plan: ',
      '<b>',
      '.',
    );
    fc.assert(
      fc.property(fc.array(fc.oneof(parts, fc.string())), (pieces) => {
        const body = pieces.join('');
        const note = noteSchema.parse(
          change(DRAFT, { type: 'editSection', body }),
        );

        expect(sectionOf(note).body).toBe(body);
        expect(locateSentences(sectionOf(note))).toHaveLength(
          sectionOf(note).sentences.length,
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('a marked sentence', () => {
  const [{ index }] = markedSentences(DRAFT);

  it('can be kept', () => {
    const note = change(DRAFT, { type: 'keepSentence', index });

    expect(markedSentences(note)).toEqual([]);
    expect(origins(note)).toContain('confirmed: Start colchicine.');
  });

  it('can be removed with its bullet, and a problem with its number', () => {
    const note = change(DRAFT, { type: 'removeSentence', index });

    expect(sectionOf(note).body).toBe(
      '1. Gout\n\n2. Diabetes\nThis is stable on the present dose.',
    );
    expect(
      change(note, { type: 'removeSentence', index: 0 }).assessmentPlan,
    ).toBe('1. Diabetes\nThis is stable on the present dose.');
  });
});

it('leaves "Not discussed." when the last sentence is removed', () => {
  const note = change(
    DRAFT,
    { type: 'removeSentence', index: 0 },
    'subjective',
  );

  expect(sectionOf(note, 'subjective').body).toBe('Not discussed.');
});

it('adds what was heard once, however often the tap is replayed', () => {
  const [{ id, fact }] = DRAFT.omissions;
  const note = applyNoteChange(DRAFT, { type: 'addOmission', id });

  expect(sectionOf(note, 'subjective').sentences.at(-1)).toMatchObject({
    text: fact.text,
    evidence: [1],
  });
  expect(applyNoteChange(note, { type: 'addOmission', id })).toBe(note);
});

it('keeps only the last word on each list item', () => {
  const edit = (action, item) => ({ list: 'allergies', action, item });
  const edits = [
    edit('add', 'Latex'),
    edit('add', 'Sulfa'),
    edit('remove', 'latex'),
  ];
  const note = applyNoteChange(DRAFT, { type: 'editLists', edits });

  expect(note.allergies).toEqual(['Sulfa']);
  expect(note.listEdits).toEqual(edits.slice(1));
});
