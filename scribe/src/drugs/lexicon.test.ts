import { expect, test } from 'vitest';
import { survivesMutations } from '../../../test/support/mutations';
import { drugNames, isDrugClass } from './drugTable';
import { findDrugs } from './lexicon';

test.each([
  ['Takes COUMADIN daily.', 'COUMADIN', ['warfarin'], 'anticoagulant'],
  ['a Z pack', 'Z pack', ['azithromycin'], 'macrolide'],
  ['Percocet 5/325', 'Percocet', ['acetaminophen', 'oxycodone'], 'opioid'],
  [
    'metoprolol succinate 50',
    'metoprolol succinate',
    ['metoprolol'],
    'beta-blocker',
  ],
  [
    'lisinopril-HCTZ',
    'lisinopril-HCTZ',
    ['hydrochlorothiazide', 'lisinopril'],
    'thiazide',
  ],
  [
    'some St. John’s wort',
    'St. John’s wort',
    ["St. John's wort"],
    'cyp3a4-inducer',
  ],
  ['allergic to sulfa drugs', 'sulfa drugs', [], 'sulfonamide'],
  ['on a blood thinner', 'blood thinner', [], 'anticoagulant'],
])('finds the drug in "%s"', (text, spoken, ingredients, drugClass) => {
  const [drug, ...others] = findDrugs(text);
  expect(others).toEqual([]);
  expect(text.slice(drug.start, drug.end)).toBe(spoken);
  expect(drug.ingredients).toEqual(ingredients);
  expect(drug.classes).toContain(drugClass);
});

test.each([
  'Potassium 5.4, repeated.',
  'Order iron studies.',
  'Vitamin D deficiency',
])('"%s" names what is measured, not a drug', (text) =>
  expect(findDrugs(text)).toEqual([]),
);

test('every name is listed once, and only with classes that exist', () => {
  const names = drugNames().map(({ name }) => name.toLowerCase());
  expect(names.filter((name, at) => names.indexOf(name) !== at)).toEqual([]);
  const classes = drugNames().flatMap((drug) => drug.classes);
  expect(classes.filter((id) => !isDrugClass(id))).toEqual([]);
});

test('any text can be searched', async () => {
  const samples = ["Tylenol #3, St. John's wort", 'amoxicillin/clavulanate'];
  expect((await survivesMutations(samples, findDrugs)).refused).toBe(0);
});
