import { expect, test } from 'vitest';
import { readAllergies } from '../note/reading/allergies';
import { EMPTY_CHART } from './chart';
import { historyOf } from './history';
import { pictureOf } from './picture';

test.each([
  [true, ['Cough', 'Nausea'], 'intolerance', 'cough, nausea'],
  [true, [], 'intolerance', null],
  [false, ['Hives'], 'allergy', 'hives'],
])(
  'cautions read the kind and reactions of a charted allergy (%s, %j)',
  (intolerance, reactions, status, reaction) => {
    const entry = { text: 'Lisinopril', date: null, source: 'X/1' };
    const allergies = [{ ...entry, intolerance, reactions }];
    const picture = pictureOf({ ...EMPTY_CHART, allergies }, '2026-03-02');
    const facts = historyOf(picture).history.allergies.map(({ text }) => ({
      kind: 'allergy',
      text,
    }));
    expect(readAllergies(facts)).toMatchObject([{ status, reaction }]);
  },
);
