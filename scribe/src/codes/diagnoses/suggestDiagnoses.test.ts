import { describe, expect, test } from 'vitest';
import { noteFrom } from '../../../../test/support/labelledTalk';
import { codesOf, reviewOf, verbatim } from '../../../../test/support/reviewed';

const coded = (...rows) => codesOf('diagnosis', verbatim(...rows));
const named = (...names) =>
  coded(...names.map((name) => `diagnosis [${name}]`));

test.each([
  ['High blood pressure', 'I10'],
  ['Poorly controlled type two diabetes', 'E11.65'],
  ['CKD stage 3b', 'N18.32'],
  ['COPD flare', 'J44.1'],
  ['Migraine without aura', 'G43.009'],
  ['Left tennis elbow', 'M77.12'],
  ['Arthritis of both knees', 'M17.0'],
  ['Broken right collarbone', 'S42.001A'],
  ['Healing left ankle sprain', 'S93.402D'],
  ['Cut on the left forearm', 'S51.812A'],
  ['Low testosterone', 'E29.1'],
  ['Pulmonary hypertension', 'I27.20'],
])('%s is %s', (name, code) => expect(named(name)).toEqual([code]));

test('a heart attack that the plan looks back on is old, and a new one is not', () => {
  const told = [
    'history Heart attack 6 months ago.',
    'diagnosis [Heart attack]',
  ];
  expect(
    coded(
      ...told,
      'plan [Heart attack] Refer to cardiac rehab after the heart attack.',
    ),
  ).toContain('I25.2');
  expect(coded(...told)).toContain('I21.9');
});

test('both sides take two codes where no one code says so', () => {
  expect(named('Bilateral Achilles tendinitis')).toEqual(['M76.61', 'M76.62']);
});

test("the code is the one in force on the visit's date", () => {
  const script = verbatim('diagnosis [Left plantar fasciitis]');
  const on = (date) => codesOf('diagnosis', script, { date });
  expect([on('2026-09-30'), on('2026-10-01')]).toEqual([
    ['M72.2'],
    ['M67.A02'],
  ]);
});

describe('detail that the heading lacks', () => {
  test('is taken from the talk that it cites', () => {
    expect(
      coded('D You have moderate persistent asthma.', '> 1 diagnosis [Asthma]'),
    ).toEqual(['J45.40']);
  });

  test('is not taken from what was denied', () => {
    expect(
      coded('D This is asthma, but not a flare.', '> 1 diagnosis [Asthma]'),
    ).toEqual(['J45.909']);
  });

  test('is not taken from a denial that was typed in two words', () => {
    expect(
      coded(
        "D This is asthma, and I do n't see a flare.",
        '> 1 diagnosis [Asthma]',
      ),
    ).toEqual(['J45.909']);
  });

  test('may be a side from the complaint, but not that of another part', () => {
    expect(coded('reason Right knee pain.', 'diagnosis [MCL sprain]')).toEqual([
      'S83.411A',
    ]);
    expect(
      coded('story Left shoulder is sore.', 'diagnosis [Ankle sprain]'),
    ).toEqual(['S93.409A']);
  });

  test('may be a site from the complaint, if it has only one answer', () => {
    const visit = ['reason Right shoulder pain.', 'diagnosis [Osteoarthritis]'];
    expect(coded(...visit)).toEqual(['M19.011']);
    expect(coded(...visit, 'diagnosis [Frozen shoulder]')).toContain('M19.90');
  });

  test('is asked for, and never guessed', () => {
    const [{ question }] = reviewOf(
      verbatim('diagnosis [Carpal tunnel syndrome]'),
    ).codes;
    expect(question).toMatchObject({
      text: 'Which side?',
      choices: [
        { answer: 'Right', code: 'G56.01' },
        { answer: 'Left', code: 'G56.02' },
        { answer: 'Both', code: 'G56.03' },
      ],
    });
  });
});

test.each([
  [
    ['Hypertension', 'CKD stage 4'],
    ['I12.9', 'N18.4'],
  ],
  [
    ['Hypertension', 'Chronic systolic heart failure'],
    ['I11.0', 'I50.22'],
  ],
  [['Type 2 diabetes', 'Peripheral neuropathy'], ['E11.42']],
  [['Pneumonia', 'Cough'], ['J18.9']],
  [['Resistant hypertension'], ['I10', 'I1A.0']],
])('%j combine to %j', (names, codes) =>
  expect(named(...names)).toEqual(codes),
);

describe('what the patient is not known to have', () => {
  test('a suspected condition is coded by its symptom', () => {
    expect(
      coded('reason Chest pain.', 'suspected [Angina] Probably angina.'),
    ).toEqual(['R07.9']);
  });

  test('the symptom may be named only beside the suspicion', () => {
    expect(
      coded(
        'D Your wheezing could be asthma.',
        '> 1 suspected [Asthma] Possible asthma.',
      ),
    ).toEqual(['R06.2']);
  });

  test('a disease that is only spoken of beside a finding does not replace it', () => {
    expect(
      coded(
        'D That lung nodule is benign, cancers grow.',
        '> 1 diagnosis [Lung nodule]',
      ),
    ).toEqual(['R91.1']);
  });

  test('family history other than cancer is coded once it bears on care', () => {
    const father = 'family Father: diabetes.';
    expect(coded(father)).toEqual([]);
    expect(coded(father, 'plan Order A1c given the family history.')).toEqual([
      'Z83.3',
    ]);
  });

  test("a relative's disease is family history", () => {
    expect(coded('family Father: colon cancer at age 50.')).toEqual(['Z80.0']);
  });

  test.each([
    'negative Denies chest pain.',
    'result Pregnancy test negative.',
    'result X-ray shows no pneumonia.',
    'plan Order CT to rule out appendicitis.',
    'plan Order blood tests for syphilis and hepatitis C.',
    'plan Call if shingles develops.',
  ])('"%s" gets no code', (row) => expect(coded(row)).toEqual([]));

  test('a marked sentence feeds no code', () => {
    expect(coded('D Everything looks fine.', '> 1 diagnosis [Gout]')).toEqual(
      [],
    );
  });
});

describe('"I think you have"', () => {
  const SAID = 'I think you have an ankle sprain.';
  const told = ({
    said = SAID,
    written = 'Likely ankle sprain.',
    plan = 'Advised ice.',
  }) => {
    const script = verbatim(
      'reason Left ankle pain.',
      `D ${said}`,
      `> 1 suspected [Ankle sprain] ${written}`,
      `plan [Ankle sprain] ${plan}`,
    );
    const { assessmentPlan, problems } = noteFrom(script);
    const [{ code, warning }] = reviewOf(script).codes;
    const isHedged = /likely|suspected|possible/i.test(assessmentPlan);
    return { isHedged, problems, code, warning };
  };

  test('tells a diagnosis, in the note, the list and the codes', () => {
    expect(told({})).toEqual({
      isHedged: false,
      problems: ['Left ankle sprain'],
      code: 'S93.402A',
    });
  });

  test.each([
    { said: 'I think you have probably an ankle sprain.' },
    { said: 'I think you may have an ankle sprain.' },
    { said: 'I think you have an ankle sprain but it could be worse.' },
    { said: 'This is consistent with an ankle sprain.' },
    { plan: 'Order MRI to confirm.' },
    { plan: 'Follow up in 2 weeks.' },
    { written: 'Ankle sprain is likely.' },
    { written: 'Findings are consistent with ankle sprain.' },
  ])('stays hedged, unlisted and uncoded with %j', (visit) =>
    expect(told(visit)).toMatchObject({
      isHedged: true,
      problems: ['Left ankle pain'],
      code: 'M25.572',
    }),
  );

  test('is no diagnosis after "I don\'t think"', () => {
    const said = "I don't think you have an ankle sprain.";

    expect(told({ said }).code).toBe('M25.572');
  });
});

test.each([
  ['depression', ['M10.9', 'F32.A']],
  ['stroke risk', ['M10.9']],
  ["wife's depression", ['M10.9']],
])('a plan "for your %s" with no heading gives %j', (name, codes) => {
  expect(
    coded(
      'diagnosis [Gout]',
      `D For your ${name}, start walking daily.`,
      '> 1 plan Advised walking daily.',
    ),
  ).toEqual(codes);
});

test('a history is coded only if the plan takes it up', () => {
  const visit = ['history History of asthma.', 'diagnosis [Gout]'];
  expect(coded(...visit)).toEqual(['M10.9']);
  expect(coded(...visit, 'plan Refill albuterol for asthma.')).toEqual([
    'M10.9',
    'J45.909',
  ]);
});

test('a diagnosis that a result confirms is coded', () => {
  const { codes } = reviewOf(verbatim('result Ultrasound shows gallstones.'));
  expect(codes).toMatchObject([{ code: 'K80.20' }]);
});

test('long-term drugs and true drug allergies take their status codes', () => {
  expect(
    coded(
      'medication Takes Lantus 20 units nightly.',
      'allergy Allergic to sulfa (hives).',
      'allergy Intolerance to codeine (nausea).',
      'diagnosis [Type 2 diabetes]',
    ),
  ).toEqual(['E11.9', 'Z79.4', 'Z88.2']);
});

test('codes that exclude each other are warned of, and both kept', () => {
  const script = verbatim(
    'diagnosis [Bipolar disorder]',
    'diagnosis [Major depression]',
  );
  expect(reviewOf(script).codes).toMatchObject([
    { code: 'F31.9', conflict: expect.stringContaining('F32.9') },
    { code: 'F32.9', conflict: expect.stringContaining('F31.9') },
  ]);
});
