import { describe, expect, test } from 'vitest';
import { charted } from '../../../test/support/labelledTalk';

describe('a dose', () => {
  const TAKEN =
    'P Atenolol, 100 mg. | > 1 medication Takes atenolol 100 mg. | D Good. Any wheezing? Cold hands? Bad dreams? | P None. | D Fine.';

  test.each([
    ['P Here is the label. My mistake. It is 50.', '? Takes atenolol 100 mg.'],
    ['P My mistake, my pulse was 50.', 'Takes atenolol 100 mg.'],
    [
      'P I misspoke about the wait. It was 50 minutes.',
      'Takes atenolol 100 mg.',
    ],
    ['P My copay is 50.', 'Takes atenolol 100 mg.'],
  ])('followed by %s', (later, outcome) => {
    expect(charted(`${TAKEN} | ${later}`)[0]).toBe(outcome);
  });

  test('is not replaced by a count of tablets', () => {
    expect(
      charted(
        'P Atenolol, 100 mg. | > 1 medication Takes atenolol 100 mg. | P Actually just 1 tablet of atenolol. | > 1 medication Takes atenolol 1 tablet.',
      ),
    ).toContain('Takes atenolol 100 mg.');
  });

  test('with no drug is marked', () => {
    expect(charted('D We will go with 75 mg. | > 1 plan Start 75 mg.')).toEqual(
      ['? Start 75 mg.'],
    );
  });
});

describe('one order with two schedules', () => {
  const talk = (between: string) =>
    charted(
      `D Start Fosamax 70 mg daily, and calcium carbonate. | > 1 plan Start Fosamax 70 mg daily. | P Okay. | D ${between} The Fosamax is weekly. | > 1 plan Start Fosamax weekly.`,
    );

  test('takes the corrected one', () => {
    expect(talk('Sorry, I misspoke.')).toContain('Start Fosamax 70 mg weekly.');
  });

  test('is otherwise marked', () => {
    expect(talk('Good.')).toContain('? Start Fosamax 70 mg daily.');
  });
});

test.each([
  ["D I don't want you taking the Lasix.", ['Takes Lasix.', 'Stop Lasix.']],
  ["D I don't want you taking the Lasix at night.", ['Takes Lasix.']],
])('a drug in use, after %s', (words, outcome) => {
  expect(
    charted(`P I take Lasix. | > 1 medication Takes Lasix. | ${words}`),
  ).toEqual(outcome);
});

test('a drug that was only offered is marked', () => {
  expect(
    charted(
      "D I'd start a statin. Crestor, 10 mg. | > 1 medication Takes Crestor 10 mg.",
    ),
  ).toEqual(['? Takes Crestor 10 mg.']);
});

test('a "no" to one of two offers declines neither unasked', () => {
  expect(
    charted(
      "D I'll order a CT and an EKG. | > 1 plan Order CT and EKG. | P Count me out on that one.",
    ),
  ).toEqual(['? Order CT and EKG.']);
});

describe('another person', () => {
  test.each([
    ['P My aunt. We are very alike. Lupus at 30.', ['Aunt: lupus.']],
    ['P Gladys has lupus now.', []],
    ['P My wife has the list. Lupus, mainly.', ['History of lupus.']],
    ['P My aunt. I see her a lot. Lupus at 30.', ['History of lupus.']],
  ])('in %s', (talk, outcome) => {
    expect(
      charted(`D How are you? | ${talk} | > 1 history History of lupus.`),
    ).toEqual(outcome);
  });

  test('is the patient, when the clinician asks after them', () => {
    expect(
      charted(
        'D Does he have any conditions? | P Milo has asthma. | > 1 history History of asthma.',
      ),
    ).toEqual(['History of asthma.']);
  });

  test('is left behind when the clinician goes on', () => {
    expect(
      charted(
        'P It itches. | O Excuse me, the lab is calling about Nora Vance. | D Order an INR. | > 1 plan Order INR. | D Thanks. Okay, so this is eczema. | > 1 diagnosis [Eczema]',
      ),
    ).toEqual(['Eczema']);
  });
});

test('a marked sentence does not stand in for a red flag', () => {
  expect(
    charted('P I fainted at church. | > 1 story Fainted; denies normal sleep.'),
  ).toEqual([
    '? Fainted; denies normal sleep.',
    'States, "I fainted at church."',
  ]);
});

test('a part of the body is not its inflammation', () => {
  expect(charted('D That is just the prostate. It is a tendon.')).toEqual([]);
});

describe('a chronic condition that is brought up', () => {
  const TOLD =
    'D And the asthma? | P 3 asthma attacks this month. | > 2 story 3 asthma attacks this month.';

  test('and treated is a problem of the visit', () => {
    expect(
      charted(`${TOLD} | D Start montelukast. | > 1 plan Start montelukast.`),
    ).toContain('Asthma');
  });

  test('is not one when the drug is for something else', () => {
    expect(
      charted(`${TOLD} | D Start Colace. | > 1 plan Start Colace.`),
    ).not.toContain('Asthma');
  });
});
