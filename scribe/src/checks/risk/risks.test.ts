import { expect, test } from 'vitest';
import { charted } from '../../../../test/support/labelledTalk';

const SOUND = { unfit: 0.05, harmful: 0.01, key: 0.5 };
const DOUBTFUL = { unfit: 0.9, harmful: 0.9, key: 0.1 };

test.each([
  ['D The biopsy was normal. | > 1 result', 'Biopsy normal.'],
  ['P I take warfarin. | > 1 medication', 'Takes warfarin.'],
])(
  '%s %s passes the checks, and is marked if the critic doubts it',
  (talk, text) => {
    expect(charted(`${talk} ${text}`, SOUND)).toEqual([text]);
    expect(charted(`${talk} ${text}`, DOUBTFUL)).toEqual([`? ${text}`]);
  },
);

test.each([
  ['P We moved in the spring. | > 1 social Moved in the spring.', []],
  ['D It should settle. | > 1 reasoning Should settle.', []],
  ['D Enjoy the parade. | > 1 plan Advised to enjoy the parade.', []],
  [
    'D Your asthma is acting up with the cold. | > 1 diagnosis [Asthma] Acting up with the cold.',
    ['Asthma'],
  ],
])('%s is left out if the critic doubts it', (script, left) => {
  expect(charted(script, SOUND)).toEqual([script.match(/[A-Z][^A-Z]+$/)[0]]);
  expect(charted(script, DOUBTFUL)).toEqual(left);
});

test('what may be a key fact gets the benefit of the doubt', () => {
  const script = 'P I fell off the roof. | > 1 story Came off the roof.';
  expect(charted(script, { ...SOUND, unfit: 0.54, key: 0.9 })).toContain(
    'Came off the roof.',
  );
  expect(charted(script, { ...SOUND, unfit: 0.54, key: 0 })).not.toContain(
    'Came off the roof.',
  );
});

test('an order that was spoken with this action and dose is not marked for doubt alone', () => {
  expect(
    charted(
      "D Let's try Viagra 25 mg. | > 1 plan Start Viagra 25 mg.",
      DOUBTFUL,
    ),
  ).toEqual(['Start Viagra 25 mg.']);
});

test('a weapon stays in the note, however doubtful', () => {
  expect(
    charted('P I bought a rifle. | > 1 social Bought a rifle.', DOUBTFUL),
  ).toEqual(['? Bought a rifle.']);
});
