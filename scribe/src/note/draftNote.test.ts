import { locateSentences, noteSchema, SOAP_TEMPLATE } from '@chartwren/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { labelledTalk, noteFrom } from '../../../test/support/labelledTalk';
import { draftNote } from './draftNote';

const VISIT = `
  D This is a 58-year-old man with hypertension, here for left knee pain.
  > 1 story 58-year-old male.
  > 1 history History of hypertension.
  > 1 reason Left knee pain.
  P I tried ice.
  > 1 story Tried ice.
  P The pain is sharp, and it doesn't spread.
  > 1 story Pain is sharp.
  > 1 story Pain does not radiate.
  P It all began 3 days ago, after a hike.
  > 1 story Pain began 3 days ago, after a hike.
  D How about your hypertension?
  P I check it weekly.
  > 2 story Checks it weekly.
  D Any fever or chills?
  P No.
  > 2 negative Denies fever or chills.
  D Numbness?
  P No.
  > 2 negative Denies numbness.
  P I take lisinopril 10 mg daily.
  > 1 medication Takes lisinopril 10 mg daily.
  D The knee is tender, with a small effusion. Lungs clear, no murmur.
  > 2 exam Knee is tender.
  > 2 exam Small effusion.
  > 1 exam Lungs clear.
  > 1 exam No murmur.
  D Pressure 150/90, pulse 70.
  > 1 exam Blood pressure 150/90.
  > 1 exam Pulse 70.
  D Your hypertension is not at goal, so increase lisinopril to 20 mg daily.
  > 1 diagnosis [Hypertension] Not at goal.
  > 1 plan [Hypertension] Increase lisinopril to 20 mg daily.
  D For your knee pain I'll order an MRI.
  > 1 diagnosis [Knee pain]
  > 1 plan [Knee pain] Order MRI.
  D It's probably a meniscus tear.
  > 1 suspected [Meniscus tear] Probable meniscus tear.
  D So, an MRI this week, and see me in 2 weeks.
  > 1 plan [Meniscus tear] Order MRI this week.
  > 1 plan Follow up in 2 weeks.
`;

const templateOf = (...sections) => ({
  name: 'Test',
  sections: sections.map(([title, instruction = ''], order) => ({
    key: `s${order}`,
    title,
    instruction,
    order,
  })),
});
const bodies = (note) => note.sections.map(({ body }) => body);

describe('a SOAP note', () => {
  const note = noteFrom(VISIT);
  const [subjective, objective, plan] = bodies(note);

  it('tells the history as prose, from who and why to what was tried', () => {
    expect(subjective).toContain(
      'The patient is a 58-year-old male with a past medical history significant for hypertension who presents with left knee pain ' +
        'that began 3 days ago, after a hike. The pain is sharp and does not radiate. He tried ice.\n' +
        'Regarding his hypertension, he checks it weekly.',
    );
  });

  it('merges denials into a sentence that keeps all their evidence', () => {
    expect(note.sections[0].sentences).toContainEqual(
      expect.objectContaining({
        text: 'The patient denies fever, chills or numbness.',
        evidence: [6, 7, 8, 9],
      }),
    );
  });

  it('leads the exam with vitals, then goes by system', () => {
    expect(objective.split(/\n+/)).toEqual([
      'Vitals: Blood pressure 150/90, pulse 70.',
      'Physical exam:',
      'Cardiovascular: No murmur.',
      'Respiratory: Lungs are clear.',
      'Musculoskeletal: Knee is tender. Small effusion.',
    ]);
  });

  it('heads each problem once, the main one first, with its side and certainty', () => {
    expect(plan.split(/\n+/)).toEqual([
      '1. Probable left meniscus tear',
      '• Order an MRI this week.',
      '2. Hypertension, not at goal',
      '• Increase lisinopril to 20 mg daily.',
      'Instructions:',
      '• Follow up in 2 weeks.',
    ]);
    expect(note.assessmentPlan).toBe(plan);
  });

  it('lists the symptom for a suspected problem, and the dose after the visit', () => {
    expect(note.problems).toEqual(['Left knee pain', 'Hypertension']);
    expect(note.medications).toEqual(['Lisinopril 20 mg daily']);
  });

  it('says neither "he" nor "she" when the talk gives no sex', () => {
    const [story] = bodies(
      noteFrom(VISIT.replace(' man ', ' ').replace(' male.', '.')),
    );

    expect(story).not.toMatch(/\b(?:he|she|his|her|male)\b/i);
  });

  it('does not take a sex from the writer that nobody said', () => {
    expect(bodies(noteFrom(VISIT.replace(' man ', ' ')))[0]).not.toMatch(
      /\b(?:he|male)\b/i,
    );
  });
});

it('says so when nothing was discussed, or audio was lost', () => {
  const lost = {
    speaker: 0,
    role: 'unknown',
    start: 250,
    end: 280,
    text: 'Lost',
    gap: 'lost',
  };
  const note = draftNote({
    utterances: [lost],
    findings: [],
    template: SOAP_TEMPLATE,
  });

  expect(bodies(note)).toEqual([
    'Not discussed.',
    'No exam documented.',
    'Not discussed.',
  ]);
  expect(note.notices).toEqual([
    'About 30 s of audio was lost at 4:10; what was said then is not in this note.',
  ]);
});

it('follows the layouts of a template, and offers what it has no place for', () => {
  const note = noteFrom(
    VISIT,
    templateOf(
      ['Medications'],
      ['Chief complaint'],
      ['Attestation', 'Seen with ***.'],
    ),
  );

  expect(bodies(note)).toEqual([
    expect.stringMatching(/^• Takes lisinopril 10 mg daily\./),
    'Left knee pain.',
    'Seen with ***.',
  ]);
  expect(note.omissions.map(({ fact }) => fact.text)).toEqual(
    expect.arrayContaining(['Tried ice.', 'Order MRI this week.']),
  );
  expect(note.assessmentPlan).toContain('2. Hypertension');
  expect(note.medications).toEqual(['Lisinopril 20 mg daily']);
});

it('writes a well-formed note from any findings', () => {
  const { utterances, findings } = labelledTalk(VISIT);
  const words = fc.constantFrom(
    ...VISIT.split(/\s+/),
    '(',
    ')',
    ';',
    '"',
    '$&',
    '\\',
    '',
  );
  const text = fc.array(words, { maxLength: 9 }).map((all) => all.join(' '));
  const line = fc.integer({ min: -1, max: 24 });
  const finding = fc.record({
    kind: fc.constantFrom(
      ...findings.map(({ kind }) => kind),
      'allergy',
      'family',
    ),
    text,
    problem: fc.option(text),
    first: line,
    last: line,
    corrects: fc.boolean(),
    confidence: fc.constantFrom(0, 0.2, 1),
  });
  fc.assert(
    fc.property(
      fc.array(finding, { minLength: 10, maxLength: 20 }),
      (random) => {
        const note = noteSchema.parse(
          draftNote({ utterances, findings: random, template: SOAP_TEMPLATE }),
        );

        for (const section of note.sections) {
          expect(locateSentences(section)).toHaveLength(
            section.sentences.length,
          );
          expect(
            section.sentences.every(({ evidence }) => evidence.length > 0),
          ).toBe(true);
        }
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
