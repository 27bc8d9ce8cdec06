import { expect, test } from 'vitest';
import { drugNames } from './drugTable';
import { mendDrugNames } from './mender';

test.each([
  ['I take Lysinopro, 20 mg.', 'Lysinopro', 'lisinopril'],
  ['She is on Zarelto now.', 'Zarelto', 'Xarelto'],
  ['Keep taking the met formin.', 'met formin', 'metformin'],
  ['I take a torvastatin at night.', 'a torvastatin', 'atorvastatin'],
  ['I use the pro air.', 'pro air', 'ProAir'],
  ['I take klonidine.', 'klonidine', 'clonidine'],
  ['I take clonopin.', 'clonopin', 'Klonopin'],
])('mends "%s" and keeps what was heard', (text, heard, written) => {
  expect(mendDrugNames(text)).toEqual({
    text: text.replace(heard, written),
    mended: [{ heard, written }],
  });
});

test.each([
  [
    'look-alike drugs',
    'I take hydroxyzine, hydralazine, clonidine and Klonopin.',
  ],
  ['a rare drug', 'I take nimodipine 30 mg and Zarontin 250 mg.'],
  ['English words', 'I take a leave, and use a singular lyric.'],
  ['medical terms', 'Your creatinine and ferritin were taken.'],
  ["a person's name", 'Dr. Lisinopro gave it to Mr. Ray Ventalin.'],
  ['a word like no drug', 'I take frobnicane 10 mg.'],
  ['a word as like one drug as another', 'I take predniolone.'],
])('leaves %s alone', (_, text) => {
  expect(mendDrugNames(text)).toEqual({ text, mended: [] });
});

test('leaves every name in the drug table alone', () => {
  const text = drugNames().map(({ name }) => `I take ${name} 10 mg.`);
  expect(text.flatMap((line) => mendDrugNames(line).mended)).toEqual([]);
});

test.each([
  'selexipag',
  'lazertinib',
  'Iressa',
  'Cefotan',
  'TripTone',
  'Vistaseal',
  'Kymbee',
])('without RxNorm, %s is not taken for a commoner drug', (name) => {
  const knownDrugs = ['losartan', 'citalopram'];
  const { mended } = mendDrugNames(`I take ${name} 10 mg.`, { knownDrugs });
  expect(mended).toEqual([]);
});

test('a word that RxNorm lacks is mended from further off', () => {
  const heard = 'I take ibuprom 400 mg.';
  const terminology = { knowsWord: () => false, knowsEveryDrug: () => true };
  expect(mendDrugNames(heard).text).toBe(heard);
  expect(mendDrugNames(heard, { terminology }).text).toBe(
    'I take ibuprofen 400 mg.',
  );
});

test('a word in the imported tables is a real word', () => {
  const terminology = { knowsWord: (word) => word === 'lysinopro' };
  expect(mendDrugNames('I take Lysinopro.', { terminology }).mended).toEqual(
    [],
  );
});

test("the patient's own drugs are recognised from further off", () => {
  const heard = 'I take metropolol.';
  expect(mendDrugNames(heard).text).toBe(heard);
  const knownDrugs = ['metoprolol tartrate 25 MG Oral Tablet'];
  expect(mendDrugNames(heard, { knownDrugs }).text).toBe('I take metoprolol.');
});
