import { expect, test } from 'vitest';
import { charted } from '../../../../test/support/labelledTalk';

/** The facts when the writer gave every token this chance. */
const written = (script, chance) => charted(script, Array(10).fill(chance));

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
    ['Asthma'],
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

test('a weapon stays in the note, however unsure the writer was', () => {
  expect(
    written('P I bought a rifle. | > 1 social Bought a rifle.', 0.02),
  ).toEqual(['? Bought a rifle.']);
});
