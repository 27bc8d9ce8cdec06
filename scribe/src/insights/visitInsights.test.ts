import { markedSentences } from '@chartwren/core';
import { describe, expect, test } from 'vitest';
import { noteFrom } from '../../../test/support/labelledTalk';
import { reviewOf, verbatim } from '../../../test/support/reviewed';
import { NO_HISTORY } from '../history';
import { chartInsights } from './chartInsights';
import { historyFromNotes } from './noteHistory';

const FOLLOW_UP = 'plan Follow up in 3 months.';
const insightsOf = (rows, history = {}) =>
  reviewOf(verbatim(...rows), { history: { ...NO_HISTORY, ...history } })
    .insights;
const only = (severity, words) => [
  expect.objectContaining({ severity, text: expect.stringMatching(words) }),
];
const charted = (text, more) => [
  { text, date: '2024-03-02', source: 'chart', ...more },
];

test.each([
  [
    /Augmentin.*penicillin allergy \(hives\)/,
    ['allergy Allergic to penicillin (hives).', 'plan Start Augmentin.'],
  ],
  [
    /Cephalexin.*cross-react/,
    ['allergy Allergic to amoxicillin.', 'plan Start cephalexin.'],
  ],
  [
    /oxycodone.*Xanax.*respiratory/,
    ['medication Takes Xanax.', 'plan Start Percocet.'],
  ],
  [
    /Warfarin with Advil.*bleeding/,
    ['medication Takes warfarin.', 'medication Takes Advil.'],
  ],
  [
    /both contain acetaminophen/,
    ['medication Takes Tylenol 1000 mg.', 'plan Start Norco.'],
  ],
  [/both NSAIDs/, ['medication Takes Aleve.', 'plan Start meloxicam.']],
  [
    /Propranolol with asthma/,
    ['history History of asthma.', 'plan Start propranolol.'],
  ],
  [
    /Losartan with pregnancy/,
    ["P I'm 9 weeks pregnant.", 'plan Start losartan.'],
  ],
  [
    /Metformin.*eGFR 24/,
    ['result eGFR 24.', 'plan Continue metformin and recheck eGFR.'],
  ],
  [/Levothyroxine 100 mg.*maximum/, ['plan Start levothyroxine 100 mg daily.']],
  [/Methotrexate.*once weekly/, ['medication Takes methotrexate 15 mg daily.']],
  [
    /Naproxen with losartan and furosemide.*kidney/,
    [
      'medication Takes losartan.',
      'medication Takes furosemide.',
      'plan Start naproxen.',
    ],
  ],
  [
    /Naproxen with uncontrolled hypertension/,
    ['diagnosis [Uncontrolled hypertension]', 'plan Start naproxen.'],
  ],
  [
    /Yaz.*suspected DVT/,
    ['medication Takes Yaz.', 'suspected [DVT] Possible DVT.'],
  ],
  [/Codeine at age 6/, ['story 6-year-old male.', 'plan Start codeine.']],
  [/Black stools/, ['P Oh, and my stools have been black lately.', FOLLOW_UP]],
  [/Suicidal/, ["P Some days I'd be better off dead.", FOLLOW_UP]],
])('cautions %s', (words, rows) => {
  const insights = insightsOf(rows);
  expect(insights).toEqual(only('caution', words));
  expect(insights[0].evidence).not.toEqual([]);
});

test.each([
  [/Lithium needs a lithium level/, ['plan Start lithium 300 mg nightly.']],
  [/Potassium 5.9 is abnormal/, ['result Potassium 5.9.', FOLLOW_UP]],
  [
    /Lisinopril can cause a dry cough/,
    ['reason Dry cough.', 'medication Takes lisinopril.'],
  ],
  [
    /Jardiance.*cost/,
    ['P I skip the Jardiance most days because of the cost.', FOLLOW_UP],
  ],
  [/"Can I drink wine with it\?"/, ['P Can I drink wine with it?', FOLLOW_UP]],
  [/colon cancer.*colonoscopy/, ['family Father: colon cancer at age 48.']],
])('informs %s', (words, rows) =>
  expect(insightsOf(rows)).toEqual(only('info', words)),
);

test.each([
  [
    'a side effect of a related drug',
    ['allergy Intolerance to codeine (nausea).', 'plan Start oxycodone.'],
  ],
  [
    'a denied allergy',
    ['allergy Not allergic to penicillin.', 'plan Start amoxicillin.'],
  ],
  [
    'a drug that was stopped',
    [
      'medication Takes ibuprofen.',
      'plan Stop ibuprofen.',
      'plan Start Eliquis.',
    ],
  ],
  ['a cream', ['medication Takes warfarin.', 'plan Start ketoconazole cream.']],
  [
    "someone else's drug",
    ['P My wife takes warfarin.', 'plan Start ibuprofen.'],
  ],
  [
    "someone else's symptom",
    ['P My brother came over.', 'P He fainted at dinner.', FOLLOW_UP],
  ],
  [
    "a relative's condition",
    ['family Mother: asthma.', 'plan Start propranolol.'],
  ],
  [
    'a denied symptom',
    ['negative Denies chest pain or black stools.', FOLLOW_UP],
  ],
  [
    'a red flag that was taken up',
    ['story Chest pain on walking.', 'plan Order EKG.'],
  ],
  ...[
    "I've been killing myself at work.",
    "I sleep better and I don't wake up at night.",
    'I count out my pills on Sundays.',
    'She brought up my blood pressure.',
    'I put coffee grounds on my roses.',
  ].map((remark) => [remark, [`P ${remark}`, 'plan Follow up in 1 year.']]),
  [
    'a choice made at home',
    ['medication Takes Advil or Aleve.', 'plan Continue Advil.'],
  ],
  [
    'an NSAID in controlled hypertension',
    [
      'history History of hypertension.',
      'medication Takes losartan.',
      'plan Start naproxen.',
    ],
  ],
  [
    "an acquaintance's condition",
    ['P My barber had pancreatitis.', 'plan Start Ozempic.'],
  ],
  ['a choice of drugs', ['plan Start ibuprofen or naproxen.']],
  [
    'a risk that was discussed',
    [
      'medication Takes sertraline.',
      'plan Start tramadol.',
      'D With the tramadol there is a small risk of serotonin syndrome.',
    ],
  ],
])('is quiet about %s', (_, rows) => expect(insightsOf(rows)).toEqual([]));

test('shows five at most, cautions first', () => {
  const drugs = [
    'warfarin',
    'aspirin',
    'naproxen',
    'lithium',
    'Xanax',
    'oxycodone',
    'Bactrim',
    'methotrexate',
  ];
  const rows = drugs.map((drug) => `medication Takes ${drug}.`);
  const insights = insightsOf(['family Father: colon cancer.', ...rows]);
  expect(insights.map(({ severity }) => severity)).toEqual(
    Array(5).fill('caution'),
  );
});

describe('with a chart', () => {
  test('the very drug that was not tolerated is a caution', () => {
    const allergies = charted('Lisinopril (intolerance: cough)');
    expect(insightsOf(['plan Start lisinopril.'], { allergies })).toEqual(
      only('caution', /lisinopril intolerance \(cough\)/),
    );
  });

  test('an allergy that was not spoken is still heeded', () => {
    expect(
      insightsOf(['plan Start Bactrim.'], {
        allergies: charted('Sulfamethoxazole (rash)'),
      }),
    ).toEqual(only('caution', /Bactrim.*from the chart/));
  });

  test("a dose that differs from the chart's is pointed out", () => {
    const medications = charted('lisinopril 10 MG Oral Tablet');
    expect(
      insightsOf(['medication Takes lisinopril 20 mg daily.'], { medications }),
    ).toEqual(only('info', /20 mg, but the chart lists 10 mg/));
  });

  test('a charted drug that is stopped today raises nothing', () => {
    const medications = charted('warfarin sodium 5 MG Oral Tablet');
    expect(
      insightsOf(['plan Stop warfarin.', 'plan Start Eliquis.'], {
        medications,
      }),
    ).toEqual([]);
  });

  test('overdue monitoring shows before any visit, with the entry behind it', () => {
    const medications = charted('warfarin sodium 5 MG Oral Tablet');
    const results = charted('INR', { loinc: null, value: 2.4, unit: null });
    expect(
      chartInsights({ ...NO_HISTORY, medications, results }, '2027-01-15'),
    ).toMatchObject([
      {
        text: expect.stringMatching(/^Warfarin needs an INR.*2024-03-02/),
        items: medications,
      },
    ]);
  });
});

describe('earlier notes', () => {
  const dated = (date, ...rows) => ({
    date,
    note: noteFrom(verbatim(...rows)),
  });
  const history = historyFromNotes(
    [
      dated(
        '2026-09-01',
        'plan Stop lisinopril.',
        'plan Start clarithromycin for 10 days.',
      ),
      dated(
        '2026-01-05',
        'allergy Allergic to penicillin.',
        'medication Takes lisinopril.',
        'medication Takes warfarin.',
      ),
    ],
    '2027-01-15',
  );

  test('keep what lasts, and drop what was stopped or has run its course', () => {
    expect(history.medications).toMatchObject([
      { text: 'Warfarin', date: '2026-01-05' },
    ]);
  });

  test('feed cautions', () => {
    expect(insightsOf(['plan Start amoxicillin.'], history)).toEqual(
      only('caution', /from an earlier note/),
    );
  });
});

describe('a marked sentence', () => {
  test('raises its caution, which says that it rests on the mark', () => {
    const script = `
      P I take that blood thinner, warfarin I think.
      > 1 medication Takes warfarin 7 mg.
      D Start naproxen.
      > 1 plan Start naproxen.`;
    expect(noteFrom(script).medications).toEqual(['Naproxen']);
    expect(reviewOf(script).insights).toEqual(
      only('caution', /^If the marked text is right: .*warfarin.*bleeding/i),
    );
  });

  test('silences no caution', () => {
    const script = `${verbatim('medication Takes warfarin.', 'plan Start naproxen.')}
      D Good. Now about your sleep. It has been poor. Try a set bedtime.
      D Read a book. Dim the lights. Keep the room cool. Cut out the coffee.
      > 1 plan Stop warfarin.`;
    expect(markedSentences(noteFrom(script))).toHaveLength(1);
    expect(reviewOf(script).insights).toEqual(only('caution', /^(?!If )/));
  });
});
