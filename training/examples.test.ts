import { expect, test } from 'vitest';
import { seededRandom, survivesMutations } from '../test/support/mutations';
import { examplesOf, trainingPass } from './examples';
import { parseVisit, writtenVisits } from './labelledVisits';
import { withOtherDrugs, withOtherSides } from './variations';

test('an example has digits and marks, as the product gives them to the writer', () => {
  const visit = parseVisit([
    'D This is gout.',
    '> 1 DX [Gout]',
    'D Colchicine, point six milligrams.',
    '1-2 PLAN! [Gout] Start colchicine 0.6 mg.',
  ]);
  expect(examplesOf(visit)).toEqual([
    {
      source:
        'Problem: - Earlier: Chart: und doctor this is gout. der doctor colchicine, 0.6 mg.',
      target:
        'und und diagnosis [ gout] und der plan! start colchicine 0.6 mg.',
      mistakes: [],
    },
  ]);
});

test('a mistake takes the place of its correction, after the labels before it', () => {
  const [{ target, mistakes }] = examplesOf(
    parseVisit([
      'P My foot is sore.',
      '1 HPI Sore foot.',
      'extra 1 HPI Has a foot.',
      'D No tingling?',
      'P Only in the toes.',
      'wrong 2 ROS Denies tingling.',
      '2-3 HPI Tingling in the toes.',
    ]),
  );
  expect(target).toBe(
    'und und story sore foot. der von story tingling in the toes.',
  );
  expect(mistakes).toEqual([
    'und und story sore foot. der von negative denies tingling.',
  ]);
});

test.each([
  '> 2 HPI Cough.',
  '> 1 PLAN Rest.',
  '> 1 HPI [Cough] Cough.',
  '> 1 NOTE Cough.',
])('the label "%s" is refused by name', (label) => {
  expect(() => parseVisit(['P I cough.', label])).toThrow(label);
});

test('a damaged label is read or refused', async () => {
  const { refused } = await survivesMutations(
    ['> 1 PLAN! [Gout] Rest.'],
    (label) => parseVisit(['D Rest.', label]),
  );
  expect(refused).toBeGreaterThan(0);
});

test('every written visit gives examples whose marks are in their talk', () => {
  const random = seededRandom(1);
  const examples = trainingPass(writtenVisits(), () => random(1000) / 1000);
  const astray = examples.filter(({ source, target }) => {
    const marks = target === 'none' ? [] : target.split(' ', 2);
    return (
      source.includes('undefined') ||
      marks.some((mark) => !source.includes(` ${mark} `))
    );
  });
  expect(examples.length).toBeGreaterThan(1000);
  expect(astray).toEqual([]);
});

test('drugs and sides change in talk and findings together', () => {
  const example = {
    source: 'Keep the naproxen for the left knee.',
    target: 'Continue naproxen for the left knee.',
    mistakes: ['Stop naproxen for the left knee.'],
  };
  expect(withOtherDrugs(example, ['celecoxib'], () => 0)).toEqual({
    source: 'Keep the celecoxib for the left knee.',
    target: 'Continue celecoxib for the left knee.',
    mistakes: ['Stop celecoxib for the left knee.'],
  });
  expect(
    withOtherSides(
      withOtherDrugs(example, [], () => 0.9),
      () => 0.9,
    ),
  ).toEqual({
    source: 'Keep that one for the right knee.',
    target: 'Continue the medication for the right knee.',
    mistakes: ['Stop the medication for the right knee.'],
  });
});
