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
