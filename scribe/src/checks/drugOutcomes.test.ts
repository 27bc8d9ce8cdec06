import { describe, expect, test } from 'vitest';
import { charted, noteFrom } from '../../../test/support/labelledTalk';

const listed = (script: string) =>
  noteFrom(script.replaceAll(' | ', '\n')).medications;

describe('an offer', () => {
  const OFFER =
    "D Let's start Zoloft 50 mg daily. | > 1 plan Start Zoloft 50 mg daily.";

  test.each([
    "P You can keep your pills. | D We'll hold off on it then.",
    "P How much is it? | D About 90 dollars. | P Then forget it. | D I won't send it.",
    "O We aren't putting him on that.",
    "P I won't take it. | P I'll take the one for my stomach.",
    "P Okay. | P No, I don't want it. | D There's Lexapro instead. | P Not that either. | > 2 plan Declined Lexapro.",
  ])('is declined after "%s"', (talk) => {
    expect(charted(`${OFFER} | ${talk}`)).toContain('Declined Zoloft.');
  });

  test.each([
    "P I don't want it. | D It would help. | P Oh, all right. | D Good, I'll send it.",
    "P Good, I don't want another winter like that.",
    'P Okay. | D Do you want a work note? | P No thanks.',
    "P I won't take it with wine, then.",
    "P Okay. I'd never take more than you say.",
    "P I don't use that pharmacy. | D I'll cancel that and send it to Walgreens.",
    "P I don't have any at home. | D It's over the counter, no prescription.",
  ])('stands after "%s"', (talk) => {
    expect(charted(`${OFFER} | ${talk}`)).toEqual([
      'Start Zoloft 50 mg daily.',
    ]);
  });

  test('is written as declined though the writer missed it', () => {
    expect(
      charted("D You're due for the shingles shot. | P I'll pass."),
    ).toEqual(['Declined shingles shot.']);
  });

  test('is not declined by having been done', () => {
    expect(
      charted("D You're due for the flu shot. | P No, I got it at work."),
    ).toEqual([]);
  });

  test('of two vaccines loses only the refused one', () => {
    expect(
      charted(
        "D Today it's the flu shot and the shingles shot. | > 1 plan Order flu vaccine. | > 1 plan Order shingles vaccine. | P Is that the Shingrix? | P I'm not doing it.",
      ),
    ).toEqual(['Order flu vaccine.', 'Declined shingles vaccine.']);
  });
});

describe('a drug in use', () => {
  const TAKEN =
    'P I take amlodipine 10. | > 1 medication Takes amlodipine 10. | D Your ankles are swollen.';

  test.each([
    "D I'm taking you off it.",
    'D That bottle goes in the trash.',
    'D Get rid of the old ones. | > 1 plan Stop the old medication.',
    "D We're dropping the amlodipine altogether.",
  ])('is stopped by "%s"', (talk) => {
    expect(charted(`${TAKEN} | ${talk}`)).toContain('Stop amlodipine.');
  });

  test.each([
    "D Throw those pills out if they're expired.",
    "P I've got some old pain pills at home. | D Throw those pills out.",
    "D We're dropping the amlodipine to 5.",
    "D We'll switch you to Pepcid 20 mg. | > 1 plan Start Pepcid 20 mg.",
    'D Put the amlodipine in the pill box.',
    "D I'm not refilling the amlodipine today, you have plenty.",
    'D Stop taking it on an empty stomach.',
    'D Stop taking it the morning of surgery.',
    'D Any supplements? | P A diet thing. | D Please stop taking that.',
    'D Anything else? | P Herbal capsules. | D Stop those. | > 2 plan Stop the capsules.',
    'D How much do you drink? | P A pint. | D Give up the bottle.',
    'D Anything else? | P Diet pills. | D Throw those pills out.',
    'P I take something else for cramps. | D Stop the other one. | > 1 plan Stop the other medication.',
  ])('is not stopped by "%s"', (talk) => {
    expect(charted(`${TAKEN} | ${talk}`)).not.toContain('Stop amlodipine.');
  });

  test('is marked, never stopped, by a switch within its class', () => {
    expect(
      charted(
        `${TAKEN} | D We'll switch you to losartan 50 mg. | > 1 plan Start losartan 50 mg.`,
      ),
    ).toEqual(['? Takes amlodipine 10.', 'Start losartan 50 mg.']);
  });

  test.each([
    "P I haven't taken it since breakfast.",
    "P That's what I was on in the hospital too.",
    'D Do you smoke? | P I quit and never restarted.',
    'D Wait 2 days. | > 1 plan Do not restart amlodipine for 48 hours.',
  ])('stays listed after "%s"', (talk) => {
    expect(
      listed(
        `P I take amlodipine 10. | > 1 medication Takes amlodipine 10. | ${talk}`,
      ),
    ).toEqual(['Amlodipine 10']);
  });

  test('is known by its description', () => {
    expect(
      listed(
        "P I take Ambien at bedtime and Lexapro in the morning. | > 1 medication Takes Ambien at bedtime. | > 1 medication Takes Lexapro in the morning. | D We're done with the bedtime one.",
      ),
    ).toEqual(['Lexapro in the morning']);
  });

  test('is named in "same dose" only when there is no other', () => {
    const talk =
      'P I sleep well with the Remeron. | P 15 mg, at bedtime. | D Same dose, then. | > 1 plan Continue the current dose.';
    expect(listed(talk)).toEqual(['Remeron 15 mg at bedtime']);
    expect(charted(`P I take a pressure pill. | ${talk}`)).toContain(
      'Continue the current dose.',
    );
    expect(
      listed(
        'P Should I try Ozempic? | D Stay on what you have. | > 1 plan Continue the current medication.',
      ),
    ).toEqual([]);
  });

  test('is not listed when it is not to be restarted', () => {
    expect(
      listed("D Don't ever go back on Actos. | > 1 plan Do not restart Actos."),
    ).toEqual([]);
  });

  test('takes a corrected dose that was said back', () => {
    expect(
      listed(
        "P Atenolol, 100. | > 1 medication Takes atenolol 100. | D Any dizziness? | P No. | D Any cough? | P None. | D Any swelling? | P Oh, I misread. It's 25 mg. | D 25, good.",
      ),
    ).toEqual(['Atenolol 25']);
  });
});

describe('a dose', () => {
  const TOLD = 'P Lipitor, 80. | > 1 medication Takes Lipitor 80.';

  test.each([
    ["O No, the bottle says 40. | P She's right.", 'Takes Lipitor 40.'],
    [
      'D How many are left? | P The bottle says 30. | D 30, okay.',
      'Takes Lipitor 80.',
    ],
    [
      'D What does your scale show? | P It says 180. | D 180, okay.',
      'Takes Lipitor 80.',
    ],
    ['D The label says 40.', '? Takes Lipitor 80.'],
    ['P The bottle says 40, but I take 2.', 'Takes Lipitor 80.'],
    ["D What does it cost? | P Sorry, it's 35 a month.", 'Takes Lipitor 80.'],
  ])('after "%s"', (talk, expected) => {
    expect(charted(`${TOLD} | ${talk}`)).toEqual([expected]);
  });

  test('is no price', () => {
    expect(
      charted(
        'P I take Eliquis, 90 dollars a month. | > 1 medication Takes Eliquis 90 monthly.',
      ),
    ).toEqual(['? Takes Eliquis 90 monthly.']);
  });
});
