import { applyDecision } from '@chartwren/core';
import { describe, expect, test } from 'vitest';
import { noteFrom } from '../../test/support/labelledTalk';
import {
  codesOf,
  reviewOf,
  STARTER,
  verbatim,
} from '../../test/support/reviewed';
import { searchCodes } from './codes/search';
import { assertCodesValid } from './codes/validity';
import { changeNote } from './note/changeNote';

describe('medications', () => {
  test.each([
    ['medication Takes Zestril 10 mg daily.', ['29046']],
    ['medication Takes metoprolol succinate 50 mg daily.', ['221124']],
    ['plan Start amoxicillin 500 mg capsules.', ['308191']],
    ['plan Start Norco 5/325 mg tablets.', ['857002']],
    ['plan Start levothyroxine 50 mcg tablet daily.', ['966221']],
    ['plan Start hydrocortisone 1% cream.', ['106258']],
    ['plan Stop lisinopril.', []],
    ['plan Declined atorvastatin.', []],
    ['medication Takes a blood thinner.', []],
  ])('"%s" is coded as %j', (row, codes) => {
    expect(codesOf('medication', verbatim(row))).toEqual(codes);
  });

  test('an unknown name gets no code, and is flagged', () => {
    const { codes, insights } = reviewOf(
      verbatim('medication Takes frobnicane 10 mg daily.'),
    );
    expect(codes).toEqual([]);
    expect(insights[0].text).toMatch(/"frobnicane" is not a known drug/i);
  });
});

describe('procedures', () => {
  const done = (row) =>
    codesOf('procedure', verbatim(row)).filter(
      (code) => !code.startsWith('992'),
    );

  test.each([
    ['plan Performed injection of the right knee.', ['20610']],
    ['plan Administered Tdap vaccine.', ['90471', '90715']],
    ['result Rapid strep positive.', ['87880']],
    ['plan Order EKG.', []],
    ['plan Declined flu vaccine.', []],
    ['result EKG last month was normal.', []],
  ])('"%s" is coded as %j', (row, codes) => expect(done(row)).toEqual(codes));

  test.each([
    ['99213', ['diagnosis [Common cold]', 'plan [Common cold] Start Tylenol.']],
    [
      '99214',
      [
        'diagnosis [Hypertension] Uncontrolled.',
        'plan [Hypertension] Start amlodipine 5 mg daily.',
      ],
    ],
    [
      '99396',
      [
        'story 52-year-old female.',
        'reason Annual exam.',
        'plan Order lipid panel.',
      ],
    ],
  ])('the visit level %s comes with its reasoning', (code, rows) => {
    const level = reviewOf(verbatim(...rows)).codes.find(
      ({ kind }) => kind === 'procedure',
    );
    expect(level).toMatchObject({
      code,
      basis: expect.stringMatching(/Risk|age 52/),
    });
  });
});

describe('decisions', () => {
  const VISIT = verbatim(
    'allergy Allergic to ibuprofen (hives).',
    'diagnosis [Ankle sprain]',
    'plan [Ankle sprain] Start naproxen 500 mg twice daily.',
  );
  const first = reviewOf(VISIT);
  const [sprain, allergy] = first.codes;
  const decided = [
    { type: 'answer', id: sprain.id, code: 'S93.402A' },
    { type: 'code', id: allergy.id, state: 'rejected' },
    { type: 'addCode', system: 'ICD-10-CM', code: 'W19.XXXA', label: 'Fall' },
    { type: 'insight', id: first.insights[0].id, state: 'dismissed' },
  ].reduce(applyDecision, first);
  const after = (change) =>
    reviewOf(VISIT, {
      note: changeNote(noteFrom(VISIT), change),
      previous: decided,
    });
  const planEdit = (body) => {
    const { key: sectionKey } = noteFrom(VISIT).sections.at(-1);
    return { type: 'editSection', sectionKey, baseRevision: 0, body };
  };

  test('survive a fresh review', () => {
    const { codes, insights } = reviewOf(VISIT, { previous: decided });
    expect(codes.filter(({ state }) => state !== 'suggested')).toMatchObject([
      { code: 'S93.402A', state: 'accepted', warning: undefined },
      { code: 'Z88.6', state: 'rejected' },
      { code: 'W19.XXXA', state: 'accepted', warning: undefined },
    ]);
    expect(insights).toMatchObject([{ state: 'dismissed' }]);
  });

  test('codes and cautions follow an edit, and an accepted code that lost its basis is flagged', () => {
    const { codes, insights } = after(
      planEdit('1. Gout\nStart colchicine 0.6 mg daily.'),
    );
    const byCode = Object.fromEntries(codes.map((it) => [it.code, it]));
    expect(byCode['M10.9'].state).toBe('suggested');
    expect(byCode['S93.402A'].warning).toMatch(/no longer supports/);
    expect(codes.map(({ label }) => label)).not.toContain('naproxen');
    expect(insights).toEqual([]);
  });

  test('codes and cautions follow the lists', () => {
    const edits = [
      { list: 'allergies', action: 'remove', item: 'Ibuprofen (hives)' },
      { list: 'medications', action: 'add', item: 'Eliquis 5 mg' },
      { list: 'problems', action: 'add', item: 'afib' },
    ];
    const { codes, insights } = after({ type: 'editLists', edits });
    expect(codes.map(({ code }) => code)).toEqual(
      expect.arrayContaining(['I48.91', 'Z79.01', '1364430']),
    );
    expect(insights).toMatchObject([
      { text: expect.stringMatching(/^Eliquis.*naproxen/), state: 'open' },
    ]);
  });

  test('an accepted code that is not valid on the day stops Finalise', () => {
    const codes = [{ ...sprain, code: 'M72.2', state: 'accepted' }];
    expect(() => assertCodesValid(codes, '2026-09-30', STARTER)).not.toThrow();
    expect(() => assertCodesValid(codes, '2026-10-01', STARTER)).toThrow(
      /M72\.2/,
    );
  });
});

describe('search', () => {
  const found = (system, q) =>
    searchCodes({ system, q, date: '2027-01-15' }, STARTER).map(
      ({ code }) => code,
    );

  test.each([
    ['ICD-10-CM', 'e119', 'E11.9'],
    ['ICD-10-CM', 'Pink Eye', 'H10.9'],
    ['ICD-10-CM', 'vitilig', 'L80'],
    ['RxNorm', 'lipit', '83367'],
    ['CPT', 'ekg', '93000'],
    ['CPT', '99214', '99214'],
  ])('%s "%s" finds %s first', (system, q, code) =>
    expect(found(system, q)[0]).toBe(code),
  );

  test('never offers a header', () => {
    expect(found('ICD-10-CM', 'M54.5')).toEqual(['M54.50', 'M54.59']);
  });
});
