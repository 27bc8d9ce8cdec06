import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { survivesMutations } from '../../../test/support/mutations';
import { writeBrief } from './brief';
import { EMPTY_CHART } from './chart';
import { drugLabel } from './drugNames';
import { stepsOf } from './lastPlan';
import { shortName, wordsOf } from './wording';

const TODAY = '2027-01-07';

const entry = (text, date = '2020-05-01') => ({
  text,
  date,
  source: `X/${text}`,
});
const problem = (...what) => ({ ...entry(...what), icd10: [], ongoing: true });
const drug = (...what) => ({ ...entry(...what), treats: [], validUntil: null });
const allergy = (text, ...reactions) => ({ ...entry(text), reactions });
const visit = (setting, ...what) => ({ ...entry(...what), setting });
const result = (text, value, date, more) => ({
  ...entry(text, date),
  source: `Observation/${text}-${date}`,
  values: [value].flat(),
  loinc: [],
  ...more,
});
const person = (birthDate, sex) => ({ birthDate, sex, source: 'Patient/p' });

const brief = (parts, before) =>
  writeBrief({ ...EMPTY_CHART, ...parts }, TODAY, before);
const tasks = (parts) =>
  brief(parts).checklist.map(({ priority, text }) => `${priority} ${text}`);
const SEEN = [visit('office', 'Check-up', '2026-11-12')];

describe('the summary', () => {
  test('gives dated facts in the order that a clinician needs them', () => {
    const { summary } = brief({
      patient: person('1968-03-14', 'male'),
      reason: entry('Cough'),
      allergies: [allergy('Mold (organism)'), allergy('Penicillin V', 'Wheal')],
      encounters: [visit('emergency', 'Chest pain', '2026-12-20'), ...SEEN],
      plans: [
        entry(
          '1. Hypertension\nAbove goal.\n• Start lisinopril.',
          '2026-11-12',
        ),
      ],
      results: [
        result('BP', [152, 94], '2026-11-12'),
        result('Sodium', 140, '2026-11-12'),
        result('BP', [141, 90], '2026-05-02'),
      ],
      problems: [problem('Essential hypertension (disorder)', '2015')],
      medications: [
        drug('lisinopril 10 MG Oral Tablet', '2026-11-12'),
        drug('Melatonin', null),
      ],
    });
    expect(summary.split('\n')).toEqual([
      '58-year-old male; reason for visit: Cough.',
      'Allergies (2020): Penicillin V (hives); Mold.',
      'Acute care: ED visit (20 Dec 2026, Chest pain).',
      'Last seen: 12 Nov 2026 (Check-up).',
      'Last plan: Start lisinopril (Nov 2026).',
      'Results: BP 152/94 (Nov 2026, up from 141/90).',
      'Problems: Hypertension (2015) on lisinopril 10 mg (2026).',
      'Other medications: Melatonin (undated).',
    ]);
  });

  test('tells "not in chart" from "could not load"', () => {
    expect(brief({}).summary).toContain('Allergies: Not in chart.');
    const gaps = { allergies: 'unavailable', results: 'unavailable' };
    const { summary } = brief({ gaps });
    expect(summary).toContain('Allergies: Could not load.');
    expect(summary).toContain('Could not load: Results.');
    expect(tasks({ gaps })).toEqual(['1 Ask about allergies']);
  });

  test('leaves out what is clerical, long past or superseded', () => {
    const problems = [
      problem('Acute bronchitis (disorder)', '2026-12-28'),
      problem('Chronic kidney disease stage 3', '2024'),
      ...[
        'Chronic kidney disease stage 2',
        'Full-time employment (finding)',
        'Normal pregnancy',
        'Viral sinusitis',
        'Prediabetes',
        'Diabetes mellitus type 2',
      ].map((text) => problem(text)),
    ];
    expect(brief({ problems }).summary).toContain(
      'Problems: CKD stage 3 (2024); Type 2 diabetes (2020); Acute bronchitis (2026).',
    );
  });

  test('drops social findings, then doses, before a real problem', () => {
    const many = (make, name) =>
      Array.from({ length: 20 }, (_, n) => make(name.replace('#', `${n}x`)));
    const { summary } = brief({
      problems: [
        problem('Stress (finding)', TODAY),
        ...many(problem, 'Rare syndrome-#'),
      ],
      medications: many(drug, 'Remedy-# 10 mg twice daily'),
      allergies: many(allergy, 'Pollen kind-#'),
    });
    expect(summary.match(/Rare syndrome|Remedy|Pollen/g)).toHaveLength(60);
    expect(summary).not.toContain('10 mg');
  });

  test('is never over 150 words, and keeps every allergy', () => {
    const texts = (maxLength, maxCount) =>
      fc.array(fc.lorem({ maxCount }), { maxLength, size: 'max' });
    fc.assert(
      fc.property(texts(25, 2), texts(80, 30), texts(40, 30), (a, p, m) => {
        const { summary } = brief({
          patient: person('1950-01-01', 'female'),
          reason: entry(p.join(' ') || 'Review'),
          allergies: a.map((text) => allergy(text)),
          problems: p.map((text) => problem(text)),
          medications: m.map((text) => drug(text)),
          orders: m.map((text) => entry(text)),
        });
        expect(wordsOf(summary).length).toBeLessThanOrEqual(150);
        for (const text of a) expect(summary).toContain(shortName(text));
      }),
      { seed: 7, numRuns: 25 },
    );
  });

  test("trusts the laboratory's flag, and judges no value in a strange unit", () => {
    const results = [
      result('Creatinine', 88, TODAY, { unit: 'umol/L' }),
      result('Glucose', 500, TODAY, { loinc: ['5792-7'] }),
      result('TSH', 4.9, TODAY, { flag: 'normal' }),
      result('Ferritin', 6, TODAY, { unit: 'ng/mL', flag: 'abnormal' }),
    ];
    expect(brief({ results }).summary).toContain(
      'Results: Ferritin 6 ng/mL (Jan 2027).',
    );
  });
});

describe('the checklist', () => {
  test('is not padded', () => {
    expect(
      tasks({ encounters: SEEN, results: [result('A1c', 5.2, TODAY)] }),
    ).toEqual([]);
  });

  test('puts safety first, then today, then prevention', () => {
    expect(
      tasks({
        patient: person('1996-01-01', 'male'),
        reason: entry('Knee pain'),
        encounters: [visit('inpatient', 'DVT', '2026-12-20'), ...SEEN],
        medications: [drug('Warfarin 5 mg'), drug('Naproxen 500 mg')],
        results: [result('INR', 4.8, '2027-01-04')],
        orders: [entry('Hematology referral')],
        procedures: [entry('Depression screening', TODAY)],
        vaccines: [entry('Tdap')],
      }),
    ).toEqual([
      '1 Address the INR result',
      '1 Reconcile medications after discharge',
      '1 Review Warfarin and Naproxen',
      '2 Address: Knee pain',
      '2 Follow up: Hematology referral',
      '3 Offer vaccines: influenza',
    ]);
  });

  test('raises a known abnormality only if it worsened and no plan names it', () => {
    const chart = (before, plan = 'Continue as before.') => ({
      encounters: SEEN,
      problems: [problem('CKD stage 3')],
      plans: [entry(plan, '2026-11-12')],
      results: [
        result('Creatinine', 2.6, '2026-11-12'),
        result('Creatinine', before, '2026-05-01'),
      ],
    });
    expect(tasks(chart(2.5))).toEqual([]);
    expect(tasks(chart(1.5))).toEqual(['1 Review abnormal results']);
    expect(tasks(chart(1.5, 'Creatinine rose with contrast.'))).toEqual([]);
  });

  test('keeps a loop open until a later result closes it', () => {
    const plans = [entry('Order A1c in 3 months.', '2026-09-01')];
    expect(tasks({ plans })).toEqual([
      '2 Check the outcome: Order A1c in 3 months',
    ]);
    const results = [result('Hemoglobin A1c', 5.4, '2026-12-01')];
    expect(tasks({ plans, results })).toEqual([]);
  });

  test('asks for a renewal when a prescription is running out', () => {
    const until = (validUntil) => ({
      medications: [{ ...drug('Melatonin'), validUntil }],
    });
    expect(tasks(until('2027-01-20'))).toEqual(['2 Renew prescriptions']);
    expect(tasks(until('2027-06-01'))).toEqual([]);
  });

  test('offers screening only where it applies and the chart can tell', () => {
    const offered = (parts) =>
      tasks({ patient: person('1976-01-01', 'female'), ...parts }).join();
    expect(offered({})).toMatch(/colorectal screening, mammogram, cervical/);
    const procedures = [
      entry('Colonoscopy'),
      entry('Mammography'),
      entry('Hysterectomy'),
    ];
    expect(offered({ procedures })).toMatch(/Offer: mammogram, depression/);
    expect(offered({ gaps: { procedures: 'unavailable' } })).toBe('');
  });

  test('stops at ten, and a tick survives a rebuild', () => {
    const orders = Array.from({ length: 14 }, (_, n) => entry(`Test ${n}`));
    const first = brief({ orders }).checklist;
    expect(first).toHaveLength(10);
    const ticked = [{ ...first[1], done: true }];
    const again = brief({ orders, reason: entry('Rash') }, ticked).checklist;
    expect(again.filter(({ done }) => done)).toEqual(ticked);
  });
});

const DRUGS = [
  [
    '24 HR metoprolol succinate 100 MG Extended Release Oral Tablet',
    'metoprolol succinate 100 mg',
  ],
  [
    'Amoxicillin 875 MG / Clavulanate 125 MG Oral Tablet [Augmentin]',
    'amoxicillin/clavulanate 875/125 mg',
  ],
  [
    'NDA020503 200 ACTUAT Albuterol 0.09 MG/ACTUAT Metered Dose Inhaler',
    'albuterol',
  ],
  ['Levothyroxine Sodium 0.075 MG Oral Tablet', 'levothyroxine 0.075 mg'],
  ['ferrous sulfate 325 MG Oral Tablet', 'ferrous sulfate 325 mg'],
  [
    '{28 (norethindrone 0.35 MG Oral Tablet) } Pack [Camila 28 Day]',
    'Camila 28 Day',
  ],
  ['Metformin 500 mg twice daily', 'Metformin 500 mg twice daily'],
];

test.each(DRUGS)('"%s" is shown as "%s"', (text, shown) => {
  expect(drugLabel(text).withDose).toBe(shown);
});

test('any text from a chart can be read as a drug, a term or a plan', async () => {
  const samples = [
    ...DRUGS.map(([text]) => text),
    '1. Gout\n• Order uric acid.',
  ];
  const { refused } = await survivesMutations(samples, (text) => [
    drugLabel(text),
    shortName(text),
    stepsOf(entry(text)),
  ]);
  expect(refused).toBe(0);
});
