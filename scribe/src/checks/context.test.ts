import { expect, it } from 'vitest';
import { contextAt } from './context';

function heldAs(marked) {
  const [start, end] = [marked.indexOf('['), marked.indexOf(']') - 1];
  const context = contextAt(marked.replace(/[[\]]/g, ''), start, end);
  return Object.keys(context)
    .filter((key) => context[key])
    .join();
}

it.each([
  ['No fever, cough, wheeze or [chest pain], but dizzy.', 'negated'],
  ['No fever, cough, wheeze or chest pain, but [dizzy].', ''],
  ['No, my [chest] hurts.', ''],
  ["I can't stop [coughing].", ''],
  ['[Pneumonia] was ruled out.', 'negated'],
  ['No fever. Has a [cough].', ''],
  ['This is probably [gout].', 'uncertain'],
  ['Call for any [fever].', 'conditional'],
  ['I get [chest pain] if I climb stairs.', ''],
  ['My neighbor has [cancer].', 'other'],
  ['My wife says I have [sleep apnea].', ''],
  ['[Diabetes] runs in the family.', 'other'],
  ['Had [pneumonia] 3 years ago.', 'past'],
  ['do you have any [fever]', 'asked'],
])('reads "%s" as %j', (marked, expected) => {
  expect(heldAs(marked)).toBe(expected);
});
