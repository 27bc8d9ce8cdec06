import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { survivesMutations } from '../../../test/support/mutations';
import { toDigits } from './numbers';

const CONVERSIONS = [
  ['point five milligrams', '0.5 mg'],
  ['one oh one point four', '101.4'],
  ['one forty over ninety', '140/90'],
  ["It's one sixty-four over ninety-eight.", "It's 164/98."],
  ['a hundred and two point six', '102.6'],
  ['Point one two five milligrams', '0.125 mg'],
  ['two and a half mls', '2.5 mL'],
  ['eight seventy five twice a day', '875 twice a day'],
  ['fifty thousand international units', '50000 units'],
  ['twelve hundred milligrams', '1200 mg'],
  ['a fifty-eight-year-old', 'a 58-year-old'],
  ['in nineteen eighty seven and twenty eighteen', 'in 1987 and 2018'],
  ['in two thousand and four', 'in 2004'],
  ['ninety five percent', '95%'],
  ['type one diabetes for one year', 'type 1 diabetes for 1 year'],
  ['one to two puffs', '1 to 2 puffs'],
  ['a two over six murmur', 'a 2/6 murmur'],
  ['my a one c is seven point two', 'my A1c is 7.2'],
  ['vitamin b twelve', 'vitamin B12'],
  ['call nine one one', 'call 911'],
  ['it began at six thirty', 'it began at 6:30'],
  ['vision is twenty twenty', 'vision is 20/20'],
  ['take .5 milligrams', 'take 0.5 mg'],
  ['a . 5 centimeter stone', 'a 0.5 cm stone'],
  ['101 point four', '101.4'],
  ['128 over 82', '128/82'],
  ['four to six hundred milligrams', '400 to 600 mg'],
  ['ten or twelve thousand steps', '10000 or 12000 steps'],
  ['from fifty to two hundred', 'from 50 to 200'],
  ['a fever of a hundred and two twice', 'a fever of 102 twice'],
  ['two and a half thousand', '2500'],
  ['one two five micrograms', '125 mcg'],
  ['one four zero over nine zero', '140/90'],
  ['twenty\u2011five milligrams', '25 mg'],
  ['eight seventy five milligram tablets', '875 mg tablets'],
  ['a two fifty milligram tablet', 'a 250 mg tablet'],
  ['one eighty milligram twice a day', '180 mg twice a day'],
  ['at this point five milligrams', 'at this point 5 mg'],
  ['at one point twenty pounds', 'at one point 20 pounds'],
  ['at one point two hundred pounds', 'at one point 200 pounds'],
  ['start at one point twenty five milligrams', 'start at 1.25 mg'],
  ['last week one forty over ninety', 'last week 140/90'],
];

const NEIGHBOURS = [
  ['eight hundred three times a day', '800, 3 times a day'],
  ['twenty two times a day', '20, 2 times a day'],
  ['point five two times daily', '0.5, 2 times daily'],
  ['five hundred two tablets', '500, 2 tablets'],
  ['two twenty milligram tablets', 'two 20 mg tablets'],
  ['one twenty milligram lisinopril tablet', 'one 20 mg lisinopril tablet'],
  ['two three twenty five milligram tablets', 'two 325 mg tablets'],
  ['five hundred two a day', '500, 2 a day'],
  ['on day two thirty milligrams', 'on day 2, 30 mg'],
  ['twenty twelve point five', '20, 12.5'],
  ['one forty over ninety three weeks ago', '140/90, 3 weeks ago'],
  ['between a hundred and one oh two', 'between 100 and 102'],
  ['five ten minutes', '5-10 minutes'],
  ['twenty twenty five pounds', '20-25 pounds'],
  ['between a hundred and two hundred', 'between 100 and 200'],
  ['between one hundred and one twenty', 'between 100 and 120'],
  ['lost sixty over twenty years', 'lost 60 over 20 years'],
];

function spell(n) {
  const small =
    'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
  const tens = '- - twenty thirty forty fifty sixty seventy eighty ninety';
  const join = (head, rest) => (rest ? `${head} ${spell(rest)}` : head);
  if (n < 20) return small.split(' ')[n];
  if (n < 100) return join(tens.split(' ')[Math.floor(n / 10)], n % 10);
  if (n < 1000) return join(`${spell(Math.floor(n / 100))} hundred`, n % 100);
  return join(`${spell(Math.floor(n / 1000))} thousand`, n % 1000);
}

describe('toDigits', () => {
  test.each(CONVERSIONS)('writes "%s" as "%s"', (said, written) => {
    expect(toDigits(said)).toBe(written);
    expect(toDigits(written)).toBe(written);
  });

  test.each(NEIGHBOURS)('keeps the numbers of "%s" apart', (said, written) => {
    expect(toDigits(said)).toBe(written);
  });

  test.each([
    'No one knows which one hurts.',
    'One of them, one second.',
    'At one point I fell.',
    'the twenty first of May',
    'a few hundred steps',
    'one half of a tablet',
    'in the one twenties',
    'a half and a quarter',
    'two eighty one milligram aspirin',
    'two sixteen ounce beers',
  ])('leaves "%s" alone', (text) => {
    expect(toDigits(text)).toBe(text);
  });

  test('keeps the value of any dose', () => {
    const doses = fc.tuple(fc.nat(999_999), fc.option(fc.nat(9)));
    fc.assert(
      fc.property(doses, ([whole, tenth]) => {
        const said = tenth === null ? '' : ` point ${spell(tenth)}`;
        const written = tenth === null ? '' : `.${tenth}`;
        expect(toDigits(`take ${spell(whole)}${said} milligrams`)).toBe(
          `take ${whole}${written} mg`,
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('survives mutated text', async () => {
    const samples = [...CONVERSIONS, ...NEIGHBOURS].map(([said]) => said);
    const { refused } = await survivesMutations(samples, toDigits);
    expect(refused).toBe(0);
  });
});
