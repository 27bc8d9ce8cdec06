import { describe, expect, it } from 'vitest';
import { charted, noteFrom } from '../../../test/support/labelledTalk';

const problemsOf = (script: string) =>
  noteFrom(script.replaceAll(' | ', '\n')).problems;

describe('the side of a problem', () => {
  const diagnosed =
    'D That is bursitis of the left hip. | > 1 diagnosis [Left hip bursitis]';

  it.each([
    "O That's her right, doctor. | D So it is.",
    "P No, it's the right. | D Thank you.",
    'D We will inject it. | P Okay. | D Sorry, I meant the right hip.',
    'P You mean the right. | D I do, I had it backwards.',
    "P Wrong side. It's my right hip. | D Noted.",
  ])('follows a later correction: %s', (talk) => {
    expect(problemsOf(`${diagnosed} | ${talk}`)).toEqual([
      'Right hip bursitis',
    ]);
  });

  it.each([
    'P Which side do I sleep on? | D The right.',
    "P Does the other need a look too? | D No, it's the left.",
    "D Which hand do you write with? | P Actually, it's the right.",
    "P My knee aches. | D Which? | P No idea why, but it's the right.",
    'P Sorry, the right hip is fine.',
    "D Wait, that's my right. | P Yes.",
    "P Actually, it's the right too.",
    "D Which hip did you have replaced? | P Actually, it's the right.",
    "D We will inject it today, and you can rest it after that. | P My mom had a hip replaced. | P Actually, it's her right hip.",
    "D We will inject it today, and you can rest it after that. | P I broke a hip as a kid. | P No, wait. It's the right hip I broke. | > 2 history Right hip fracture as a child.",
  ])('stands through other talk of sides: %s', (talk) => {
    expect(problemsOf(`${diagnosed} | ${talk}`)).toEqual(['Left hip bursitis']);
  });

  it('moves a complaint off the side that was found normal, and leaves that finding', () => {
    expect(
      charted(
        "O The chart says right ankle swelling. | > 1 reason Right ankle swelling. | D The right ankle looks normal. | > 1 exam Right ankle normal. | D It's over here, on the left.",
      ),
    ).toEqual(['Left ankle swelling.', 'Right ankle normal.']);
  });

  it('names a bare problem for the part that was pointed out', () => {
    expect(
      problemsOf(
        "P I hurt this elbow. | D So it's the left. | D That's a contusion. | > 1 diagnosis [Contusion]",
      ),
    ).toEqual(['Left elbow contusion']);
  });
});

describe('a problem that the writer did not name', () => {
  const plan = 'D Rest and fluids. | > 1 plan Advised rest and fluids.';

  it.each([
    ['Your COVID test is positive.', ['COVID']],
    ['The swab came back positive for flu B.', ['Flu B']],
    ['The scan shows a small kidney stone.', ['Small kidney stone']],
    ['If the strep test is positive, I will call.', []],
    ['Your son tested positive for strep.', []],
    ['You were positive for COVID last year.', []],
    ['The scan shows no stone.', []],
    ['Your hepatitis B antibody is positive.', []],
    ['The MRI shows a good prognosis.', []],
    ['The x-ray shows your fracture has healed.', []],
    ['The x-ray shows an old fracture.', []],
    ['The x-ray shows a possible fracture.', []],
  ])('%s', (said, problems) => {
    expect(problemsOf(`D ${said} | ${plan}`)).toEqual(problems);
  });
});

describe("another's diagnosis", () => {
  const reported =
    'D Urgent care called it cellulitis. | > 1 diagnosis [Cellulitis] | P Yes.';

  it.each(['I see no cellulitis here.', 'I disagree.'])(
    'goes when it is overruled: %s',
    (said) => {
      expect(problemsOf(`${reported} | D ${said}`)).toEqual([]);
    },
  );

  it.each([
    'P Could it be a clot? | D The scan rules that out.',
    "P Is it bad? | D It's not that bad.",
  ])('stays when something else is denied: %s', (talk) => {
    expect(problemsOf(`${reported} | ${talk}`)).toEqual(['Cellulitis']);
  });

  it('stays when it is taken up', () => {
    expect(
      problemsOf(`${reported} | D A clot? It's not that. This is cellulitis.`),
    ).toEqual(['Cellulitis']);
  });
});

describe('how a problem stands', () => {
  it.each([
    ['Your diabetes is out of control.', 'Not controlled.'],
    ['Your diabetes was uncontrolled, and is great now.', 'Under control.'],
    ["Your diabetes isn't under control.", 'Not controlled.'],
    [
      'Your diabetes was out of control, and is under control now.',
      'Under control.',
    ],
  ])('%s', (said, status) => {
    expect(
      charted(`D ${said} | > 1 diagnosis [Diabetes] Under control.`),
    ).toEqual([status]);
  });
});

describe('a visit whose problem no finding names', () => {
  const plan = 'D Use the cream. | > 1 plan Advised the cream.';

  it.each([
    [
      'D Scaly patches, plaque psoriasis. | > 1 exam Scaly patches of psoriasis.',
      ['Psoriasis'],
    ],
    ['D No psoriasis here. | > 1 exam No psoriasis.', []],
    [
      'P My mother has psoriasis. | > 1 family Mother: psoriasis. | D The psoriasis may be inherited.',
      [],
    ],
    [
      'P I take metformin. | > 1 medication Metformin. | D That is the diabetes drug.',
      [],
    ],
    [
      'P I sliced my left thumb. | > 1 story Sliced the left thumb. | D I put in 3 stitches. | > 1 plan Placed 3 stitches.',
      ['Left thumb laceration'],
    ],
    [
      'P I cut my chin and bruised my left knee. | > 1 story Cut the chin and bruised the left knee. | D I put in 3 stitches. | > 1 plan Placed 3 stitches.',
      [],
    ],
    [
      'D This is contact dermatitis. | > 1 plan [Contact dermatitis] Discussed contact dermatitis.',
      ['Contact dermatitis'],
    ],
    [
      'D Maybe this is contact dermatitis. | > 1 plan [Contact dermatitis] Discussed contact dermatitis.',
      [],
    ],
    [
      'D This is diabetes prevention. | > 1 plan [Diabetes] Discussed diabetes prevention.',
      [],
    ],
  ])('%s', (talk, problems) => {
    expect(problemsOf(`${talk} | ${plan}`)).toEqual(problems);
  });
});
