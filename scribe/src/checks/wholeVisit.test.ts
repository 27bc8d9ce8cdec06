import { describe, expect, test } from 'vitest';
import { charted } from '../../../test/support/labelledTalk';

describe('an offer', () => {
  const OFFER =
    'D I recommend Crestor 10 mg daily. | > 1 plan Start Crestor 10 mg daily.';

  test.each([
    ["P I'd rather not.", 'Declined Crestor.'],
    ["P My garden is my medicine. | D It's your choice.", 'Declined Crestor.'],
    ['P I hate swallowing things.', '? Start Crestor 10 mg daily.'],
    [
      "P No thanks. | D It is worth it. | P Okay, I'll try it.",
      'Start Crestor 10 mg daily.',
    ],
    ['D Do you have a pharmacy? | P No.', 'Start Crestor 10 mg daily.'],
    ['D anything you want to ask | P nope', 'Start Crestor 10 mg daily.'],
  ])('answered %s', (reply, outcome) => {
    expect(charted(`${OFFER} | ${reply}`)).toEqual([outcome]);
  });

  test('of a test or referral can be declined too', () => {
    expect(
      charted(
        "D I'll order a CT and refer you to urology. | > 1 plan Order CT. | > 1 plan Refer to urology. | P I'll pass on both.",
      ),
    ).toEqual(['Declined CT.', 'Declined referral to urology.']);
  });
});

describe('a drug in use', () => {
  const TAKEN = 'P I take Norvasc. | > 1 medication Takes Norvasc.';

  test.each([
    ['D Say goodbye to the Norvasc.', ['Takes Norvasc.', 'Stop Norvasc.']],
    ['D The Norvasc is the culprit.', ['? Takes Norvasc.']],
    [
      "D Don't change the Norvasc. | > 1 plan Do not start Norvasc.",
      ['Takes Norvasc.', 'Continue Norvasc.'],
    ],
    ["P I'd love to quit it.", ['Takes Norvasc.']],
  ])('then %s', (talk, facts) => {
    expect(charted(`${TAKEN} | ${talk}`)).toEqual(facts);
  });

  test('is not started when the clinician reads it out', () => {
    expect(charted('D I see you take Lipitor.')).toEqual(['Takes Lipitor.']);
  });

  test('is not continued on no ground', () => {
    expect(
      charted('D So much for the Pepcid. | > 1 plan Continue Pepcid.'),
    ).toEqual(['? Continue Pepcid.']);
  });
});

describe('a later dose', () => {
  const ORDER =
    'D Start Zoloft 100 mg daily. | > 1 plan Start Zoloft 100 mg daily.';

  test('replaces the first when it is said afresh', () => {
    expect(
      charted(`${ORDER} | D That is steep for a beginner. 25 mg daily.`),
    ).toEqual(['Start Zoloft 25 mg daily.']);
  });

  test('has the schedule that was said last', () => {
    expect(
      charted(
        `${ORDER} | D I take that back, it is too often. Every other day.`,
      ),
    ).toEqual(['Start Zoloft 100 mg every other day.']);
  });

  test('leaves the first alone when it is the next step', () => {
    expect(charted(`${ORDER} | D Then 150 mg after a month.`)).toEqual([
      'Start Zoloft 100 mg daily.',
    ]);
  });
});

describe('a reaction', () => {
  test.each([
    [
      "P I'm allergic to tramadol, I get dizzy. | > 1 allergy Allergic to tramadol. | D Lots of people get that.",
      'Intolerance to tramadol (dizziness).',
    ],
    [
      "P I'm allergic to tramadol, I get dizzy. | > 1 allergy Allergic to tramadol.",
      'Allergic to tramadol.',
    ],
    [
      "P I'm allergic to tramadol, I get dizzy and wheeze. | > 1 allergy Allergic to tramadol. | D That is common.",
      'Allergic to tramadol.',
    ],
    [
      'P Put down sulfa as an allergy. | > 1 allergy Allergic to sulfa.',
      'Allergic to sulfa.',
    ],
    [
      'P After Bactrim I was one mass of hives.',
      'Possible allergy to Bactrim (hives).',
    ],
  ])('%s', (script, allergy) => {
    expect(charted(script)).toContain(allergy);
  });
});

describe('whom it is about', () => {
  test('stays with a "he" while no subject is named', () => {
    expect(
      charted(
        'D And your father? | P He is frail. Aricept every night. | > 1 medication Takes Aricept. | D Do you get a rest?',
      ),
    ).toEqual(['? Takes Aricept.']);
  });

  test('does not pass to a relative who was only mentioned', () => {
    expect(
      charted(
        'P My father is frail. Just Lipitor. | > 1 medication Takes Lipitor.',
      ),
    ).toEqual(['Takes Lipitor.']);
  });

  test.each([
    'D One second, the pharmacy. For Mr. Boyle, stop the digoxin. | > 1 plan Stop digoxin.',
    'O Sorry to bother you, the level is back. | D Stop his digoxin. | > 1 plan Stop digoxin.',
  ])('is another patient in %s', (talk) => {
    expect(charted(`P Good morning. | ${talk}`)).toEqual([]);
  });
});

describe('a side', () => {
  test('turns over at "the other one"', () => {
    expect(
      charted(
        "D Is the pain in the left knee? | > 1 reason Left knee pain. | P It's the other one.",
      ),
    ).toEqual(['Right knee pain.']);
  });

  test('is kept when it was a bare answer', () => {
    expect(charted('D Which ear is it? | P The left.')).toEqual([
      'Symptoms are in the left ear.',
    ]);
  });

  test('names a disease that could be anywhere', () => {
    expect(
      charted(
        "D The left forearm is red. | > 1 exam Left forearm red. | D That's cellulitis. | > 1 diagnosis [Cellulitis]",
      ),
    ).toContain('Left forearm cellulitis');
  });
});

test.each([
  'D How are your allergies? | P Fine on Claritin. | > 2 allergy Allergic to Claritin.',
  "D Usually I'd get an x-ray, but there is no need. | > 1 plan Order X-ray.",
])('%s is not charted', (script) => {
  expect(charted(script).join()).not.toMatch(/allergic|x-ray/i);
});

test('an examination that was only foreseen is dropped', () => {
  expect(
    charted(
      "D Next time I'll check that your lungs are clear. | > 1 exam Lungs clear.",
    ),
  ).toEqual([]);
});
