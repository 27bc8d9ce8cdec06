import { EMPTY_CHART } from '@chartwren/scribe/brief/chart';
import { expect, test } from 'vitest';
import { compareLists } from './listItems';
import { familyEntry } from './relatives';

const EMPTY = {
  problems: [],
  allergies: [],
  medications: [],
  familyHistory: [],
};

function compare(list, ours, charted) {
  const entry = { text: charted, source: 'X/1', rxnorm: [], ongoing: true };
  const chart = { ...EMPTY_CHART, [list]: charted ? [entry] : [] };
  return compareLists({ ...EMPTY, [list]: [ours].flat() }, [], chart);
}

test.each([
  ['problems', 'Type 2 diabetes', 'Diabetes mellitus type 2 (disorder)'],
  ['problems', 'Knee osteoarthritis', 'Osteoarthritis of knee'],
  ['problems', 'COPD', 'Chronic obstructive pulmonary disease, unspecified'],
  [
    'problems',
    'Type 2 diabetes',
    'Type 2 diabetes mellitus without complications',
  ],
  ['allergies', 'Peanuts (hives)', 'Peanut (substance)'],
  ['allergies', 'Penicillin', 'Allergy to penicillin V'],
  ['problems', 'Diabetes', 'Type 2 diabetes'],
  [
    'medications',
    'Synthroid 75 mcg',
    'Levothyroxine Sodium 0.075 MG Oral Tablet',
  ],
  ['allergies', 'Keflex', 'cephalexin'],
  ['medications', 'Lisinopril 10 mg daily', 'lisinopril 10 MG Oral Tablet'],
  ['medications', 'Lipitor', 'Atorvastatin 20 mg daily'],
  [
    'medications',
    'Metformin 1,000 mg twice a day',
    'Metformin 1000mg twice daily',
  ],
  ['familyHistory', 'Dad: stroke (age 60)', 'Father: Stroke'],
])('%s: "%s" is already there as "%s"', (list, ours, charted) => {
  expect(compare(list, ours, charted).items).toMatchObject([
    { text: ours, state: 'inChart', reference: 'X/1' },
  ]);
});

test.each([
  ['problems', 'Type 1 diabetes', 'Type 2 diabetes'],
  ['problems', 'Diabetes', 'Diabetes insipidus'],
  ['problems', 'Hypertension', 'Pulmonary hypertension'],
  ['problems', 'CKD stage 4', 'CKD'],
  ['problems', 'Left knee pain', 'Right knee pain'],
  ['problems', 'Hepatitis A', 'Hepatitis'],
  ['problems', 'Vitamin A deficiency', 'Vitamin deficiency'],
  ['problems', 'Breast cancer', 'Family history of breast cancer'],
  ['allergies', 'Amoxicillin', 'Penicillin'],
  ['allergies', 'Tree nuts', 'Tree pollen'],
  ['medications', 'Hydralazine 25 mg', 'Hydroxyzine 25 mg'],
  [
    'medications',
    'Lisinopril 20 mg',
    'hydrochlorothiazide 25 MG / lisinopril 20 MG Oral Tablet',
  ],
  ['familyHistory', 'Mother: stroke', 'Father: stroke'],
])('%s: "%s" is new beside "%s"', (list, ours, charted) => {
  expect(compare(list, ours, charted)).toMatchObject({
    items: [{ state: 'new' }],
    changedMedications: [],
  });
});

test.each([
  [
    'Lisinopril 20 mg daily',
    'lisinopril 10 MG Oral Tablet',
    'lisinopril 10 mg',
  ],
  [
    'Metformin 500 mg twice daily',
    'Metformin 500 mg daily',
    'Metformin 500 mg daily',
  ],
])('"%s" is added, and the earlier dose is named', (ours, charted, named) => {
  expect(compare('medications', ours, charted)).toMatchObject({
    items: [{ state: 'new' }],
    changedMedications: [named],
  });
});

test('an allergy is sent though the chart has an intolerance to that drug', () => {
  const allergies = [{ text: 'Codeine', source: 'X/1', intolerance: true }];
  const stateOf = (text) =>
    compareLists({ ...EMPTY, allergies: [text] }, [], {
      ...EMPTY_CHART,
      allergies,
    }).items[0].state;
  expect(stateOf('Codeine (anaphylaxis)')).toBe('new');
  expect(stateOf('Codeine (intolerance: nausea)')).toBe('inChart');
});

test('a medication never takes the code of another strength', () => {
  const codes = [
    ['855332', 'warfarin sodium 5 MG Oral Tablet', 'Warfarin 5 mg'],
    ['855302', 'warfarin sodium 2 MG Oral Tablet'],
    ['314076', 'lisinopril 10 MG Oral Tablet', 'Lisinopril 10 mg'],
    [
      '308189',
      'amoxicillin 80 MG/ML Oral Suspension',
      'Amoxicillin 400 mg/5 mL',
    ],
    ['6809', 'metformin'],
  ].map(([code, label, basis]) => ({
    code,
    label,
    basis,
    kind: 'medication',
    state: 'accepted',
  }));
  const expected = {
    'Warfarin 2 mg daily': '855302',
    'Warfarin 5 mg daily': '855332',
    'Lisinopril 20 mg daily': null,
    'Amoxicillin 400 mg/5 mL twice daily': '308189',
    'Metformin 500 mg': '6809',
  };
  const note = { ...EMPTY, medications: Object.keys(expected) };
  const { items } = compareLists(note, codes, EMPTY_CHART);
  expect(items.map(({ code }) => code)).toEqual(Object.values(expected));
});

test('a statement that there is nothing never becomes an entry', () => {
  const said = [
    'No known drug allergies',
    'NKDA',
    'none',
    'Not allergic to sulfa',
  ];
  expect(compare('allergies', said).items).toEqual([]);
  expect(compare('allergies', ['Norco', 'NORCO']).items).toHaveLength(1);
});

test.each([
  ['Maternal aunt: breast cancer (age 41)', 'MAUNT', 'breast cancer (age 41)'],
  ['Mother had gout', 'MTH', 'Mother had gout'],
  ["Father's brother had gout", undefined, "Father's brother had gout"],
  ['Mother and sister: migraine', undefined, 'migraine'],
  ['Glaucoma', undefined, 'Glaucoma'],
])('"%s" is filed under the role %s', (text, code, condition) => {
  const entry = familyEntry(text);
  expect([entry.relative?.code, entry.condition]).toEqual([code, condition]);
});
