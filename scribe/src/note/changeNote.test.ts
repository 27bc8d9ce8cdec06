import { markedSentences, SOAP_TEMPLATE } from '@chartwren/core';
import { describe, expect, it } from 'vitest';
import { noteFrom } from '../../../test/support/labelledTalk';
import { changeNote, regeneratedNote } from './changeNote';
import { standingFacts } from './standingFacts';

const VISIT = `
  P I take metformin, 500 mg daily.
  > 1 medication Takes metformin 500 mg daily.
  D This is gout, and it's mild.
  > 1 diagnosis [Gout] Mild.
  D We will start something for it.
  > 1 plan [Gout] Start colchicine.
`;
const DRAFT = noteFrom(VISIT);
const STORY = 0;
const PLAN = 2;

function change(note, at, details) {
  const { key, revision } = note.sections[at];
  return changeNote(note, {
    sectionKey: key,
    baseRevision: revision,
    ...details,
  });
}
const typed = (at, body, note = DRAFT) =>
  change(note, at, { type: 'editSection', body });

describe('the lists follow what is typed', () => {
  it.each([
    [
      'Allergies: penicillin (hives), latex',
      'allergies',
      ['Penicillin (hives)', 'Latex'],
    ],
    ['She is allergic to sulfa. Not allergic to eggs.', 'allergies', ['Sulfa']],
    [
      'ALLERGIES:\r\n- Codeine - rash\r\n- Bees',
      'allergies',
      ['Codeine (rash)', 'Bees'],
    ],
    ['Allergies: NKDA', 'allergies', []],
    [
      'Meds: Eliquis 5 mg BID, aspirin 81 mg daily',
      'medications',
      ['Eliquis 5 mg BID', 'Aspirin 81 mg daily'],
    ],
    ['No longer takes metformin. His wife takes Ozempic.', 'medications', []],
    [
      'Mother had breast cancer at 50. No family history of stroke.',
      'familyHistory',
      ['Mother: breast cancer (age 50)'],
    ],
    [
      'PMH: asthma, hypertension. Denies diabetes.',
      'problems',
      ['Gout', 'Asthma', 'Hypertension'],
    ],
  ])('%j in the history', (body, list, items) => {
    expect(typed(STORY, body)[list]).toEqual(items);
  });

  it.each([
    ['1. Cellulitis\nMild.', 'problems', ['Cellulitis']],
    ['1. Possible gout\nMild.', 'problems', []],
    [
      '1. Gout ruled out\n2) Hypertension - stable',
      'problems',
      ['Hypertension'],
    ],
    [
      '1. Gout\nincrease metformin from 500 mg to 1000 mg daily',
      'medications',
      ['Metformin 1000 mg daily'],
    ],
    [
      '1. Gout\nSwitch metformin to Januvia 100 mg daily.',
      'medications',
      ['Januvia 100 mg daily'],
    ],
    [
      '1. Gout\nIf no better, start prednisone.',
      'medications',
      ['Metformin 500 mg daily'],
    ],
    ['1. Gout\nD/C metformin', 'stoppedMedications', ['Metformin']],
  ])('%j in the plan', (body, list, items) => {
    expect(typed(PLAN, body)[list]).toEqual(items);
  });
});

it('lists a marked drug only once it is kept', () => {
  const [{ index }] = markedSentences(DRAFT);

  expect(DRAFT.medications).not.toContain('Colchicine');
  expect(
    change(DRAFT, PLAN, { type: 'keepSentence', index }).medications,
  ).toContain('Colchicine');
});

it('takes a problem off the list with its heading', () => {
  expect(
    change(DRAFT, PLAN, { type: 'removeSentence', index: 0 }).problems,
  ).toEqual([]);
});

describe('Regenerate', () => {
  const edits = [{ list: 'allergies', action: 'add', item: 'Latex' }];
  const edited = changeNote(typed(STORY, 'Takes aspirin.'), {
    type: 'editLists',
    edits,
  });

  it('keeps edits, and offers the new text beside them', () => {
    const note = regeneratedNote(edited, DRAFT);

    expect(note.sections[STORY]).toMatchObject({
      body: 'Takes aspirin.',
      offered: { body: DRAFT.sections[STORY].body },
    });
    expect(note).toMatchObject({
      medications: ['Aspirin'],
      allergies: ['Latex'],
      revision: 3,
    });
    expect(change(note, STORY, { type: 'takeOffered' }).medications).toEqual(
      DRAFT.medications,
    );
    expect(
      change(note, STORY, { type: 'dropOffered' }).sections[STORY].offered,
    ).toBeNull();
  });

  it('keeps an edited section that the new template lacks', () => {
    const template = {
      ...SOAP_TEMPLATE,
      sections: SOAP_TEMPLATE.sections.slice(1),
    };
    const note = regeneratedNote(edited, noteFrom(VISIT, template));

    expect(note.sections.at(-1)).toMatchObject({
      title: 'Subjective',
      body: 'Takes aspirin.',
    });
  });

  it('does not mark again a sentence that was kept', () => {
    const kept = change(DRAFT, PLAN, {
      type: 'keepSentence',
      index: markedSentences(DRAFT)[0].index,
    });

    expect(markedSentences(regeneratedNote(kept, DRAFT))).toEqual([]);
  });
});

it('reads an edited line of a review of systems as no examination', () => {
  const note = typed(
    STORY,
    'Review of systems:\nRespiratory: Denies cough. Denies wheezing.',
  );
  const kinds = standingFacts(note).map(({ kind }) => kind);
  expect(kinds.filter((kind) => kind === 'negative')).toHaveLength(2);
  expect(kinds).not.toContain('exam');
});
