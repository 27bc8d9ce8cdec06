import { describe, expect, it } from 'vitest';
import { charted } from '../../../test/support/labelledTalk';

const BACKED = { unfit: 0.03, harmful: 0.02, key: 0.5 };
const DOUBTED = { unfit: 0.6, harmful: 0.8, key: 0.9 };

describe('an answer that is put indirectly', () => {
  it.each([
    ['Far from it, I ran today.', 2, ['Denies dizziness.']],
    ['Dizziness I always watch for. Not once.', 3, ['Denies dizziness.']],
    ['Knock on wood.', 2, ['Denies dizziness.']],
    ['I climb ladders for a living.', 2, ['? Denies dizziness.']],
    ["Terrible dizziness. I can't stand.", 3, ['? Denies dizziness.']],
    ['Can you sign my form?', 2, []],
  ])('reads "%s"', (reply, cited, facts) => {
    const talk = `D Any dizziness? | P ${reply} | > ${cited} negative Denies dizziness.`;
    expect(charted(talk, BACKED)).toEqual(facts);
  });

  it.each(['Yes, a little.', 'I had dizziness on Monday. Not since.'])(
    'takes "%s" for no denial',
    (reply) => {
      const cited = reply.split('. ').length + 1;
      const talk = `D Any dizziness? | P ${reply} | > ${cited} negative Denies dizziness.`;
      expect(charted(talk, BACKED)).not.toContain('Denies dizziness.');
    },
  );

  it('adds the denial that closes a reply', () => {
    expect(
      charted('D Any vomiting? | P I keep a bowl by the bed. Not once.'),
    ).toEqual(['Denies vomiting.']);
  });

  it('takes a stressed "not a bit" for no denial', () => {
    expect(
      charted(
        "D Any swelling? | P Both ankles. The socks haven't helped. Not a bit.",
      ),
    ).toEqual([]);
  });

  it.each([
    ['Goodness. No, never.', false],
    ["Twice. No, that's all.", true],
    ['No, no spots.', true],
  ])('reads an echo before "%s"', (reply, isKept) => {
    const talk = `D Any rash or vomiting? | P Vomiting. | > 1 story Reports vomiting. | P ${reply}`;
    expect(charted(talk).includes('Reports vomiting.')).toBe(isKept);
  });

  it.each([
    "I didn't, um, sleep at all.",
    'I thought it was, you know, heartburn.',
    'The ER said it was a false alarm.',
  ])('keeps a symptom before "%s"', (next) => {
    expect(
      charted(`P I had chest pain. | > 1 story Had chest pain. | P ${next}`),
    ).toEqual(['Had chest pain.']);
  });

  it('drops a symptom that is taken back', () => {
    expect(
      charted(
        "P I passed out at work. | > 1 story Passed out at work. | P Well, I didn't, I only sat down.",
      ),
    ).toEqual([]);
  });
});

describe('the reaction of an allergy', () => {
  it.each([
    [
      "P I'm allergic to Bactrim. My lips swelled up. | > 2 allergy Allergic to Bactrim (thinning). @0.2",
      ['Allergic to Bactrim (swelling).'],
    ],
    [
      "P I'm allergic to Bactrim. | > 1 allergy Allergic to Bactrim (fainting). @0.2 | D What brings you in? | P I have a rash.",
      ['Allergic to Bactrim.'],
    ],
    [
      "P I'm allergic to latex, I get hives. | D And tramadol? | P It made me queasy. | > 2 allergy Intolerance to tramadol (hives). @0.3",
      ['Intolerance to tramadol (nausea).'],
    ],
    [
      'P Penicillin. | D And how bad was it? | P Anaphylaxis. | > 3 allergy Allergic to penicillin (anaphylaxis). @0.4',
      ['Allergic to penicillin (anaphylaxis).'],
    ],
    [
      "D We use lidocaine for this. | P I'm allergic to lidocaine. | > 1 allergy Allergic to lidocaine. @0.4",
      ['Allergic to lidocaine.'],
    ],
    ['D What does Benadryl do for your allergies? | P It stops the hives.', []],
    [
      "D Any medicines you can't take? | P Naproxen.",
      ['Intolerance to naproxen.'],
    ],
  ])('follows the talk in %s', (talk, facts) => {
    expect(
      charted(talk, DOUBTED).filter((it) => /allerg|intol/i.test(it)),
    ).toEqual(facts);
  });

  it.each([
    ['Sesame allergy.', 'Allergic to sesame.'],
    ['Resolved egg allergy.', 'Resolved egg allergy.'],
    ['Seasonal allergy.', 'Seasonal allergy.'],
  ])('files "%s"', (written, fact) => {
    expect(charted(`P I have a ${written} | > 1 history ${written}`)).toEqual([
      fact,
    ]);
  });
});

describe('values', () => {
  it.each([
    [
      'D Your A1c is 6.1. At 79 that is tight. | > 2 result A1c 79.',
      'A1c 6.1.',
    ],
    [
      'D Potassium is 3.1, so take 20 of it daily. | > 1 plan Start potassium 20 daily.',
      'Start potassium 20 daily.',
    ],
    [
      'D Your pressure is 58/30. | > 1 exam Blood pressure 58/30.',
      'Blood pressure 58/30.',
    ],
    [
      "D Any contractions? | P No. | D Baby's heart rate is 150. | > 1 exam Heart rate 150.",
      'Fetal heart rate 150.',
    ],
    [
      "D The baby's heart rate is 150. | > 1 exam Heart rate 150.",
      'Heart rate 150.',
    ],
    [
      'D Your pressure was 160/90 last visit. | > 1 exam Blood pressure 160/90.',
      'Blood pressure 160/90 last visit.',
    ],
    [
      'D Weight was 180 versus 190 last visit. | > 1 exam Weight 180.',
      'Weight 180.',
    ],
  ])('reads %s', (talk, fact) => {
    expect(charted(talk)).toContain(fact);
  });
});

describe('a pregnancy', () => {
  it.each([
    ["P I'm 14 weeks along.", true],
    ["P I saw my midwife today. I'm 20 weeks now.", true],
    ['P 9 weeks, due in March.', true],
    ["D So you're 12 weeks pregnant.", true],
    ["D Once you're pregnant, call me.", false],
    ["D You're 6 weeks along, so the bone is healing.", false],
    ['D When was the miscarriage? | P 10 weeks along.', false],
    ['P In my third trimester I had diabetes.', false],
    ["P We're having a baby, I'm in my second trimester.", true],
    ["P I'm 6 weeks along with the therapy.", false],
    ['P My sister is expecting. 12 weeks along.', false],
    ["P My daughter is pregnant. The baby's due in June.", false],
    ["P I'm due in March for my mammogram.", false],
    ["D How long since the surgery? | P I'm 6 weeks now.", false],
    ["D Is there a chance you're pregnant?", false],
    ["D Tell me if you're pregnant.", false],
    ["D This tells us whether you're pregnant.", false],
  ])('is heard in "%s": %s', (talk, isHeard) => {
    expect(charted(talk).some((it) => it.startsWith('Currently'))).toBe(
      isHeard,
    );
  });
});
