import { expect, it } from 'vitest';
import { survivesMutations } from '../../../test/support/mutations';
import { stripMarkup } from './stripMarkup';

it.each([
  ['## Plan', 'Plan'],
  ['* Start **lorazepam** _0.5 mg_', 'Start lorazepam 0.5 mg'],
  ['- BP <b>140/90</b>, `101.4`', 'BP 140/90, 101.4'],
  ['See [the handout](https://example.org/a)', 'See the handout'],
  ['```\nRest\n```', 'Rest'],
])('strips %j', (marked, plain) => {
  expect(stripMarkup(marked)).toBe(plain);
});

it.each([
  'Call if glucose <70 or >300.',
  'Dispense #30.',
  '#30 tablets',
  'Reflexes 2+, +/- edema.',
  '1. Gout',
  '-2.5 at the hip',
  'Takes something [unclear] (twice daily).',
  '2 * 3 cm, 4 * 5 cm',
])('keeps %j', (text) => {
  expect(stripMarkup(text)).toBe(text);
});

it('gives text for any mutated input', async () => {
  const { refused } = await survivesMutations(
    ['## Plan\n- **Start** `aspirin` <b>81 mg</b> [daily](x)'],
    stripMarkup,
  );
  expect(refused).toBe(0);
});
