import { expect, test } from 'vitest';
import { parseVisit } from './labelledVisits';
import { labelsOf, sheetOf } from './reviews';

const { lines, findings } = parseVisit([
  'P My foot is sore, and I like my job.',
  '1 HPI Sore foot.',
  '1 SH Likes job.',
  'P The toes tingle, kind of burn.',
  '2 ROS Denies tingling.',
  '2 HPI Toes kind of burn.',
]);
const sheet = sheetOf(lines, findings);

test('a review becomes labels, with each mistake kept beside its correction', () => {
  const review = `
    1 002 Sore foot
    2 010 Likes job
    > -
    3 302 Denies tingling
    > 2 HPI Tingling in the toes.
    4 011 Toes kind
    > 2 HPI Burning in the toes.
    + 1 SH Employed.
  `;
  expect(labelsOf(sheet, review)).toEqual([
    '1-1 HPI Sore foot.',
    'extra 1-1 SH Likes job.',
    'wrong 2-2 ROS Denies tingling.',
    '2 HPI Tingling in the toes.',
    'poor 2-2 HPI Toes kind of burn.',
    '2 HPI Burning in the toes.',
    '1 SH Employed.',
  ]);
});

test.each(['5 002', '1 042', 'Fine.'])(
  'the row "%s" is refused by name',
  (row) => {
    expect(() => labelsOf(sheet, row)).toThrow(row);
  },
);

test('a review that passes over a finding is refused', () => {
  expect(() => labelsOf(sheet, '1 002\n2 001\n4 001')).toThrow('Finding 3');
});
