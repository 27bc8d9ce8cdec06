import { expect, test } from 'vitest';
import { labelledTalk } from '../../../../test/support/labelledTalk';
import { gatherFacts } from '../../note/gatherFacts';

/** The facts, after a "?" if marked, when the writer gave every token this chance. */
function written(script, chance) {
  const { utterances, findings } = labelledTalk(script.replaceAll(' | ', '\n'));
  const chances = Array(10).fill(chance);
  return gatherFacts(
    utterances,
    findings.map((it) => ({ ...it, chances })),
  ).facts.map(({ text, doubt }) => `${doubt ? '? ' : ''}${text}`);
}

test.each([
  ['D The biopsy was normal. | > 1 result', 'Biopsy normal.'],
  ['P I take warfarin. | > 1 medication', 'Takes warfarin.'],
])(
  '%s %s passes the checks, and is marked if the writer doubted it all',
  (talk, text) => {
    expect(written(`${talk} ${text}`, 0.95)).toEqual([text]);
    expect(written(`${talk} ${text}`, 0.02)).toEqual([`? ${text}`]);
  },
);

test.each([
  ['P We moved in the spring. | > 1 social Moved in the spring.', []],
  ['D It should settle. | > 1 reasoning Should settle.', []],
  [
    'D Your asthma is acting up with the cold. | > 1 diagnosis [Asthma] Acting up with the cold.',
    [''],
  ],
])('%s is left out if the writer doubted it all', (script, left) => {
  expect(written(script, 0.95)).toEqual([script.match(/[A-Z][^A-Z]+$/)[0]]);
  expect(written(script, 0.02)).toEqual(left);
});

test('an order that was spoken with this action and dose is not marked for doubt alone', () => {
  expect(
    written("D Let's try Viagra 25 mg. | > 1 plan Start Viagra 25 mg.", 0.02),
  ).toEqual(['Start Viagra 25 mg.']);
});
