import { describe, expect, it } from 'vitest';
import { survivesMutations } from '../../../test/support/mutations';
import { readClauses } from './instruction';
import { sectionKinds, understandSection } from './understandSection';

const read = (title: string, instruction = '') =>
  understandSection({ title, instruction });

describe('what a section collects', () => {
  it.each([
    ['MEDS / Allergies:', '', 'medications allergies'],
    ['A/P', '', 'diagnoses reasoning plan'],
    ['O/E', '', 'exam'],
    ['Immunisations', '', 'immunizations'],
    ['Past medical, family & social hx', '', 'history family social'],
    ['Imaging results', '', 'imaging'],
    ['Lab orders', '', 'orders'],
    ['Labs and referrals', '', 'orders referrals'],
    ['Diet advice', '', 'advice'],
    ['Review of imaging', '', 'imaging'],
    ['Sleep assessment', '', 'sleep'],
    ['Known problems', '', 'history'],
    ['Main problem', '', 'reason'],
    ['Family diagnoses', '', 'family'],
    ['Which tests are needed?', '', 'orders'],
    ['Obstetrical', '', 'obstetric'],
    ['Medication orders', '', 'prescriptions'],
    ['Other illnesses', '', 'history'],
    ['Hx', 'Past illnesses and operations', 'history'],
    ['Investigations', 'Tests ordered today', 'orders'],
    ['Medications', 'Started, stopped or changed today', 'prescriptions'],
    ['Plan', 'Medications, tests and referrals', 'plan'],
    ['Allergies', 'List the drug and the reaction', 'allergies'],
    ['Fam Hx', 'Conditions in parents, such as heart disease', 'family'],
    ['Exam', 'Heart and lungs only', 'heartExam lungExam'],
    ['HPI', 'Do not list medications.', 'reason story negatives'],
    ['Objective', 'Results go under Data.', 'exam'],
    ['Box 3', 'What the patient currently takes', 'medications'],
  ])('%s: %j', (title, instruction, topics) => {
    expect(read(title, instruction)).toMatchObject({
      topics: topics.split(' '),
      unfollowed: [],
    });
  });

  it('falls back on what mentions its title', () => {
    expect(read('Diabetes')).toMatchObject({
      topics: [],
      mentioning: ['diabetes'],
    });
  });

  it("gives way to the clinician's choice", () => {
    const override = { topics: ['sleep' as const], layout: 'brief' as const };
    expect(
      understandSection({ title: 'Plan', instruction: 'Bullets', override }),
    ).toMatchObject(override);
  });

  it('tells the kinds of fact that it is meant for', () => {
    expect(sectionKinds({ title: 'Vitals and labs', instruction: '' })).toEqual(
      ['exam', 'result'],
    );
  });
});

describe('how a section is laid out', () => {
  it.each([
    ['', 'byProblem'],
    ['Use bullet points', 'list'],
    ['One item per line', 'list'],
    ['No bullets, please', 'paragraph'],
    ['A numbered list by problem', 'byProblem'],
    ['Keep it to one sentence', 'brief'],
  ])('%j', (instruction, layout) => {
    expect(read('Plan', instruction)).toMatchObject({ layout, unfollowed: [] });
  });

  it.each([
    'Always write: Reviewed allergies with ***.',
    'Say “Reviewed allergies with ***.”',
  ])('as fixed text for %j', (instruction) => {
    expect(read('Consent', instruction)).toMatchObject({
      layout: 'fixed',
      fixedText: 'Reviewed allergies with ***.',
      topics: [],
    });
  });
});

it.each([
  'Calculate the BMI.',
  'Write it in Spanish.',
  'If not examined, write that all is normal.',
  'Make it sparkle.',
])('says that it cannot follow %j', (sentence) => {
  expect(read('Exam', `As a list. ${sentence}`)).toMatchObject({
    topics: ['exam'],
    layout: 'list',
    unfollowed: [sentence],
  });
});

it('takes a damaged instruction apart without failing', async () => {
  await survivesMutations(['Labs (e.g. A1c), listed; no CT.'], readClauses);
});
