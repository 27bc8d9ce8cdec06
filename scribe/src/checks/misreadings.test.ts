import { describe, expect, test } from 'vitest';
import { charted, noteFrom } from '../../../test/support/labelledTalk';

const charts = (_title, script, facts) =>
  expect(charted(script)).toEqual(facts);

describe('other people', () => {
  test.each([
    [
      "a companion's own illness and drug are not the patient's",
      'P My mother brought me. | O I have gout. | > 1 history History of gout. | O Allopurinol, for years. | > 1 medication Takes allopurinol.',
      ['Mother: gout.'],
    ],
    [
      "a companion's bare first person is marked",
      'O I jog on weekends. | > 1 social Jogs on weekends.',
      ['? Jogs on weekends.'],
    ],
    [
      'a carer speaks for the patient',
      'O I give him Zyrtec. | > 1 medication Takes Zyrtec.',
      ['Takes Zyrtec.'],
    ],
    [
      "a named person's drug is dropped",
      "D How have you been? | P I went to see Marta. | P She's on Eliquis. | > 1 medication Takes Eliquis.",
      [],
    ],
    [
      'a call about another patient is dropped',
      "P It itches. | D That's the lab, I need to get that. | D His potassium is 6.1. | > 1 result Potassium 6.1.",
      [],
    ],
  ])('%s', charts);
});

describe('drugs', () => {
  const ACTOS = 'P I take Actos. | > 1 medication Takes Actos.';
  const STOP = 'D That one should be dropped. | > 1 plan Stop the medication.';

  test.each([
    [
      'an unnamed stop is of the only open drug',
      `${ACTOS} | ${STOP}`,
      ['Takes Actos.', 'Stop Actos.'],
    ],
    [
      'an unnamed stop marks each drug that it may mean',
      `P I take Actos and Zetia. | > 1 medication Takes Actos. | > 1 medication Takes Zetia. | ${STOP}`,
      ['? Takes Actos.', '? Takes Zetia.', '? Stop the medication.'],
    ],
    [
      'an unnamed dose is of the only drug',
      `${ACTOS} | D Go up to 30 mg. | > 1 plan Increase the dose to 30 mg.`,
      ['Takes Actos.', 'Increase Actos to 30 mg.'],
    ],
    [
      'a coined name is marked',
      'D Stay on that. | > 1 plan Continue velotrazine.',
      ['? Continue velotrazine.'],
    ],
    [
      'a prescription is no allergy, and is not also continued',
      'D Start Keflex 500 mg. | > 1 allergy Allergic to Keflex. | > 1 plan Start Keflex 500 mg. | D Keep at it. | > 1 plan Continue Keflex 500 mg.',
      ['Start Keflex 500 mg.'],
    ],
    [
      'a symptom is no allergen',
      'D Any allergies? Nausea? | P No, neither. | > 3 allergy No known allergies to nausea. | > 2 negative Denies nausea.',
      ['No known allergies.', 'Denies nausea.'],
    ],
    [
      'what is taken now was not given up',
      "P I'm on Crestor now. | > 1 medication No longer takes Crestor.",
      ['Takes Crestor.'],
    ],
    [
      'a patient on nothing starts a drug',
      'D Any medicines? | P None. | > 2 medication Takes no medications. | D Norvasc 5 mg daily. | > 1 plan Increase Norvasc to 5 mg daily.',
      ['Takes no medications.', 'Start Norvasc 5 mg daily.'],
    ],
    [
      'a schedule said once is of each drug',
      'D Start Cipro 500 mg and Flagyl 250 mg, both twice a day. | > 1 plan Start Cipro 500 mg. | > 1 plan Start Flagyl 250 mg twice daily.',
      ['Start Cipro 500 mg twice daily.', 'Start Flagyl 250 mg twice daily.'],
    ],
    [
      'a drug is continued by its form',
      'P Congestion is better with the Flonase spray. | > 1 story Congestion is better with Flonase spray. | D Stick with the spray.',
      ['Congestion is better with Flonase spray.', 'Continue Flonase spray.'],
    ],
  ])('%s', charts);
});

describe('what nobody said', () => {
  test.each([
    [
      'an impossible vital sign with no name is dropped',
      'D The reading was 61. | > 1 exam Temperature 61.',
      [],
    ],
    [
      'an impossible vital sign that was named is marked',
      'D Temperature is 61. | > 1 exam Temperature 61.',
      ['? Temperature 61.'],
    ],
    [
      'an ending is cut',
      'P The rash started Tuesday. | > 1 story Rash started Tuesday and has resolved.',
      ['Rash started Tuesday.'],
    ],
    [
      'a failure is cut',
      'P I put honey in my tea. | > 1 story Put honey in tea without relief.',
      ['Put honey in tea.'],
    ],
    [
      'a figure of speech is dropped',
      'P That noise nearly gave me a stroke. | > 1 history History of stroke.',
      [],
    ],
    [
      'a place goes with the symptom that is cut',
      'D Anything on the neck or under the arms? | P No. | > 2 negative Denies swelling on the neck or under the arms. @0.4',
      [],
    ],
  ])('%s', charts);
});

test.each([
  ["I'm 5 months along.", ['Currently 5 months pregnant.']],
  ["I'm pregnant, by the way.", ['Currently pregnant.']],
  ["I don't think I'm pregnant.", []],
  ["I'm 3 weeks along with the diet.", []],
])('a pregnancy is read from %s only if it is stated', (words, facts) => {
  expect(
    charted(`P ${words}`).filter((it) => it.startsWith('Currently')),
  ).toEqual(facts);
});

describe("a problem's side", () => {
  const TOLD =
    'P My shoulder hurts. | > 1 reason Shoulder pain. | P The pain is on the left. | > 1 story Pain is on the left.';
  const VERDICT =
    'D This is frozen shoulder. | > 1 diagnosis [Frozen shoulder]';

  test('is the one stated for the complaint', () => {
    expect(charted(`${TOLD} | ${VERDICT}`)).toContain('Left frozen shoulder');
  });

  test('is not guessed when the exam found the other', () => {
    const exam =
      'D The right deltoid is tender. | > 1 exam Right deltoid tender.';
    expect(charted(`${TOLD} | ${exam} | ${VERDICT}`)).toContain(
      'Frozen shoulder',
    );
  });
});

test.each([
  [
    'D Tender at the olecranon. | > 1 exam Tender at the olecrantin. @0.4',
    'Tender at the olecranon.',
  ],
  [
    'D Get an x-ray. | > 1 plan Order zusätzliche x-ray. @0.4',
    '? Order zusätzliche x-ray.',
  ],
  [
    'D The wound is not healing. | > 1 exam Nonhealing wound. @0.4',
    'Nonhealing wound.',
  ],
  ['P I have gout. | > 1 family Gout.', '? Gout.'],
])('%s gives %s', (script, outcome) => {
  expect(charted(script)).toEqual([outcome]);
});

test('a new drug is one order, though its class and duration were said apart', () => {
  const note = noteFrom(`D I'll start antibiotics.
    > 1 plan Start antibiotics for the skin.
    D Start Keflex 500 mg.
    > 1 plan Start Keflex 500 mg.
    D Continue the Keflex for 10 days.
    > 1 plan Continue Keflex for 10 days.`);
  expect(note.assessmentPlan).toBe('• Start Keflex 500 mg for 10 days.');
});

test('a follow-up that says nothing gives way to one that does', () => {
  expect(
    charted(
      "D We'll follow up to see how it goes. | > 1 plan Follow up to check progress. | D See me in 2 weeks. | > 1 plan Follow up in 2 weeks.",
    ),
  ).toEqual(['Follow up in 2 weeks.']);
});

test.each([
  ['D Show me the MRI. | > 1 result MRI normal.', []],
  ['D So, Mom, he has croup. | > 1 diagnosis [Croup]', ['Croup']],
  [
    'D LDL is 130, it was 110. | > 1 result LDL 130, down from 110.',
    ['? LDL 130, down from 110.'],
  ],
  [
    'D LDL is 130, it was 110. | > 1 result LDL 130, up from 110.',
    ['LDL 130, up from 110.'],
  ],
  ['D How long have you smoked? | P 30 years. | > 1 story 30-year-old.', []],
  [
    "D Start Zocor, that's simvastatin, 20 mg. | > 1 plan Start Zocor 20 mg.",
    ['Start Zocor 20 mg.'],
  ],
  [
    'D You have sciatica on both sides. | > 1 diagnosis [Sciatica] Both sides.',
    ['Bilateral sciatica'],
  ],
])('%s gives %j', (script, facts) => {
  expect(charted(script)).toEqual(facts);
});
